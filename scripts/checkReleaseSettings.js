/** Gradle and Xcode run this before a release build, which would otherwise fail at launch. */

const {readBuildSettings} = require('./readBuildSettings');

try {
    readBuildSettings({isRelease: true});
} catch (error) {
    // Xcode lists lines that begin with "error:" among the build's errors.
    console.error(`error: ${error.message}`);
    process.exit(1);
}
