const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    unstable_conditionNames: [],
    resolverMainFields: ['browser', 'module', 'main'],
    // Selects the browser renderer. No other module is mapped.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
