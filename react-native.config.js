const {readBuildSettings} = require('./scripts/readBuildSettings');

const {isFacebookConfigured} = readBuildSettings({isRelease: false});

module.exports = {
    // Without an app id and a client token, the Facebook SDK crashes Android at launch.
    dependencies: isFacebookConfigured
        ? {}
        : {'react-native-fbsdk-next': {platforms: {android: null, ios: null}}}
};
