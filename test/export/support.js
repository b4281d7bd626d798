import {launchFromMap} from '../dumpList/support';
import {createTestApp} from '../support/createTestApp';

/** Returns an app with 3 dumps in the map area: 1 cleaned, and 1 hazardous in Austria. */
export const createExportApp = options => {
    const app = createTestApp(options);
    app.server.addDump({types: ['household', 'glass']});
    app.server.addDump({types: ['household', 'glass'], status: 'cleaned'});
    app.server.addDump({types: ['household', 'hazardous'], countryCode: 'AT'});
    return app;
};

export const launchExport = async options => {
    const app = createExportApp(options);
    await launchFromMap(app, 'Export');
    return app;
};
