const isCrashlyticsEnabled = Boolean(
  process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICE_INFO_PLIST,
);
const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's build scripts fail without its configuration files.
module.exports = {
  dependencies: isCrashlyticsEnabled
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
