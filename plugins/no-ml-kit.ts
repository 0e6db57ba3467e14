import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppBuildGradle,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUSIONS = `configurations.configureEach {
    exclude group: "com.google.mlkit"
    exclude group: "com.google.android.gms", module: "play-services-code-scanner"
    exclude group: "androidx.camera", module: "camera-mlkit-vision"
}`;

/** Asks Play services to download the scanner when the app is installed. */
const DOWNLOAD_HINT = 'com.google.mlkit.vision.DEPENDENCIES';

const withExclusions: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-ml-kit',
      src: mod.modResults.contents,
      newSrc: EXCLUSIONS,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withoutDownloadHint: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application['meta-data'] ?? []).filter((entry) => entry.$['android:name'] !== DOWNLOAD_HINT);
    const removal = { 'android:name': DOWNLOAD_HINT, 'tools:node': 'remove' };
    application['meta-data'] = [...others, { $: removal }];
    return mod;
  });

/**
 * Keeps Google's ML Kit out of the Android app. expo-camera's `barcodeScannerEnabled` does so only when the module
 * is built from source, and by default Expo links a prebuilt copy that depends on ML Kit whatever the option says.
 */
const withoutMlKit: ConfigPlugin = (config) => withPlugins(config, [withExclusions, withoutDownloadHint]);

export default withoutMlKit;
