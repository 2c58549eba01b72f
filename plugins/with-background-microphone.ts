import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android gives the microphone to an app whose screen is off only while it runs a foreground service of that type. */
const withBackgroundMicrophone: ConfigPlugin = (config) => {
  const permissions = ['android.permission.FOREGROUND_SERVICE_MICROPHONE', 'android.permission.WAKE_LOCK'];
  return withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, permissions), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      { $: { 'android:name': SERVICE, 'android:exported': 'false', 'android:foregroundServiceType': 'microphone' } },
    ];
    return mod;
  });
};

export default withBackgroundMicrophone;
