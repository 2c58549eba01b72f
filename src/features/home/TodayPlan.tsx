import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayName, pair, passageLength, passageName, shortDate } from '../../i18n/format';
import { formatPassage, passageBetween, type Passage } from '../../quran';
import type { DailyPlan, Day, DuePassage, Lesson } from '../../revision';
import { useMushaf } from '../../state/hooks';
import type { Today } from '../../storage';
import { TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { Row, SectionTitle } from '../../ui/Row';
import { space } from '../../ui/theme';
import { SurahRow } from '../common/SurahRow';
import { timeNeeded } from '../plan/wording';

const ROWS_AT_FIRST = 3;

function PassageRow({ passage, note, lesson }: { passage: Passage; note: string; lesson?: boolean }) {
  const mushaf = useMushaf();
  const navigation = useNavigation();
  return (
    <SurahRow
      surah={passage.start.surah}
      title={passageName(passage, mushaf)}
      detail={pair(passageLength(passage), note)}
      onPress={() => navigation.navigate('Recite', { passage: passageBetween(passage.start, passage.end), lesson })}
    />
  );
}

function DueRow({ passage, day }: { passage: DuePassage; day: Day }) {
  const { t } = useTranslation();
  const due = passage.dueDate === day ? t('home.dueToday') : t('home.dueSince', { day: shortDate(passage.dueDate) });
  return <PassageRow passage={passage} note={passage.untested ? t('plan.untested') : due} />;
}

function NewLesson({ lesson: { state, passages, seconds } }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('plan.parts.lesson')} detail={state === 'ready' ? timeNeeded(seconds) : undefined} />
      {state !== 'ready' && <Row title={t(`plan.lesson.${state}`)} colour="muted" />}
      {passages.map((passage) => (
        <PassageRow key={formatPassage(passage)} passage={passage} note={t('plan.lesson.ready')} lesson />
      ))}
    </>
  );
}

function Revision({ part, plan, day }: { part: DuePassage['part']; plan: DailyPlan; day: Day }) {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const passages = plan.revision.filter((passage) => passage.part === part);
  if (passages.length === 0) return null;
  const shown = showAll || passages.length === ROWS_AT_FIRST + 1 ? passages : passages.slice(0, ROWS_AT_FIRST);
  return (
    <>
      <SectionTitle
        title={t(`plan.parts.${part}`)}
        detail={timeNeeded(passages.reduce((sum, { seconds }) => sum + seconds, 0))}
      />
      {shown.map((passage) => (
        <DueRow key={formatPassage(passage)} passage={passage} day={day} />
      ))}
      {shown.length < passages.length && (
        <TextButton
          icon="down"
          label={t('plan.showAll', { passages: passages.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

/** What is left of the day, in the three parts that teachers use. */
export function TodayPlan({ today: { day, plan, due, next, hasCards, revisedToday } }: { today: Today }) {
  const { t } = useTranslation();
  if (plan.secondsLeft > 0) {
    return (
      <>
        {plan.catchingUp && (
          <View style={styles.notice}>
            <Notice icon="today" message={t('plan.catchingUp')} />
          </View>
        )}
        {plan.lesson && <NewLesson lesson={plan.lesson} />}
        <Revision part="recent" plan={plan} day={day} />
        <Revision part="older" plan={plan} day={day} />
      </>
    );
  }
  const [waiting] = due;
  const followed = hasCards && (revisedToday || waiting !== undefined || plan.lesson?.state === 'done');
  return (
    <>
      <View>
        {followed ? (
          <Message icon="check" title={t('plan.done')} />
        ) : (
          <Message icon="book" title={t('home.nothingDue')} />
        )}
      </View>
      {(waiting ?? next) && <SectionTitle title={t(waiting ? 'plan.extra' : 'home.next')} />}
      {waiting && <DueRow passage={waiting} day={day} />}
      {next && <PassageRow passage={next} note={dayName(next.dueDate)} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: space.lg } });
