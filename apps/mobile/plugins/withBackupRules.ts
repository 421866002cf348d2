import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const FULL_BACKUP_RESOURCE = 'quiltday_backup_rules';
const DATA_EXTRACTION_RESOURCE = 'quiltday_data_extraction_rules';

// Android excludes whatever is not included. That covers SecureStore, whose key cannot leave the device.
const ANDROID_RULES = {
  include: [
    // The diary, in expo-sqlite's directory.
    { $: { domain: 'file', path: 'SQLite/' } },
    // The settings, in AsyncStorage's database. Some Android versions open it with a write-ahead log.
    { $: { domain: 'database', path: 'RKStorage' } },
    { $: { domain: 'database', path: 'RKStorage-wal' } },
  ],
};

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      // Android 11 and earlier.
      await XML.writeXMLAsync({
        path: path.join(xmlDirectory, `${FULL_BACKUP_RESOURCE}.xml`),
        xml: { 'full-backup-content': ANDROID_RULES },
      });
      // Android 12 and later.
      await XML.writeXMLAsync({
        path: path.join(xmlDirectory, `${DATA_EXTRACTION_RESOURCE}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': ANDROID_RULES, 'device-transfer': ANDROID_RULES } },
      });
      return modConfig;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = `@xml/${FULL_BACKUP_RESOURCE}`;
    application.$['android:dataExtractionRules'] = `@xml/${DATA_EXTRACTION_RESOURCE}`;
    return modConfig;
  });

// iOS backs up the diary in Documents by default, but AsyncStorage excludes itself.
const withIosSettingsBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });

/** Includes the diary and the settings in the operating system's backup. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosSettingsBackup]);

export default withBackupRules;
