/** Runs the steps of a native build that need no SDK: autolinking and codegen. */

const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const OUTPUT_DIRECTORY = 'build/codegen';

const runReactNative = commandArguments =>
    execFileSync('react-native', commandArguments, {encoding: 'utf8'});

const {project, dependencies} = JSON.parse(runReactNative(['config']));
fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

for (const platform of ['android', 'ios']) {
    if (!project[platform]) {
        throw new Error(`"react-native config" found no ${platform} project`);
    }
    runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${OUTPUT_DIRECTORY}`]);
    const libraries = Object.values(dependencies).filter(({platforms}) => platforms[platform]);
    console.log(`${platform}: autolinked ${libraries.length} libraries; codegen passed`);
}
