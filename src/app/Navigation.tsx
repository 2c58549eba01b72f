import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddPupilsScreen } from '../features/class/AddPupilsScreen';
import { ClassScreen } from '../features/class/ClassScreen';
import { CopyPlanScreen } from '../features/class/CopyPlanScreen';
import { PupilScreen } from '../features/class/PupilScreen';
import { DownloadScreen } from '../features/download/DownloadScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { ChooseAyahsScreen } from '../features/listen/ChooseAyahsScreen';
import { ListenScreen } from '../features/listen/ListenScreen';
import { LogScreen } from '../features/logbook/LogScreen';
import { FeedbackScreen } from '../features/notes/FeedbackScreen';
import { NoteScreen } from '../features/notes/NoteScreen';
import { NotesScreen } from '../features/notes/NotesScreen';
import { ReceivedFiles } from '../features/notes/ReceivedFiles';
import { PacksScreen } from '../features/packs/PacksScreen';
import { PickerScreen } from '../features/picker/PickerScreen';
import { RangeScreen } from '../features/picker/RangeScreen';
import { SpanScreen } from '../features/picker/SpanScreen';
import { GoalScreen } from '../features/plan/GoalScreen';
import { KnownScreen } from '../features/plan/KnownScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { OwnLookAlikesScreen } from '../features/practise/OwnLookAlikesScreen';
import { WeakSpotsScreen } from '../features/practise/WeakSpotsScreen';
import { AddProfileScreen } from '../features/profiles/AddProfileScreen';
import { ProfileScreen } from '../features/profiles/ProfileScreen';
import { ProfilesScreen } from '../features/profiles/ProfilesScreen';
import { JuzScreen } from '../features/progress/JuzScreen';
import { ProgressScreen } from '../features/progress/ProgressScreen';
import { SurahScreen } from '../features/progress/SurahScreen';
import { ReaderScreen } from '../features/reader/ReaderScreen';
import { SearchScreen } from '../features/reader/SearchScreen';
import { JustReciteScreen, ReciteScreen, ResumeScreen } from '../features/recite/ReciteScreen';
import { UnplacedScreen } from '../features/recite/UnplacedScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { ResultScreen } from '../features/result/ResultScreen';
import type { StackRoutes, TabRoutes } from '../features/routes';
import { SelfCheckScreen } from '../features/self-check/SelfCheckScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useMushaf, useServices } from '../state/hooks';
import { useDirection } from '../ui/direction';
import { Icon } from '../ui/Icon';
import { fonts, typeScale } from '../ui/theme';
import { useColours, useScheme } from '../ui/use-theme';
import { browserHistory, closeSheetsOnBack } from './browser-history';

// Screens are given by `getComponent`, so that each one's code runs only when it is first opened.
const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** On iOS a swipe to the right would otherwise go back. */
const SWIPES_TURN_PAGES = { gestureEnabled: false };

function Tabs() {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const { countsBasmala } = useMushaf();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      // A change of language or numbering draws the other tabs afresh, so that nothing memoised keeps the old words.
      screenLayout={({ route, children }) => (
        <Fragment key={route.name === 'settings' ? route.name : `${i18n.language} ${countsBasmala}`}>
          {children}
        </Fragment>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={route.name} colour={focused ? 'accent' : 'muted'} strokeWidth={focused ? 2.25 : 1.5} />
        ),
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeScale.caption, fontFamily: fonts.strong },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: 60 + bottom, paddingTop: 2, elevation: 0 },
      })}
    >
      <Tab.Screen name="today" getComponent={() => HomeScreen} />
      <Tab.Screen name="history" getComponent={() => HistoryScreen} />
      <Tab.Screen name="progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="listen" getComponent={() => ListenScreen} />
      <Tab.Screen name="settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { t } = useTranslation();
  const { ground, page, accent, ink, rule } = useColours();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { library, models } = useServices();
  // Someone who has recited before and then deleted the model still gets to their history.
  const [firstRun] = useState(() => !models.status('words').installed && !library.settings.noticeAccepted);
  const container = useNavigationContainerRef<StackRoutes>();
  useEffect(() => closeSheetsOnBack(container), [container]);
  return (
    <NavigationContainer
      ref={container}
      theme={{
        ...base,
        colors: { ...base.colors, background: ground, card: page, primary: accent, text: ink, border: rule },
      }}
      direction={useDirection()}
      linking={browserHistory}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator initialRouteName={firstRun ? 'Download' : 'Tabs'} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Download" getComponent={() => DownloadScreen} />
        <Stack.Screen name="Picker" getComponent={() => PickerScreen} />
        <Stack.Screen name="Range" getComponent={() => RangeScreen} />
        <Stack.Screen name="Span" getComponent={() => SpanScreen} />
        <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
        <Stack.Screen name="Log" getComponent={() => LogScreen} />
        <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
        <Stack.Screen name="Known" getComponent={() => KnownScreen} />
        <Stack.Screen name="Juz" getComponent={() => JuzScreen} />
        <Stack.Screen name="ChooseAyahs" getComponent={() => ChooseAyahsScreen} />
        <Stack.Screen name="Listen" getComponent={() => ListenScreen} />
        <Stack.Screen name="Recite" getComponent={() => ReciteScreen} />
        <Stack.Screen name="JustRecite" getComponent={() => JustReciteScreen} />
        <Stack.Screen name="Resume" getComponent={() => ResumeScreen} />
        <Stack.Screen name="Unplaced" getComponent={() => UnplacedScreen} />
        <Stack.Screen name="OwnLookAlikes" getComponent={() => OwnLookAlikesScreen} />
        <Stack.Screen name="WeakSpots" getComponent={() => WeakSpotsScreen} />
        <Stack.Screen name="Result" getComponent={() => ResultScreen} />
        <Stack.Screen name="Surah" getComponent={() => SurahScreen} />
        <Stack.Screen name="SelfCheck" getComponent={() => SelfCheckScreen} />
        <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <Stack.Screen name="AddProfile" getComponent={() => AddProfileScreen} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
        <Stack.Screen name="Class" getComponent={() => ClassScreen} />
        <Stack.Screen name="AddPupils" getComponent={() => AddPupilsScreen} />
        <Stack.Screen name="CopyPlan" getComponent={() => CopyPlanScreen} />
        <Stack.Screen name="Pupil" getComponent={() => PupilScreen} />
        <Stack.Screen name="Reader" getComponent={() => ReaderScreen} options={SWIPES_TURN_PAGES} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="Packs" getComponent={() => PacksScreen} />
        <Stack.Screen name="Report" getComponent={() => ReportScreen} />
        <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
        <Stack.Screen name="Note" getComponent={() => NoteScreen} />
        <Stack.Screen name="NoteFeedback" getComponent={() => FeedbackScreen} />
      </Stack.Navigator>
      <ReceivedFiles />
    </NavigationContainer>
  );
}
