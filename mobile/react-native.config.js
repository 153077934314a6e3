// A package that is unlinked on one platform may be imported only from the other platform's
// `.android.ts` or `.ios.ts` files.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    // On iOS, react-native-vision-camera scans QR codes without ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } }
  }
}
