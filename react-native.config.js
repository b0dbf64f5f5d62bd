const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(path.join(__dirname, 'ios', 'GoogleService-Info.plist'));

// Crashlytics adds an Xcode phase that uploads symbols and fails without the config file.
const dependenciesWithoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = {
  dependencies: hasIosFirebaseConfig ? {} : dependenciesWithoutSymbolUpload,
};
