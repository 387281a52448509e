const ANDROID_ONLY = { platforms: { ios: null } };

// On iOS, iCloud Drive, iCloud Keychain and the Vision framework do these jobs.
module.exports = {
  dependencies: {
    '@react-native-google-signin/google-signin': ANDROID_ONLY,
    '@react-native-ml-kit/barcode-scanning': ANDROID_ONLY,
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
    'react-native-credentials-manager': ANDROID_ONLY,
  },
};
