import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SittingRunner } from '../../recording';
import { isLessonStep, type Sitting } from '../../sitting';
import { useAppSelector, useAttempt, useMushaf, useServices } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Dock, Header } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { Countdown } from './Countdown';
import { LessonStage } from './LessonStage';
import { Opening } from './Opening';
import { PlaceFinder } from './PlaceFinder';
import { SittingControls } from './SittingControls';
import { SittingPage } from './SittingPage';
import { useSitting } from './use-sitting';
import { detailOfSteps, nameOfSpan, nameOfStep } from './wording';

/** An exam question that has no answer yet. It is shown instead of the page, which would give its place away. */
function unansweredQuestion({ steps: [step], page }: Sitting) {
  const hasBegun = page && page.heard.size + page.prompted.size > 0;
  return step?.kind === 'test' && step.question && !hasBegun ? step : undefined;
}

/** Draws a sitting's state. It holds none of its own. */
export function SittingView({ runner }: { runner: SittingRunner }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Recite'>['navigation']>();
  const { library } = useServices();
  const mushaf = useMushaf();
  const attempt = useAttempt();
  const noticeAccepted = useAppSelector(({ settings }) => settings.noticeAccepted);
  const phase = useSitting(runner, (sitting) => sitting.phase);
  const steps = useSitting(runner, (sitting) => sitting.steps);
  const span = useSitting(runner, ({ page }) => page?.span);
  const peeking = useSitting(runner, (sitting) => sitting.peeking);
  const candidates = useSitting(runner, (sitting) => sitting.candidates);
  const question = useSitting(runner, unansweredQuestion);
  const [step] = steps;
  const counting = phase.name === 'countdown';

  // On iOS a stray swipe across the page would otherwise pause the sitting.
  useEffect(() => navigation.setOptions({ gestureEnabled: phase.name === 'ready' }), [navigation, phase.name]);

  useEffect(() => {
    if (counting && !noticeAccepted) attempt(library.updateSettings({ noticeAccepted: true }));
  }, [counting, noticeAccepted, library, attempt]);

  useEffect(() => {
    if (phase.name !== 'ended') return;
    void runner.settled().then(({ left, recitationIds, newMilestones, unplacedIds: [unplaced] }) => {
      if (left) return;
      if (recitationIds.length > 0) navigation.replace('Result', { id: runner.id, newMilestones });
      else if (unplaced) navigation.replace('Unplaced', { id: unplaced });
      else navigation.popTo('Tabs', { screen: 'today' });
    });
  }, [phase.name, runner, navigation]);

  const pageShows = span && !question;
  return (
    <>
      <Header
        title={step ? nameOfStep(step, mushaf) : span ? nameOfSpan(span, mushaf) : t('justRecite.title')}
        subtitle={detailOfSteps(steps, span, mushaf)}
        onBack={() => navigation.goBack()}
        trailing={
          pageShows &&
          !isLessonStep(step) && (
            <TextButton
              icon={peeking ? 'hide' : 'show'}
              label={t(peeking ? 'recite.hide' : 'recite.peek')}
              onPress={() => runner.send({ type: 'peek' })}
            />
          )
        }
      />
      {isLessonStep(step) && <LessonStage runner={runner} step={step} />}
      <View style={{ flex: 1 }}>
        {pageShows && <SittingPage runner={runner} span={span} />}
        {question?.cue && !counting && (
          <Opening ayah={question.passage.start} words={question.cue} playable={phase.name !== 'running'} />
        )}
        {!span && !counting && (
          <PlaceFinder
            listening={phase.name === 'running'}
            candidates={candidates}
            onChoose={(ayah) => runner.send({ type: 'choose', ayah })}
          />
        )}
        {counting && phase.count !== null && <Countdown count={Math.max(1, phase.count)} />}
      </View>
      <Dock>
        {!noticeAccepted && <Notice icon="teacher" message={t('common.caution')} />}
        <SittingControls runner={runner} />
      </Dock>
    </>
  );
}
