const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/** expo-camera's manifest asks Google Play to download the barcode scanner, even when it is disabled. */
module.exports = function withoutMlKitDownload(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, META_DATA_NAME);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': META_DATA_NAME, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
