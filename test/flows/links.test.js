import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
    createTestApp,
    enterText,
    getRouteName,
    pressControl,
    settleUpdates
} from '../support/createTestApp';

const buildLink = dump => `greenpin://dumps/${dump.id}`;

const openLink = async url => {
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => handleUrl({url}));
    await settleUpdates();
};

const launchFromLink = async appOptions => {
    const app = createTestApp(appOptions);
    Linking.getInitialURL.mockResolvedValueOnce(buildLink(app.server.addDump()));
    await app.launch();
    return app;
};

it('opens the dump of the link that launched the app', async () => {
    await launchFromLink();

    expect(screen.getByRole('heading', {name: 'Willow Lane'})).toBeOnTheScreen();
});

it('leads back to onboarding on a first launch', async () => {
    await launchFromLink({settings: {hasCompletedOnboarding: false}});

    await pressControl('Back');

    expect(getRouteName()).toBe('Onboarding');
});

it('opens a second link over the first dump', async () => {
    const app = await launchFromLink();

    await openLink(buildLink(app.server.addDump({placeName: 'Mill Road'})));

    expect(screen.getByRole('heading', {name: 'Mill Road'})).toBeOnTheScreen();
});

describe('a link to the dump whose form is open', () => {
    const interruptForm = async () => {
        const app = await launchFromLink({isSignedIn: true});
        await pressControl('Mark cleaned');
        await enterText('Note', 'Two trailers');
        await openLink(buildLink(app.server.dumps[0]));
        await pressControl('Back');
    };

    it('keeps the typed note', async () => {
        await interruptForm();

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two trailers');
    });

    it('keeps the dump beneath the form', async () => {
        await interruptForm();

        await pressControl('Submit');

        expect(getRouteName()).toBe('DumpDetail');
    });
});
