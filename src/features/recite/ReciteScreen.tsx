import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { useAttempt, useServices, useSettings, useToast } from '../../app/state/hooks';
import { passageLength, passageName } from '../../i18n/format';
import { failureCode } from '../../platform/failure';
import { inPassage, passageAyahs, type LineItem } from '../../quran';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Mushaf } from '../mushaf/Mushaf';
import { Countdown } from './Countdown';
import { TakeControls } from './TakeControls';
import { useTake } from './use-take';

export function ReciteScreen({ navigation, route }: ScreenProps<'Recite'>) {
  const { t } = useTranslation();
  const { passage } = route.params;
  const { recorder } = useServices();
  const [{ noticeAccepted }, updateSettings] = useSettings();
  const attempt = useAttempt();
  const show = useToast();
  const [peeking, setPeeking] = useState(false);

  const take = useTake({
    passage,
    peeking,
    onSaved({ id, newMilestones }, atLimit) {
      if (atLimit) show(t('recite.limitReached'));
      navigation.replace('Result', { id, newMilestones });
    },
  });
  const { stage } = take;

  useEffect(() => {
    function fetchModelIfNeeded(error: unknown) {
      const code = failureCode(error);
      if (code !== 'model-missing' && code !== 'model-damaged') throw error;
      if (code === 'model-damaged') show(t('failure.model-damaged'), true);
      if (navigation.isFocused()) navigation.replace('Download', { passage });
    }
    attempt(recorder.prepare().catch(fetchModelIfNeeded));
  }, [recorder, navigation, passage, attempt, show, t]);

  // On iOS a stray swipe across the page would otherwise end the take.
  useEffect(() => navigation.setOptions({ gestureEnabled: stage.name === 'ready' }), [navigation, stage.name]);

  function begin() {
    if (!noticeAccepted) updateSettings({ noticeAccepted: true });
    take.begin();
  }

  const ayahs = useMemo(() => passageAyahs(passage), [passage]);
  const focus = useMemo(() => ({ ...passage.start, last: passage.end }), [passage]);
  const lookOf = useCallback(
    (item: LineItem) => ({ hidden: !peeking, dimmed: !inPassage(passage, item) }),
    [peeking, passage],
  );

  return (
    <Screen>
      <Header
        title={passageName(passage)}
        subtitle={passageLength(passage)}
        onBack={() => navigation.goBack()}
        trailing={
          <TextButton
            icon={peeking ? 'hide' : 'show'}
            label={t(peeking ? 'recite.hide' : 'recite.peek')}
            onPress={() => setPeeking(!peeking)}
          />
        }
      />
      <View style={{ flex: 1 }}>
        <Mushaf ayahs={ayahs} focus={focus} lookOf={lookOf} />
        {stage.name === 'countdown' && <Countdown count={stage.count} />}
      </View>
      <Dock>
        {!noticeAccepted && <Notice icon="teacher" message={t('common.caution')} />}
        <TakeControls take={{ ...take, begin }} peeking={peeking} />
      </Dock>
    </Screen>
  );
}
