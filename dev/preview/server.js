/** Serves the browser preview on loopback, and prints its address once the API answers. */

const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const connect = require('connect');
const Metro = require('metro');
const serveStatic = require('serve-static');
const waitOn = require('wait-on');
const metroConfig = require('./metro.config');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
const STATIC_DIRECTORIES = [
    ['/', 'dev/preview/public'],
    ['/fonts', 'assets/fonts'],
    ['/fonts', 'node_modules/@react-native-vector-icons/ionicons/fonts'],
    ['/fonts', 'node_modules/@react-native-vector-icons/material-design-icons/fonts'],
    ['/maplibre', 'node_modules/maplibre-gl/dist'],
    ['/pictures', 'dev/pictures']
];

const serveConfig = (request, response) =>
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify({apiUrl: API_URL}));

// React Navigation writes the route into the address, so a reload can request any path.
const servePage = (request, response, next) => {
    if (!request.headers.accept?.includes('text/html')) {
        return next();
    }
    const page = fs.readFileSync(path.join(__dirname, 'public', 'index.html'));
    return response.setHeader('Content-Type', 'text/html').end(page);
};

const startPreview = async () => {
    const metro = await Metro.createConnectMiddleware(metroConfig, {watch: true});
    const app = connect().use('/config.json', serveConfig);
    for (const [route, directory] of STATIC_DIRECTORIES) {
        app.use(route, serveStatic(path.join(metroConfig.projectRoot, directory)));
    }
    app.use(servePage).use(metro.middleware);
    await once(app.listen(PREVIEW_PORT, '127.0.0.1'), 'listening');

    console.log('Building the preview...');
    await Promise.all([
        fetch(`${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`).then(bundle =>
            bundle.blob()
        ),
        waitOn({resources: [`${API_URL.replace('http', 'http-get')}/health`], proxy: false})
    ]);
    console.log(`Greenpin preview: ${PREVIEW_URL}`);
};

startPreview().catch(error => {
    console.error(`Cannot start the preview: ${error.message}`);
    process.exit(1);
});
