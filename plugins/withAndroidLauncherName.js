const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets the label under the launcher icon. System settings keep the app's full name. */
module.exports = function withAndroidLauncherName(config, { name }) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:label'] = name;
    return manifestConfig;
  });
};
