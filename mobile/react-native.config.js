// A package that is unlinked on a platform must stay out of that platform's bundle. Metro resolves
// `name.android.ts` on Android and `name.ts` on iOS.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    // On iOS, react-native-vision-camera scans QR codes without ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } }
  }
}
