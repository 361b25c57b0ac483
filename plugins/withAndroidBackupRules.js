const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidFiles } = require('./withAndroidFiles');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('\n    ');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    ${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer; these rules do. */
function withAndroidBackupRules(config) {
  config = withAndroidFiles(config, { 'res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return modConfig;
  });
}

module.exports = { withAndroidBackupRules };
