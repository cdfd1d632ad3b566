const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android permits cleartext by default before version 9. Debug builds override this to reach Metro. */
module.exports = function withoutCleartextTraffic(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:usesCleartextTraffic'] =
      'false';
    return manifestConfig;
  });
};
