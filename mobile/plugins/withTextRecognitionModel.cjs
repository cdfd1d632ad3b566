const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Makes Google Play services download ML Kit's text model at install time, and not during the first scan. */
module.exports = function withTextRecognitionModel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'com.google.mlkit.vision.DEPENDENCIES', 'ocr');
    return manifestConfig;
  });
};
