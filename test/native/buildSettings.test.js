import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {readText} from './support/projectFiles';

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'greenpin-'));
const dotenvPath = path.join(temporaryDirectory, '.env');

const runNode = (...nodeArguments) =>
    spawnSync(process.execPath, nodeArguments, {env: {ENVFILE: dotenvPath}, encoding: 'utf8'});

const listUnlinkedLibraries = () =>
    Object.keys(
        JSON.parse(runNode('--print', 'JSON.stringify(require("./react-native.config"))').stdout)
            .dependencies
    );

afterEach(() => fs.rmSync(dotenvPath, {force: true}));
afterAll(() => fs.rmdirSync(temporaryDirectory));

it('stops a release build without .env', () => {
    expect(runNode('scripts/checkReleaseSettings.js')).toMatchObject({
        status: 1,
        stderr: 'error: API_URL must be an https:// URL in a release build, received ""\n'
    });
});

it('allows a release build with an HTTPS address', () => {
    fs.writeFileSync(dotenvPath, 'API_URL=https://api.greenpin.test');

    expect(runNode('scripts/checkReleaseSettings.js').status).toBe(0);
});

it('unlinks the Facebook SDK with the example settings', () => {
    fs.writeFileSync(dotenvPath, readText('.env.example'));

    expect(listUnlinkedLibraries()).toEqual(['react-native-fbsdk-next']);
});

it('links the Facebook SDK once both ids are set', () => {
    fs.writeFileSync(dotenvPath, 'FACEBOOK_APP_ID=1\nFACEBOOK_CLIENT_TOKEN=a');

    expect(listUnlinkedLibraries()).toEqual([]);
});
