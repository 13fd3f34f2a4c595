const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds a few hundred reports, and a manager's phone keeps 2,000.
const STORAGE_LIMIT_MB = 200;

function withRoomyStorage(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradle;
  });
}

/** Android 8 and older allow plain HTTP unless told not to. Expo's debug manifest overrides this. */
function withoutCleartext(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifest;
  });
}

module.exports = (config) => withoutCleartext(withRoomyStorage(config));
