import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ayahNumber, pair, passageName } from '../../i18n/format';
import { ayahAt, formatPassage, indexOfAyah, inPassage, passagesOf, sameAyah } from '../../quran';
import type { MilestoneCode } from '../../revision';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import type { Recitation } from '../../storage';
import { Notice } from '../../ui/Notice';
import { column, space } from '../../ui/theme';
import { DriftNotice } from './DriftNotice';

interface Props {
  parts: readonly Recitation[];
  newMilestones?: MilestoneCode[];
}

const promptsIn = ({ prompts, passage }: Recitation) => prompts.filter((word) => inPassage(passage, word));

const sawText = ({ assistedAyahs, passage, prompts }: Recitation) =>
  assistedAyahs.some((ayah) => inPassage(passage, ayah) && !prompts.some((word) => sameAyah(word, ayah)));

/** What the marks alone do not say, with whatever the user can decide about it. */
export const ResultNotices = memo(function ResultNotices({ parts, newMilestones = [] }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { library } = useServices();
  const attempt = useAttempt();
  const { height } = useWindowDimensions();
  const prompted = parts.flatMap(promptsIn);

  /** Only the last part is reported as shortened, since the next part carries on from any other. */
  function noticesOf({ id, grade, choices, counts, confirmed, interrupted }: Recitation, isLast: boolean) {
    const setStopped = (stoppedOnPurpose: boolean) => attempt(library.setChoices(id, { stoppedOnPurpose }));
    const named = (message: string) => (parts.length > 1 ? pair(passageName(grade.passage, mushaf), message) : message);
    return [
      !counts && (
        <Notice
          key="uncounted"
          message={named(t(grade.otherPassage ? 'result.otherPassage' : 'result.poor'))}
          actions={[{ label: t('result.count'), onPress: () => attempt(library.confirm(id)) }]}
        />
      ),
      confirmed && (
        <Notice
          key="counted"
          icon="check"
          message={named(t('result.counted'))}
          actions={[{ label: t('result.uncount'), onPress: () => attempt(library.unconfirm(id)) }]}
        />
      ),
      choices.stoppedOnPurpose && grade.stoppedEarly
        ? isLast && (
            <Notice
              key="shortened"
              message={named(t('result.shortened'))}
              actions={[{ label: t('result.undoShortened'), onPress: () => setStopped(false) }]}
            />
          )
        : grade.stoppedEarly &&
          !grade.otherPassage && (
            <Notice
              key="stopped"
              message={named(t(interrupted ? 'result.interrupted' : 'result.stoppedEarly'))}
              actions={[{ label: t('result.stoppedOnPurpose'), onPress: () => setStopped(true) }]}
            />
          ),
      ...passagesOf(grade.outOfOrder, mushaf).map((passage) => (
        <Notice
          key={`order ${formatPassage(passage)}`}
          message={t('result.outOfOrder', { passage: passageName(passage, mushaf) })}
        />
      )),
      ...grade.added
        .filter(({ markKeys }) => markKeys.some((key) => !choices.overrules?.[key]))
        .map(({ after, source, markKeys }) => (
          <Notice
            key={markKeys[0]}
            icon="plus"
            message={t('result.added', { ayah: ayahNumber(after, mushaf), source: passageName(source, mushaf) })}
          />
        )),
      ...[...new Set(grade.drifts.map(({ from }) => indexOfAyah(from)))].map((index) => (
        <DriftNotice key={index} from={ayahAt(index)} drifts={grade.drifts} />
      )),
    ].filter(Boolean);
  }

  const notices = [
    ...parts.map((part, index) => {
      const own = noticesOf(part, index === parts.length - 1);
      return own.length > 0 && <Fragment key={part.id}>{own}</Fragment>;
    }),
    prompted.length > 0 && (
      <Notice key="prompted" icon="prompt" message={t('result.prompted', { number: prompted.length })} />
    ),
    parts.some(sawText) && <Notice key="assisted" icon="show" message={t('result.assisted')} />,
    parts.some(({ grade }) => grade.marks.some(({ endingWrong, vowelWrong }) => endingWrong || vowelWrong)) && (
      <Notice key="endings" message={t('result.endings')} />
    ),
    ...newMilestones.map((code) => (
      <Notice key={code} icon="progress" message={t('progress.newMilestone', { name: t(`milestones.${code}`) })} />
    )),
  ].filter(Boolean);

  if (notices.length === 0) return null;
  return (
    <ScrollView style={[styles.notices, { maxHeight: height / 3 }]} contentContainerStyle={[column, styles.content]}>
      {notices}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  content: { padding: 6, gap: space.xs },
});
