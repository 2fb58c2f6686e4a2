const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// Firebase would otherwise register the phone with Google before the user turns alerts on.
const DISABLED_FIREBASE_FEATURES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

function buildExtractionRules() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `<exclude domain="${domain}" path="."/>`);
  const sections = ['cloud-backup', 'device-transfer'].map(
    (section) => `  <${section}>\n    ${exclusions.join('\n    ')}\n  </${section}>\n`,
  );
  return `<data-extraction-rules>\n${sections.join('')}</data-extraction-rules>\n`;
}

async function writeExtractionRules(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RULES_NAME}.xml`), buildExtractionRules());
  return modConfig;
}

function editManifest(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  // From Android 12, `allowBackup: false` alone does not stop a device-to-device transfer.
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  for (const name of DISABLED_FIREBASE_FEATURES) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
  }
  return modConfig;
}

module.exports = function withAndroidPrivacy(config) {
  return withDangerousMod(withAndroidManifest(config, editManifest), [
    'android',
    writeExtractionRules,
  ]);
};
