import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps, Turns } from '../../app/routes';
import { useAttempt, useServices, useSettings, useToast } from '../../app/state/hooks';
import { pair, passageLength, passageName } from '../../i18n/format';
import { failureCode } from '../../platform/failure';
import { passageBetween } from '../../quran';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Countdown } from './Countdown';
import { HiddenPassage } from './HiddenPassage';
import { Opening } from './Opening';
import { PlaceFinder } from './PlaceFinder';
import { TakeControls } from './TakeControls';
import { useFollowing } from './use-following';
import { useTake } from './use-take';

export const ReciteScreen = ({ route }: ScreenProps<'Recite'>) => <Recite turns={route.params} />;

export const JustReciteScreen = () => <Recite turns={null} />;

/** With no turns, the app finds the place. */
function Recite({ turns }: { turns: Turns | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Recite'>['navigation']>();
  const { recorder } = useServices();
  const [{ noticeAccepted }, updateSettings] = useSettings();
  const attempt = useAttempt();
  const show = useToast();
  const [peeking, setPeeking] = useState(false);
  const queue = turns?.queue ?? [];

  const take = useTake({
    passage: turns?.passage ?? null,
    // Someone who picked no passage has no end to fall short of.
    choices: turns ? { givenWords: turns.opening } : { stoppedOnPurpose: true },
    onSaved({ id, newMilestones }, atLimit) {
      if (atLimit) show(t('recite.limitReached'));
      navigation.replace('Result', { id, newMilestones, queue });
    },
  });
  const { turn, teacher, candidates, choose, ...following } = useFollowing(take, turns, peeking);
  const { stage } = take;

  useEffect(() => {
    function fetchModelIfNeeded(error: unknown) {
      const code = failureCode(error);
      if (code !== 'model-missing' && code !== 'model-damaged') throw error;
      if (code === 'model-damaged') show(t('failure.model-damaged'), true);
      if (navigation.isFocused()) navigation.replace('Download', turns ?? undefined);
    }
    attempt(recorder.prepare().catch(fetchModelIfNeeded));
  }, [recorder, navigation, turns, attempt, show, t]);

  // On iOS a stray swipe across the page would otherwise end the take.
  useEffect(() => navigation.setOptions({ gestureEnabled: stage.name === 'ready' }), [navigation, stage.name]);

  function begin() {
    if (!noticeAccepted) updateSettings({ noticeAccepted: true });
    following.begin();
  }

  function heading() {
    if (!turns) {
      const from = turn && t('justRecite.from', { place: passageName(passageBetween(turn.passage.start)) });
      return { title: t('justRecite.title'), subtitle: from };
    }
    const toCome = queue.length > 0 ? t('recite.toCome', { number: queue.length }) : undefined;
    if (turns.opening) return { title: t('startAnywhere.title'), subtitle: toCome };
    const length = passageLength(turns.passage);
    return { title: passageName(turns.passage), subtitle: toCome ? pair(length, toCome) : length };
  }

  const pageShows = turn && (teacher !== undefined || !turn.opening);
  const readyHint = peeking ? 'recite.peeking' : turns?.firstWords ? 'recite.firstWords' : 'recite.ready';
  return (
    <Screen>
      <Header
        {...heading()}
        onBack={() => navigation.goBack()}
        trailing={
          pageShows && (
            <TextButton
              icon={peeking ? 'hide' : 'show'}
              label={t(peeking ? 'recite.hide' : 'recite.peek')}
              onPress={() => setPeeking(!peeking)}
            />
          )
        }
      />
      <View style={{ flex: 1 }}>
        {pageShows && <HiddenPassage turn={turn} peeking={peeking} live={teacher?.page} />}
        {!pageShows &&
          stage.name !== 'countdown' &&
          (turn?.opening ? (
            <Opening ayah={turn.passage.start} words={turn.opening} />
          ) : (
            <PlaceFinder listening={stage.name === 'recording'} candidates={candidates} onChoose={choose} />
          ))}
        {stage.name === 'countdown' && <Countdown count={stage.count} />}
      </View>
      <Dock>
        {!noticeAccepted && <Notice icon="teacher" message={t('common.caution')} />}
        <TakeControls take={take} teacher={teacher} readyHint={t(readyHint)} onBegin={begin} />
      </Dock>
    </Screen>
  );
}
