const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    unstable_conditionsByPlatform: { web: ['browser'] },
    resolveRequest(context, moduleName, platform) {
      const resolvedName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
      // Metro emits a classic script, in which the `import.meta` of zustand's ES module is a syntax error.
      const browserContext = { ...context, preferNativePlatform: false, isESMImport: false };
      return context.resolveRequest(browserContext, resolvedName, platform);
    },
  },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
