/** Writes server/openapi.json and api/schema.d.ts. With --check, it fails if either is stale. */

const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');
const {findServerPython, SERVER_DIRECTORY} = require('./findServerPython');

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'api/schema.d.ts';

const isCheck = process.argv.includes('--check');
const openapi = execFileSync(findServerPython(), ['-m', 'dev.openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8'
});

if (!isCheck) {
    fs.writeFileSync(OPENAPI_PATH, openapi);
} else if (fs.readFileSync(OPENAPI_PATH, 'utf8') !== openapi) {
    console.error(`${OPENAPI_PATH} is stale: run "npm run generate:api"`);
    process.exit(1);
}

const generatorArguments = [
    OPENAPI_PATH,
    `--output=${TYPES_PATH}`,
    '--root-types',
    '--root-types-no-schema-prefix',
    ...(isCheck ? ['--check'] : [])
];
process.exit(spawnSync('openapi-typescript', generatorArguments, {stdio: 'inherit'}).status ?? 1);
