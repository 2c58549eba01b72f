import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { i18n } from '../i18n';
import { failureCode, type FailureCode } from '../platform/failure';
import { openServices } from '../services';
import { ServicesContext, useAppSelector } from '../state/hooks';
import { createStore } from '../state/store';
import { InLanguageDirection } from '../ui/direction';
import { Loading, Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { ChosenTheme, useScheme } from '../ui/use-theme';
import { CrashGuard } from './CrashGuard';
import { followLanguage, applyLanguage } from './language';
import { Navigation } from './Navigation';
import { Toast } from './Toast';

async function start() {
  // In the device's language until the settings are read, so that a failure to read them can be explained.
  const languageApplied = applyLanguage('system').catch(() => undefined);
  const services = await openServices().finally(() => languageApplied);
  await followLanguage(services);
  return { services, store: createStore(services) };
}

let running: ReturnType<typeof start> | undefined;

/** Android can draw the app afresh in a new Activity while this JavaScript, and its open database, live on. */
const startOnce = () =>
  (running ??= start().catch((error: unknown) => {
    running = undefined;
    throw error;
  }));

export function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <InLanguageDirection style={{ flex: 1 }}>
            <Startup />
          </InLanguageDirection>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup() {
  const { t } = useTranslation();
  const [started, setStarted] = useState<Awaited<ReturnType<typeof start>>>();
  const [failure, setFailure] = useState<FailureCode>();

  useEffect(() => {
    if (!started && !failure) startOnce().then(setStarted, (error: unknown) => setFailure(failureCode(error)));
  }, [started, failure]);

  if (!started) {
    const retry = { label: t('common.retry'), onPress: () => setFailure(undefined) };
    return (
      <Screen>
        {failure ? (
          <Message icon="warning" title={t('startup.failed')} detail={t(`failure.${failure}`)} action={retry} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return (
    <ServicesContext value={started.services}>
      <Provider store={started.store}>
        <Themed>
          <CrashGuard>
            <Navigation />
          </CrashGuard>
          <Toast />
        </Themed>
      </Provider>
    </ServicesContext>
  );
}

function Themed({ children }: { children: ReactNode }) {
  return (
    <ChosenTheme value={useAppSelector((state) => state.settings.theme)}>
      <ThemedStatusBar />
      {children}
    </ChosenTheme>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
