const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The server's virtual environment and photos hold thousands of files that need no watching.
    resolver: {blockList: /[/\\]server[/\\]\.(venv|photos|mypy_cache)([/\\]|$)/}
});
