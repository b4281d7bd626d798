const path = require('node:path');
const dotenv = require('dotenv');
const {parseBuildSettings} = require('../services/parseBuildSettings');

/** Reads the file that react-native-config compiles into the app: ENVFILE, or else .env. */
const readBuildSettings = ({isRelease}) => {
    const filePath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
    const {parsed} = dotenv.config({path: filePath, processEnv: {}, quiet: true});
    return parseBuildSettings(parsed, {isRelease});
};

module.exports = {readBuildSettings};
