import {screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {getFeaturePosition} from '../../screens/components/map';
import {createTestApp, navigateTo, pressControl} from '../support/createTestApp';
import {fireMapEvent, getMap, launchMap, listFeatures} from './support';

const VIENNA_CAMERA = {center: {lat: 48.2, lng: 16.37}, zoom: 12};
const USER_CAMERA = {center: DEMO_TOWN_CENTER, zoom: 14.5};

const listCameraTargets = () => getMap().props.handle.moveCamera.mock.calls.flat();

const launchOnDevice = async device => {
    const app = createTestApp({device});
    await app.launch();
    return app;
};

describe('at launch', () => {
    it('moves to the first fix, and to no later one', async () => {
        const app = await launchOnDevice({gps: 'fix'});

        await app.setDevice({lat: 48.15});

        expect(listCameraTargets()).toEqual([USER_CAMERA]);
    });

    it('ignores a first fix that follows a drag', async () => {
        const app = await launchOnDevice({gps: 'searching'});
        await fireMapEvent('drag', VIENNA_CAMERA.center);

        await app.setDevice({gps: 'fix'});

        expect(listCameraTargets()).toEqual([]);
    });

    it('stays on the last viewport', async () => {
        const app = createTestApp();
        await launchMap(app, VIENNA_CAMERA);

        await app.restart();

        expect(getMap().props.initialCamera).toEqual(VIENNA_CAMERA);
        expect(listCameraTargets()).toEqual([]);
    });

    it('moves to the first fix if the last launch had none', async () => {
        const app = createTestApp({device: {gps: 'searching'}});
        await launchMap(app, {zoom: 2.5});
        await app.restart();

        await app.setDevice({gps: 'fix'});

        expect(listCameraTargets()).toEqual([USER_CAMERA]);
    });
});

it("moves the user's dot with each fix", async () => {
    const app = await launchOnDevice({gps: 'fix'});

    await app.setDevice(VIENNA_CAMERA.center);

    expect(listFeatures('user').map(getFeaturePosition)).toEqual([VIENNA_CAMERA.center]);
});

it('stops the GPS when another screen opens', async () => {
    const app = await launchOnDevice({gps: 'fix'});

    await navigateTo('Settings');

    expect(app.services.location.isWatching()).toBe(false);
});

describe('My location', () => {
    it('centres on the user without zooming out', async () => {
        await launchMap(createTestApp(), {...VIENNA_CAMERA, zoom: 17});

        await pressControl('My location');

        expect(listCameraTargets().at(-1)).toEqual({center: DEMO_TOWN_CENTER, zoom: 17});
    });

    it('asks for the permission first', async () => {
        await launchOnDevice({locationPermission: 'undetermined'});

        await pressControl('My location');

        expect(listCameraTargets()).toEqual([USER_CAMERA]);
    });

    it('is busy until there is a fix', async () => {
        await launchOnDevice({gps: 'searching'});

        await pressControl('My location');

        expect(screen.getByRole('button', {name: 'My location'})).toBeBusy();
    });

    it('says so when the GPS fails', async () => {
        await launchOnDevice({gps: 'failed'});

        await pressControl('My location');

        expect(screen.getByText('We cannot find your position')).toBeOnTheScreen();
    });

    it('leads to the system settings when location is denied', async () => {
        const app = await launchOnDevice({locationPermission: 'denied'});
        await pressControl('My location');

        await pressControl('Open settings');

        expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
    });
});
