const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/findChromium');
const {API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL} = require('./test/e2e/support/addresses');

const SMALL_PHONE = {width: 320, height: 568};

const defineServer = (command, url) => ({
    command,
    url,
    env: {API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT)},
    timeout: 600_000,
    // The API drops its temporary database on SIGTERM.
    gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000}
});

const defineScreenshots = (variant, use, grep) => ({
    name: `screenshots-${variant}`,
    testDir: 'test/screenshots',
    use: {deviceScaleFactor: 2, ...use},
    grep
});

module.exports = defineConfig({
    testMatch: '*.spec.js',
    outputDir: 'build/playwright',
    fullyParallel: true,
    reporter: 'list',
    timeout: 180_000,
    expect: {timeout: 30_000},
    use: {
        baseURL: PREVIEW_URL,
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        timezoneId: 'Europe/Bratislava',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        contextOptions: {reducedMotion: 'reduce'},
        launchOptions: {
            executablePath: findChromium(),
            // MapLibre needs WebGL, which these flags provide without a GPU.
            args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader']
        }
    },
    projects: [
        {name: 'e2e', testDir: 'test/e2e'},
        defineScreenshots('light', {colorScheme: 'light'}),
        defineScreenshots('dark', {colorScheme: 'dark'}),
        defineScreenshots('de', {locale: 'de-AT', viewport: SMALL_PHONE}, /@main/),
        defineScreenshots('uk', {locale: 'uk-UA', viewport: SMALL_PHONE}, /@main/)
    ],
    webServer: [
        defineServer('node scripts/runPython.js -m dev.e2e', `${API_URL}/health`),
        defineServer(
            'node dev/preview/server.js',
            `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`
        )
    ]
});
