// Checks what can be known of the phone builds without their SDKs: the generated projects, linking and the bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

const PERMISSIONS = {
  RECORD_AUDIO: 'reciting',
  MODIFY_AUDIO_SETTINGS: 'playback through the loudspeaker',
  INTERNET: 'models and reference audio',
  ACCESS_NETWORK_STATE: 'the offline message',
  ACCESS_WIFI_STATE: 'the same library',
  FOREGROUND_SERVICE: 'playback with the screen off',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'playback with the screen off',
  FOREGROUND_SERVICE_MICROPHONE: 'reciting with the screen off',
  WAKE_LOCK: 'playback and reciting with the screen off',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  VIBRATE: 'haptics',
};
const NATIVE_LIBRARIES = [
  ...['audio', 'clipboard', 'crypto', 'file-system', 'keep-awake', 'network', 'notifications', 'sharing', 'sqlite'].map(
    (name) => `expo-${name}`,
  ),
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-background-actions',
  'react-native-blob-util',
  'react-native-share',
  'react-native-view-shot',
];
const HERMES_MAGIC = 'c61fbc03c103191f';

const root = join(__dirname, '..');
// A copy, because prebuild would replace a maintainer's own android/ and ios/.
const project = mkdtempSync(join(tmpdir(), 'hifz-native-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');
const installed = (path: string) => readFileSync(join(root, 'node_modules', path), 'utf8');

function expo(args: string[], cwd = root, program = 'cli', variables = {}): string {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_MEDIA_URL: '',
    ...variables,
  };
  return execFileSync(process.execPath, [join(root, 'node_modules/expo/bin', program), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Each linked package's name, with its Android source folder if it has one. */
function linked(platform: 'android' | 'ios'): Map<string, string | undefined> {
  const ask = (...args: string[]): unknown => JSON.parse(expo([...args, '--json'], root, 'autolinking'));
  const { modules } = ask('resolve', '-p', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  };
  const { dependencies } = ask('react-native-config', '-p', platform) as {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  };
  // Expo lists a package with a leftover unimodule.json as one of its own, but registers nothing for it.
  const expoModules = modules.filter(({ packageName }) => packageName.startsWith('expo'));
  return new Map([
    ...expoModules.map(({ packageName, projects }) => [packageName, projects?.[0]?.sourceDir] as const),
    ...Object.entries(dependencies).map(([name, { platforms }]) => [name, platforms.android?.sourceDir] as const),
  ]);
}

function permissionsIn(manifest: string, { removed = false } = {}): string[] {
  return [...manifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === removed)
    .map(([, name = '']) => name.replace('android.permission.', ''));
}

before(() => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets', 'src/i18n', 'src/platform/media-url.ts']) {
    cpSync(join(root, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], project);
});
after(() => rmSync(project, { recursive: true }));

void test('prebuild leaves package.json alone', () => {
  assert.equal(generated('package.json'), readFileSync(join(root, 'package.json'), 'utf8'));
});

void test('an EAS build has its project id, and stops at once if its environment has no media address', () => {
  const onBuilder = { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'production', EAS_BUILD_PROJECT_ID: 'the-id' };
  const config = (more = {}) => JSON.parse(expo(['config', '--json'], project, 'cli', { ...onBuilder, ...more }));
  assert.throws(config, /A release build needs EXPO_PUBLIC_MEDIA_URL/);
  assert.equal(config({ EXPO_PUBLIC_MEDIA_URL: 'https://example.org' }).extra.eas.projectId, 'the-id');
  const { build } = JSON.parse(readFileSync(join(root, 'eas.json'), 'utf8'));
  for (const profile of ['development', 'preview', 'production']) assert.equal(build[profile].environment, profile);
});

void describe('libraries', () => {
  for (const platform of ['android', 'ios'] as const) {
    void test(`every native library is linked on ${platform}`, () => {
      const names = linked(platform);
      assert.deepEqual(
        NATIVE_LIBRARIES.filter((name) => !names.has(name)),
        [],
      );
    });
  }

  void test('ONNX Runtime is pinned to the last series without telemetry', () => {
    assert.match(installed('onnxruntime-react-native/android/build.gradle'), /onnxruntime-android:1\.28\.0@aar/);
    assert.match(installed('onnxruntime-react-native/onnxruntime-react-native.podspec'), /"onnxruntime-c", "1\.28\.0"/);
  });

  void test('ONNX Runtime builds with Gradle 9 and for 16 KB pages', () => {
    const gradle = installed('onnxruntime-react-native/android/build.gradle');
    assert.doesNotMatch(gradle, /VersionNumber/);
    assert.match(gradle, /ANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON/);
  });

  void test('the iOS microphone leaves the app able to speak, through the loudspeaker', () => {
    assert.match(installed('expo-audio/ios/AudioStream.swift'), /setCategory\(\.playAndRecord.*\.defaultToSpeaker/);
  });

  void test('the iOS player does not block on a sound that is still loading', () => {
    assert.match(installed('expo-audio/ios/AudioPlayer.swift'), /\.readyToPlay, isLive, let currentDate/);
  });
});

void describe('Android', () => {
  const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

  void test("asks only for the permissions that it uses, libraries' included", () => {
    const libraries = [...linked('android').values()]
      .map((folder = '') => join(folder, 'src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .map((file) => readFileSync(file, 'utf8'));
    const removed = permissionsIn(manifest(), { removed: true });
    const asked = permissionsIn([manifest(), ...libraries].join()).filter((name) => !removed.includes(name));
    assert.deepEqual([...new Set(asked)].sort(), Object.keys(PERMISSIONS).sort());
  });

  void test('keeps its data out of cloud backups and device transfers', () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    assert.match(manifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
      assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'));
    }
    assert.doesNotMatch(rules, /<include/);
  });

  void test('never starts Firebase, and allows no plain HTTP', () => {
    assert.match(manifest(), /"firebase_messaging_auto_init_enabled" android:value="false"/);
    assert.match(manifest(), /FirebaseInitProvider"[^>]*tools:node="remove"/);
    assert.doesNotMatch(generated('android/app/build.gradle'), /google-services/);
    assert.doesNotMatch(manifest(), /usesCleartextTraffic="true"/);
  });

  void test('can listen with the screen off', () => {
    assert.match(manifest(), /bgactions\.RNBackgroundActionsTask"[^>]*foregroundServiceType="microphone"/);
    assert.match(
      installed('react-native-background-actions/android/src/main/AndroidManifest.xml'),
      /"\.RNBackgroundActionsTask"/,
    );
    assert.ok(existsSync(join(project, 'android/app/src/main/res/drawable-mdpi/notification_icon.png')));
  });

  void test('is offered for one audio file or several, and for nothing else', () => {
    const filters = manifest().match(/<intent-filter.*?<\/intent-filter>/gs) ?? [];
    for (const action of ['SEND', 'SEND_MULTIPLE']) {
      const offered = filters.filter((filter) => filter.includes(`"android.intent.action.${action}"`)).join();
      assert.deepEqual(offered.match(/(?<=mimeType=")[^"]+/g), ['audio/*', 'application/ogg']);
    }
    assert.match(manifest(), /android:launchMode="singleTask"/);
    assert.match(generated('android/app/src/main/res/values/strings.xml'), /"share_into_scheme"/);
  });

  void test('can play with the screen off', () => {
    assert.match(manifest(), /AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/);
  });
});

void describe('iOS', () => {
  const plist = (name: string) => generated(`ios/Hifz/${name}`).replace(/>\s+</g, '><');

  void test('has a scene, as Xcode 27 requires', () => {
    assert.match(plist('Info.plist'), /UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate/);
    assert.match(generated('ios/Hifz/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });

  void test('has no entitlement but its app group, so no push', () => {
    assert.deepEqual(plist('Hifz.entitlements').match(/(?<=<key>)[^<]+/g), ['com.apple.security.application-groups']);
  });

  void test('has a share extension that takes files and no links, shares its app group, and can open it', () => {
    const extension = plist('../expo-sharing-extension/Info.plist');
    const valueOf = (key: string) => new RegExp(`${key}</key>(<string>[^<]+</string>)`).exec(extension)?.[1] ?? key;
    assert.deepEqual(extension.match(/(?<=NSExtensionActivationSupports)\w+(?=<\/key><(true|integer>[1-9]))/g), [
      'FileWithMaxCount',
    ]);
    for (const file of ['Hifz.entitlements', '../expo-sharing-extension/expo-sharing-extension.entitlements']) {
      assert.ok(plist(file).includes(valueOf('AppGroupId')), file);
    }
    assert.match(
      plist('Info.plist'),
      new RegExp(`CFBundleURLSchemes</key><array>(<string>[^<]*</string>)*${valueOf('MainTargetUrlScheme')}`),
    );
    assert.match(generated('ios/Hifz.xcodeproj/project.pbxproj'), /ShareIntoViewController\.swift in Sources/);
  });

  void test('explains the microphone, and runs in the background only for audio', () => {
    assert.match(plist('Info.plist'), /NSMicrophoneUsageDescription<\/key><string>Hifz listens/);
    assert.match(plist('Info.plist'), /UIBackgroundModes<\/key><array><string>audio<\/string><\/array>/);
    assert.match(plist('Info.plist'), /NSAllowsArbitraryLoads<\/key><false\/>/);
  });

  void test('declares that it tracks and collects nothing', () => {
    assert.match(plist('PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key><false\/>/);
    assert.match(plist('PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypes<\/key><array\/>/);
  });
});

void test('iOS asks for the microphone in each language', () => {
  const asked = (language: string) => generated(`ios/Hifz/Supporting/${language}.lproj/InfoPlist.strings`);
  assert.match(asked('ar'), /NSMicrophoneUsageDescription"? = "يستمع/);
  assert.match(asked('ur'), /NSMicrophoneUsageDescription"? = "ایپ/);
  assert.match(asked('id'), /NSMicrophoneUsageDescription"? = "Hifz menyimak/);
});

void test('the phone leaves mirroring to the app', () => {
  assert.match(generated('android/app/src/main/res/values/strings.xml'), /ExpoLocalization_supportsRTL"[^>]*>false</);
  assert.match(generated('ios/Hifz/Info.plist'), /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

void describe('bundles', () => {
  void test('a release build stops if it has no media address', () => {
    const args = ['export:embed', '--platform=android', '--dev=false', `--bundle-output=${join(project, 'bundle.js')}`];
    assert.throws(() => expo(args), /A release build needs EXPO_PUBLIC_MEDIA_URL/);
  });

  void test('both phones get a bundle with the native adapters and none of the browser ones', () => {
    // The Hermes compiler for Linux is built for x86-64 only.
    const canCompile = process.platform !== 'linux' || process.arch === 'x64';
    const output = join(project, 'export');
    expo([
      'export',
      '--platform=android',
      '--platform=ios',
      `--output-dir=${output}`,
      ...(canCompile ? [] : ['--no-bytecode']),
    ]);
    for (const platform of ['android', 'ios']) {
      const folder = join(output, '_expo/static/js', platform);
      const [file = ''] = readdirSync(folder);
      const bundle = readFileSync(join(folder, file));
      if (canCompile) assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
      assert.ok(bundle.includes('audioStreamBuffer') && bundle.includes('OrtApi'));
      assert.ok(!bundle.includes('microphone-tap'));
    }
  });
});
