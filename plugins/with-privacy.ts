import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const FIREBASE_STARTER = 'com.google.firebase.provider.FirebaseInitProvider';
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** From Android 12, moving to a new phone ignores `allowBackup` and follows these rules alone. */
const withoutBackups: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
};

/** expo-notifications links Firebase for push messages. Reminders are local, so it must never start. */
const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    const provider = {
      $: {
        'android:name': FIREBASE_STARTER,
        'android:authorities': '${applicationId}.firebaseinitprovider',
        'tools:node': 'remove',
      },
    };
    const { provider: providers = [] } = application as { provider?: (typeof provider)[] };
    const others = providers.filter(({ $ }) => $['android:name'] !== FIREBASE_STARTER);
    Object.assign(application, { provider: [...others, provider] });
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withPrivacy: ConfigPlugin = (config) => withoutPushEntitlement(withoutFirebase(withoutBackups(config)));

export default withPrivacy;
