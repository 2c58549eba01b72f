import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useAttempt, useServices } from '../../app/state/hooks';
import { passageName } from '../../i18n/format';
import { ayahAt, formatPassage, indexOfAyah, inPassage, passagesOf, sameAyah } from '../../quran';
import type { MilestoneCode } from '../../revision';
import type { Recitation } from '../../storage';
import { Notice } from '../../ui/Notice';
import { column, space } from '../../ui/theme';
import { DriftNotice } from './DriftNotice';

interface Props {
  recitation: Recitation;
  newMilestones?: MilestoneCode[];
}

/** What the marks alone do not say, with whatever the user can decide about it. */
export function ResultNotices({ recitation, newMilestones = [] }: Props) {
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const { height } = useWindowDimensions();
  const { id, grade, choices, counts, confirmed, interrupted, assistedAyahs, prompts } = recitation;
  const prompted = prompts.filter((word) => inPassage(grade.passage, word));
  const sawText = assistedAyahs.some(
    (ayah) => inPassage(grade.passage, ayah) && !prompted.some((word) => sameAyah(word, ayah)),
  );
  const setStopped = (stoppedOnPurpose: boolean) => attempt(library.setChoices(id, { stoppedOnPurpose }));

  const notices = [
    !counts && (
      <Notice
        key="uncounted"
        message={t(grade.otherPassage ? 'result.otherPassage' : 'result.poor')}
        actions={[{ label: t('result.count'), onPress: () => attempt(library.confirm(id)) }]}
      />
    ),
    confirmed && (
      <Notice
        key="counted"
        icon="check"
        message={t('result.counted')}
        actions={[{ label: t('result.uncount'), onPress: () => attempt(library.unconfirm(id)) }]}
      />
    ),
    choices.stoppedOnPurpose && grade.stoppedEarly ? (
      <Notice
        key="shortened"
        message={t('result.shortened')}
        actions={[{ label: t('result.undoShortened'), onPress: () => setStopped(false) }]}
      />
    ) : (
      grade.stoppedEarly &&
      !grade.otherPassage && (
        <Notice
          key="stopped"
          message={t(interrupted ? 'result.interrupted' : 'result.stoppedEarly')}
          actions={[{ label: t('result.stoppedOnPurpose'), onPress: () => setStopped(true) }]}
        />
      )
    ),
    ...passagesOf(grade.outOfOrder).map((passage) => (
      <Notice
        key={`order ${formatPassage(passage)}`}
        message={t('result.outOfOrder', { passage: passageName(passage) })}
      />
    )),
    ...grade.added
      .filter(({ markKeys }) => markKeys.some((key) => !choices.overrules?.[key]))
      .map(({ after, source, markKeys }) => (
        <Notice
          key={markKeys[0]}
          icon="plus"
          message={t('result.added', { ayah: after.ayah, source: passageName(source) })}
        />
      )),
    ...[...new Set(grade.drifts.map(({ from }) => indexOfAyah(from)))].map((index) => (
      <DriftNotice key={index} from={ayahAt(index)} drifts={grade.drifts} />
    )),
    prompted.length > 0 && (
      <Notice key="prompted" icon="prompt" message={t('result.prompted', { number: prompted.length })} />
    ),
    sawText && <Notice key="assisted" icon="show" message={t('result.assisted')} />,
    grade.marks.some(({ endingWrong, vowelWrong }) => endingWrong || vowelWrong) && (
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
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  content: { padding: 6, gap: space.xs },
});
