import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {
    createTestApp,
    enterText,
    getRouteName,
    navigateTo,
    pressControl,
    settleUpdates
} from '../support/createTestApp';
import {
    fillReport,
    launchReportForm,
    listSentActions,
    submitReport,
    takePhoto
} from './reportSteps';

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
        app.server.handlers.check_duplicates = () => new Promise(() => {});
        app.server.handlers.upload_photo = () => new Promise(() => {});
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
        const button = screen.getByRole('button', {name: 'Submit'});

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });
        await settleUpdates();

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

describe('validation', () => {
    it('shows no error before the first Submit', async () => {
        await launchReportForm();

        await pressControl('Bag', 'radio');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    it.each([
        'Add at least one photo',
        'Place the pin where the dump is',
        'Choose a size',
        'Choose at least one waste type'
    ])('blocks an empty form with "%s"', async message => {
        await launchReportForm({device: {gps: 'searching'}});

        await pressControl('Submit');

        expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
    });

    it('clears an error when its field is corrected', async () => {
        await launchReportForm();
        await pressControl('Submit');

        await takePhoto();

        expect(screen.queryByText('Add at least one photo')).toBeNull();
    });

    it('scrolls to the topmost invalid field', async () => {
        await launchReportForm();
        await takePhoto();
        fireEvent(screen.getByText('How big is it?'), 'layout', {
            nativeEvent: {layout: {y: 416, height: 200}}
        });
        fireEvent(screen.getByText('What is in it?'), 'layout', {
            nativeEvent: {layout: {y: 640, height: 300}}
        });

        await pressControl('Submit');

        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 400, animated: true});
    });

    it('accepts a note of 500 emoji', async () => {
        const app = await launchReportForm();
        const note = '\u{1F5D1}'.repeat(500);
        await enterText('Note', note);

        await submitReport();

        expect(app.server.dumps).toMatchObject([{note}]);
    });

    it('rejects a note of 501 characters', async () => {
        await launchReportForm();
        await enterText('Note', 'a'.repeat(501));

        await submitReport();

        expect(screen.getByRole('alert', {name: /Shorten the note/})).toBeOnTheScreen();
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

describe('at a 200% font scale', () => {
    it('turns the option tiles into rows', async () => {
        await launchReportForm({fontScale: 2});

        expect(screen.getByRole('radio', {name: 'Bag'})).toHaveStyle({
            flexBasis: '100%',
            flexDirection: 'row'
        });
    });

    it('scrolls Submit with the content', async () => {
        await launchReportForm({fontScale: 2});

        const scrollView = within(screen.getByTestId('scroll-layout'));
        expect(scrollView.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
    });
});
