module.exports = {
  dependencies: {
    // Only the dev entry uses Notifee, so release builds leave out its code and its permissions.
    // Android's autolinking has one package list for all variants: see DebugApplication.kt.
    '@notifee/react-native': { platforms: { ios: { configurations: ['Debug'] }, android: null } },
  },
};
