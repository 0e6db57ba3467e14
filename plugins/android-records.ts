import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB fills up long before 20,000 cards. This is a ceiling, and reserves nothing. */
const STORAGE_MB = 512;

/*
 * Auto Backup stores nothing once an app passes 25 MB, so only the records go to the cloud. The rules list what
 * is carried, which leaves every other file out. Photos travel when one phone is copied to another.
 */
const RECORDS = '<include domain="database" path="." />';
const photos = (condition = '') => `<include domain="file" path="photos/"${condition} />`;
const element = (name: string, ...children: string[]) => [`<${name}>`, ...children, `</${name}>`].join('\n');

const RULE_FILES = {
  // Android 7 and 8 cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': element('full-backup-content', RECORDS),
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': element('full-backup-content', RECORDS, photos(' requireFlags="deviceToDeviceTransfer"')),
  // Android 12 and later.
  'xml/data_extraction_rules.xml': element(
    'data-extraction-rules',
    element('cloud-backup', RECORDS),
    element('device-transfer', RECORDS, photos()),
  ),
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, rules] of Object.entries(RULE_FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

/** Gives the records room on Android, and has the system's backup carry them. */
const withAndroidRecords: ConfigPlugin = (config) =>
  withPlugins(config, [withStorageSize, withRuleFiles, withRulesInManifest]);

export default withAndroidRecords;
