module.exports = {
  dependencies: {
    // Its iOS module needs the extension to open the app, which iOS 18 prevents, and it keeps only
    // the last share. ios/ShareExtension writes to a queue instead.
    'react-native-share-menu': { platforms: { ios: null } },
  },
};
