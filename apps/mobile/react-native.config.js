const { findFirebaseFiles } = require('./plugins/build-settings');

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code does not build or start without its files.
module.exports = {
  dependencies: findFirebaseFiles(process.env)
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
