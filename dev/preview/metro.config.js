const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// react-native-web is the renderer. No other module is replaced: dev/index.js passes the fakes.
const resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform
    );

module.exports = mergeConfig(phoneConfig, {
    watchFolders: [phoneConfig.projectRoot],
    resolver: {
        platforms: ['web'],
        resolveRequest,
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser']
    },
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
    reporter: {
        update: event => {
            if (event.type === 'bundling_error') {
                console.error(event.error.message);
            }
        }
    }
});
