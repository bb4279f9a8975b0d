module.exports = {
  dependencies: {
    // ML Kit has no build for the simulators of Apple silicon Macs, so an app
    // that links it cannot run on them. iOS scans with its own decoder.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
