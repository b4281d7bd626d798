/** Builds both release bundles into build/bundles/, and checks their sources and sizes. */

const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_MB = 7;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_BY_HOST = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe'
};

const getSizeMb = filePath => fs.statSync(filePath).size / 1_000_000;

const buildBundle = platform => {
    const outputDirectory = path.join('build', 'bundles', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    fs.rmSync(outputDirectory, {recursive: true, force: true});
    fs.mkdirSync(outputDirectory, {recursive: true});
    execFileSync('react-native', [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        // As in the native builds: hermesc optimises unminified source.
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`
    ]);
    return {bundlePath, sourceMapPath};
};

const compileBytecode = bundlePath => {
    const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`);
    const bytecodePath = `${bundlePath}.hbc`;
    execFileSync(hermesc, [
        '-emit-binary',
        '-O',
        '-w',
        '-output-source-map',
        `-out=${bytecodePath}`,
        bundlePath
    ]);
    return bytecodePath;
};

const findForbiddenSources = sourceMapPath =>
    JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'))
        .sources.map(source => path.relative('.', source))
        .filter(source => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]));

const reportFailure = message => {
    console.error(message);
    process.exitCode = 1;
};

for (const platform of ['android', 'ios']) {
    const {bundlePath, sourceMapPath} = buildBundle(platform);
    const bytecodeMb = getSizeMb(compileBytecode(bundlePath));
    console.log(
        `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode from ${getSizeMb(bundlePath).toFixed(2)} MB of JavaScript`
    );

    for (const source of findForbiddenSources(sourceMapPath)) {
        reportFailure(`${platform}: a release bundle must not contain ${source}`);
    }
    if (bytecodeMb > MAX_BYTECODE_MB) {
        reportFailure(`${platform}: the bytecode exceeds the limit of ${MAX_BYTECODE_MB} MB`);
    }
}
