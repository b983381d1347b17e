module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // On Android this library needs a Google Maps key. See docs/phone-builds.md.
    'react-native-maps': { platforms: { android: null } },
  },
};
