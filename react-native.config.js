const {existsSync} = require('node:fs');
const path = require('node:path');

const hasFirebasePlist = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    // The app offers Sign in with Apple on iOS only.
    '@invertase/react-native-apple-authentication': {platforms: {android: null}},
    // Crashlytics' build phase fails without the Firebase file.
    ...(!hasFirebasePlist && {
      '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
    }),
  },
};
