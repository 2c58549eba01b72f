import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayName, pair, passageLength, passageName, passagesLength } from '../../i18n/format';
import { passageBetween, type Passage } from '../../quran';
import { PARTS, type Part, type Portion } from '../../revision';
import { useMushaf } from '../../state/hooks';
import type { Today } from '../../storage';
import { TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { Row, SectionTitle } from '../../ui/Row';
import { space } from '../../ui/theme';
import { LinkRow } from '../common/LinkRow';
import { SurahRow } from '../common/SurahRow';
import { dueNote, partName, portionName, secondsIn, timeNeeded } from '../plan/wording';
import { reciteInTurn } from '../recite/turns';
import { PortionRow } from './PortionRow';

const ROWS_AT_FIRST = 3;

function PassageRow({ passage, note }: { passage: Passage; note: string }) {
  const navigation = useNavigation();
  return (
    <SurahRow
      surah={passage.start.surah}
      title={passageName(passage, useMushaf())}
      detail={pair(passageLength(passage), note)}
      onPress={() => navigation.navigate('Recite', { passage: passageBetween(passage.start, passage.end) })}
    />
  );
}

interface PartProps {
  today: Today;
  part: Part;
  /** Those of other parts are left out. */
  from: readonly Portion[];
  title: string;
}

function PartSection({ today: { day, work }, part, from, title }: PartProps) {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const portions = from.filter((portion) => portion.part === part);
  if (portions.length === 0) return null;
  const shown = showAll || portions.length === ROWS_AT_FIRST + 1 ? portions : portions.slice(0, ROWS_AT_FIRST);
  const time = secondsIn(portions) > 0 ? timeNeeded(secondsIn(portions)) : undefined;
  const place = part === 'khatm' && work.khatm ? t('work.khatmDay', { ...work.khatm }) : undefined;
  return (
    <>
      <SectionTitle title={title} detail={place && time ? pair(place, time) : (place ?? time)} />
      {shown.map((portion) => (
        <PortionRow key={`${day} ${portion.id}`} portion={portion} kind={work.kind} day={day} />
      ))}
      {shown.length < portions.length && (
        <TextButton
          icon="down"
          label={t('plan.showAll', { passages: portions.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

/** Why there is nothing left to recite. */
function Finished({ today: { work, plan, due, hasCards, revisedToday } }: { today: Today }) {
  const { t } = useTranslation();
  if (work.dayOff) return <Message icon="dark" title={t('work.dayOff')} detail={t('work.dayOffDetail')} />;
  const isSpaced = work.kind === 'spaced';
  const followed = isSpaced
    ? work.portions.some(({ byHand, status }) => byHand || status === 'putOff') ||
      (hasCards && (revisedToday || due.length > 0 || plan.lesson?.state === 'done'))
    : work.portions.length > 0;
  const toRepeat = work.portions.some(({ status }) => status === 'failed');
  if (followed)
    return <Message icon="check" title={t('plan.done')} detail={toRepeat ? t('work.toRepeat') : undefined} />;
  if (isSpaced) return <Message icon="book" title={t('home.nothingDue')} />;
  return <Message icon="book" title={t('work.nothingSet')} detail={t('work.nothingSetDetail')} />;
}

/** Once spaced revision is done: what did not fit the day, or else what will be due next. */
function MoreRevision({ today: { day, due, next } }: { today: Today }) {
  const { t } = useTranslation();
  const [waiting] = due;
  return (
    <>
      {(waiting ?? next) && <SectionTitle title={t(waiting ? 'plan.extra' : 'home.next')} />}
      {waiting && <PassageRow passage={waiting} note={dueNote(waiting, day)} />}
      {next && <PassageRow passage={next} note={dayName(next.dueDate)} />}
    </>
  );
}

function WeakAyahs({ passages }: { passages: Passage[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('plan.extra')} />
      <LinkRow
        icon="heat"
        title={t('work.weak')}
        detail={pair(passagesLength(passages), portionName(passages, useMushaf()))}
        onPress={() => navigation.navigate('Recite', reciteInTurn(passages.map((passage) => ({ passage }))))}
      />
    </>
  );
}

/** The day's portions, part by part. Spaced revision can have dozens, so its own go once they are done. */
export function TodayPlan({ today }: { today: Today }) {
  const { t } = useTranslation();
  const { work, plan, weak } = today;
  const isSpaced = work.kind === 'spaced';
  const isFinished = secondsIn(work.portions) === 0;
  const shown = work.portions.filter(({ status, byHand }) => !isSpaced || byHand || status !== 'passed');
  const lessonState = isSpaced && !isFinished ? plan.lesson?.state : undefined;
  return (
    <>
      {isFinished && (
        <View>
          <Finished today={today} />
        </View>
      )}
      {isSpaced && !isFinished && plan.catchingUp && (
        <View style={styles.notice}>
          <Notice icon="today" message={t('plan.catchingUp')} />
        </View>
      )}
      {lessonState && lessonState !== 'ready' && (
        <>
          <SectionTitle title={partName(work.kind, 'sabaq')} />
          <Row title={t(`plan.lesson.${lessonState}`)} colour="muted" />
        </>
      )}
      {PARTS.map((part) => (
        <PartSection key={part} today={today} part={part} from={shown} title={partName(work.kind, part)} />
      ))}
      {PARTS.map((part) => {
        const title = t('work.next', { part: partName(work.kind, part) });
        return <PartSection key={part} today={today} part={part} from={work.upcoming} title={title} />;
      })}
      {isSpaced && isFinished && <MoreRevision today={today} />}
      {weak.length > 0 && <WeakAyahs passages={weak} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: space.lg } });
