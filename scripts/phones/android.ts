import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { linkedLibraries } from './libraries';
import { readText, TRIAL_ID } from './project';

type Entry = { $: Record<string, string | undefined> };
type Rules = { include?: Entry[] };

const MANIFEST = 'src/main/AndroidManifest.xml';
const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const isRemoval = (entry: Entry) => entry.$['tools:node'] === 'remove';
const nameOf = (entry: Entry) => entry.$['android:name'];
const carried = (rules: Rules | undefined) => rules?.include?.map((entry) => Object.values(entry.$).join(' '));

async function permissionsIn(path: string): Promise<Entry[]> {
  const { manifest } = await readAndroidManifestAsync(path);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

export function androidChecks(root: string) {
  const app = join(root, 'android/app');
  const application = async () => getMainApplicationOrThrow(await readAndroidManifestAsync(join(app, MANIFEST)));
  const resource = (name: string) => XML.parseXMLAsync(readText(app, 'src/main/res', name));

  return {
    'has the publisher’s package name'() {
      assert.ok(readText(app, 'build.gradle').includes(`applicationId '${TRIAL_ID}'`));
    },

    async 'asks for no unused permission, with every linked library’s manifest merged in'() {
      const libraries = linkedLibraries('android').flatMap(({ sourceDir }) => (sourceDir ? [sourceDir] : []));
      const manifests = [app, ...libraries].map((folder) => join(folder, MANIFEST)).filter(existsSync);
      const entries = (await Promise.all(manifests.map(permissionsIn))).flat();
      const removed = (await permissionsIn(join(app, MANIFEST))).filter(isRemoval).map(nameOf);
      const merged = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
      assert.deepEqual(
        [...merged].sort(),
        ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
      );
    },

    async 'leaves ML Kit out'() {
      assert.match(readText(root, 'android/gradle.properties'), /^expo\.camera\.barcode-scanner-enabled=false$/m);
      assert.match(readText(app, 'build.gradle'), /exclude group: "com\.google\.mlkit"/);
      const hints = (await application())['meta-data']?.filter((entry) => nameOf(entry)?.includes('mlkit'));
      assert.deepEqual(hints?.map(isRemoval), [true]);
    },

    'has room for the records'() {
      const size = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(readText(root, 'android/gradle.properties'))?.[1];
      assert.ok(Number(size) >= 200, `AsyncStorage_db_size_in_MB is ${size}`);
    },

    async 'backs up the records, and carries photos only from phone to phone'() {
      const attributes: Entry['$'] = (await application()).$;
      assert.equal(attributes['android:allowBackup'], 'true');
      assert.equal(attributes['android:fullBackupContent'], '@xml/backup_rules');
      assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

      const older = async (folder: string) =>
        carried((await resource(`${folder}/backup_rules.xml`))['full-backup-content'] as Rules);
      assert.deepEqual(await older('xml'), ['database .']);
      assert.deepEqual(await older('xml-v28'), ['database .', 'file photos/ deviceToDeviceTransfer']);

      const file = await resource('xml/data_extraction_rules.xml');
      const rules = file['data-extraction-rules'] as Record<string, Rules[]>;
      assert.deepEqual(carried(rules['cloud-backup']?.[0]), ['database .']);
      assert.deepEqual(carried(rules['device-transfer']?.[0]), ['database .', 'file photos/']);
    },

    'has an adaptive icon and a splash'() {
      assert.match(readText(app, 'src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<foreground[^]*<monochrome/);
      assert.match(readText(app, 'src/main/res/values/colors.xml'), /"splashscreen_background">#000000/);
    },
  };
}
