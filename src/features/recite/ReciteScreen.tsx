import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCode } from '../../platform/failure';
import { useAttempt, useServices, useToast } from '../../state/hooks';
import { Screen } from '../../ui/Screen';
import type { ScreenProps, Turns } from '../routes';
import { SittingView } from './SittingView';
import { turnsIn } from './turns';
import { useOpenSitting, type OpenSitting } from './use-sitting';

export const ReciteScreen = ({ route: { params } }: ScreenProps<'Recite'>) => (
  <SittingScreen
    open={(sittings, feedback) => sittings.open(turnsIn(params), feedback)}
    action={params.startAtOnce ? 'start' : undefined}
    turns={params}
  />
);

export const JustReciteScreen = () => <SittingScreen open={(sittings, feedback) => sittings.open([], feedback)} />;

export const ResumeScreen = ({ route: { params } }: ScreenProps<'Resume'>) => (
  <SittingScreen open={(sittings, feedback) => sittings.reopen(params.id, feedback)} action={params.action} />
);

interface Props {
  open: OpenSitting;
  /** What the user has already asked for, on the screen before. */
  action?: 'start' | 'stop';
  /** To come back to, if the model has to be downloaded first. */
  turns?: Turns;
}

function SittingScreen({ open, action, turns }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Recite'>['navigation']>();
  const { sittings, library } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const runner = useOpenSitting(open);

  useEffect(() => {
    function fetchModelIfNeeded(error: unknown) {
      const code = failureCode(error);
      if (code !== 'model-missing' && code !== 'model-damaged') throw error;
      if (code === 'model-damaged') show(t('failure.model-damaged'), true);
      if (navigation.isFocused()) navigation.replace('Download', turns && { ...turns, startAtOnce: false });
    }
    attempt(sittings.prepare().catch(fetchModelIfNeeded));
  }, [sittings, navigation, turns, attempt, show, t]);

  useEffect(() => {
    if (runner === null) navigation.goBack();
    // Before first use, the user must have time to read that the app can be wrong.
    else if (action && library.settings.noticeAccepted)
      void runner?.settled().then(() => runner.send({ type: action }));
  }, [runner, action, library, navigation]);

  return <Screen>{runner && <SittingView runner={runner} />}</Screen>;
}
