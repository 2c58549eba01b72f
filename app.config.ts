// Expo compiles only this file. This lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';
import { LANGUAGES } from './src/i18n/languages';
import { common } from './src/i18n/strings/common';
import { nativeMediaUrl } from './src/platform/media-url';

const APP_ID = process.env.HIFZ_APP_ID ?? 'org.hifzchecker.app';
const COVER = '#0F3D2E';
const VOICE_NOTE_TYPES = ['audio/*', 'application/ogg'];

// Gradle and Xcode both make their JavaScript with `expo export:embed`, so a release with no media address stops there.
const isBundlingRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
// EAS sets these two on its build machines, where this stops it before the long part.
const isEasRelease = process.env.EAS_BUILD === 'true' && process.env.EAS_BUILD_PROFILE !== 'development';
nativeMediaUrl(process.env.EXPO_PUBLIC_MEDIA_URL, { release: isBundlingRelease || isEasRelease });

const projectId = process.env.HIFZ_EAS_PROJECT_ID ?? process.env.EAS_BUILD_PROJECT_ID;

const usesApi = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** Asked for by the project template or by libraries, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Badges on the launcher icon, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Hifz',
  slug: 'hifz',
  description,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  extra: projectId ? { eas: { projectId } } : undefined,
  updates: { enabled: false },
  // iOS asks for the microphone in the app's words. Android uses its own.
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSMicrophoneUsageDescription: common[language].microphonePermission } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        usesApi('DiskSpace', 'E174.1'), // Checking for room before writing.
        usesApi('FileTimestamp', 'C617.1'), // Files in the app's own container.
        usesApi('SystemBootTime', '35F9.1'), // Timers.
        usesApi('UserDefaults', 'CA92.1', '1C8F.1'), // The app's own preferences, and its share extension's.
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/emblem.png',
      monochromeImage: './assets/icons/emblem.png',
      backgroundColor: COVER,
    },
  },
  web: { output: 'single', favicon: './assets/icons/icon-192.png', themeColor: COVER },
  plugins: [
    // First, because Expo applies changes in reverse, and this one undoes some of the others'.
    './plugins/with-privacy.ts',
    './plugins/with-background-microphone.ts',
    [
      'expo-audio',
      {
        microphonePermission: common.en.microphonePermission,
        enableBackgroundPlayback: true,
        // This is for its file recorder, and does nothing for the stream.
        enableBackgroundRecording: false,
      },
    ],
    // An app that is built with Xcode 27 and has no scenes dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app mirrors itself, by its own language and not the phone's: see src/ui/direction.tsx.
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: [...LANGUAGES] } }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: COVER }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: VOICE_NOTE_TYPES, multipleShareMimeTypes: VOICE_NOTE_TYPES },
        // Any file: a rule for audio alone would depend on iOS knowing a messenger's Opus as audio.
        ios: { enabled: true, appGroupId: `group.${APP_ID}`, activationRule: { supportsFileWithMaxCount: 100 } },
      },
    ],
    ['expo-splash-screen', { image: './assets/icons/emblem.png', imageWidth: 240, backgroundColor: COVER }],
  ],
};

export default config;
