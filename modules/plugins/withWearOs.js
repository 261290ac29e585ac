const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Makes the Android project an app for watches, which reaches the server without the phone's app. */
module.exports = function withWearOs(config) {
  return withAndroidManifest(config, (current) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(current.modResults);
    current.modResults.manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.type.watch' } }];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.wearable.standalone',
      'true',
    );
    return current;
  });
};
