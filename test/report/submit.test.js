import {screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {
    createTestApp,
    doubleTapControl,
    enterText,
    getRouteName,
    navigateTo,
    pressControl
} from '../support/createTestApp';
import {holdRequests} from '../support/serverControls';
import {fillReport, launchReportForm, listSentActions, submitReport, takePhoto} from './support';

describe('Submit', () => {
    it('sends what the user entered', async () => {
        const app = await launchReportForm();
        await fillReport();
        await pressControl('Car load', 'radio');
        await pressControl('Hazardous', 'checkbox');
        await enterText('Note', ' Behind the bridge\n');

        await pressControl('Submit');

        expect(listSentActions(app)).toMatchObject([
            {
                kind: 'create',
                ...DEMO_TOWN_CENTER,
                accuracyM: 8,
                size: 'car',
                types: ['plastic', 'hazardous'],
                note: 'Behind the bridge'
            }
        ]);
    });

    it('returns to Map with "Saved" while the server has not answered', async () => {
        const app = createTestApp();
        holdRequests(app.server, 'check_duplicates');
        holdRequests(app.server, 'upload_photo');
        await app.launch('Report');

        await submitReport();

        expect(getRouteName()).toBe('Map');
        expect(screen.getByText('Saved')).toBeOnTheScreen();
    });

    it('says when an offline report will be sent', async () => {
        await launchReportForm({device: {isAirplaneMode: true}});

        await submitReport();

        expect(screen.getByText(/when Greenpin is open and you are online/)).toBeOnTheScreen();
    });

    it('queues one report after a double tap', async () => {
        const app = await launchReportForm();
        await fillReport();

        await doubleTapControl('Submit');

        expect(listSentActions(app)).toHaveLength(1);
    });

    it('says so when storage is full', async () => {
        await launchReportForm({device: {isStorageFull: true}});

        await submitReport();

        expect(screen.getByRole('alert', {name: /Not saved/})).toBeOnTheScreen();
    });

    it('saves the same input once storage has space again', async () => {
        const app = await launchReportForm({device: {isStorageFull: true}});
        await submitReport();
        await app.setDevice({isStorageFull: false});

        await pressControl('Submit');

        expect(listSentActions(app)).toMatchObject([{size: 'bag', types: ['plastic']}]);
    });

    it('tells the user that three offline reports on one spot became one dump', async () => {
        const app = createTestApp({device: {isAirplaneMode: true}});
        await app.launch();
        for (let index = 0; index < 3; index++) {
            await navigateTo('Report');
            await submitReport();
        }

        await app.setDevice({isAirplaneMode: false});

        expect(app.server.dumps).toMatchObject([
            {events: [{kind: 'created'}, {kind: 'update'}, {kind: 'update'}]}
        ]);
        expect(screen.getByText(/we added your photos to that dump/)).toBeOnTheScreen();
    });
});

describe('leaving the form', () => {
    it('closes an untouched form without a question', async () => {
        await launchReportForm();

        await pressControl('Close');

        expect(getRouteName()).toBe('Map');
    });

    it('keeps the input after "Keep editing"', async () => {
        await launchReportForm();
        await enterText('Note', 'Tyres');
        await pressControl('Close');

        await pressControl('Keep editing');

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tyres');
    });

    it('closes after "Discard"', async () => {
        await launchReportForm();
        await takePhoto();
        await pressControl('Close');

        await pressControl('Discard');

        expect(getRouteName()).toBe('Map');
    });

    it('links to "Privacy and rules"', async () => {
        await launchReportForm();

        await pressControl('Privacy and rules', 'link');

        expect(getRouteName()).toBe('Privacy');
    });
});
