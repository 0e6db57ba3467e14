import assert from 'node:assert/strict';
import { expo } from '../expo';
import { readText } from './project';

const FOLDER = '.build/phones';

/** Without bytecode, because React Native's Hermes compiler does not run on Linux on Arm. */
export function exportBundles() {
  expo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', FOLDER]);
}

export function bundleChecks(platform: 'android' | 'ios') {
  return {
    'bundles the screens with the phone’s storage, not the browser’s'() {
      const { fileMetadata } = JSON.parse(readText(FOLDER, 'metadata.json'));
      const bundle = readText(FOLDER, fileMetadata[platform].bundle);
      assert.ok(bundle.includes('No show in progress'), 'The Show tab is missing.');
      assert.ok(bundle.includes('RNCAsyncStorage'), 'AsyncStorage is missing.');
      assert.ok(!bundle.includes('indexedDB.open'), 'IndexedDB code is in the bundle.');
    },
  };
}
