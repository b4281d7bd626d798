import {fireEventAsync, screen} from '@testing-library/react-native';
import {Dimensions, ScrollView} from 'react-native';
import {emulateBackButton} from '../support/backButton';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';

const launchFirstTime = async () => {
    const app = createTestApp({settings: {hasCompletedOnboarding: false}});
    jest.spyOn(app.services.permissions, 'requestPermission');
    await app.launch();
    return app;
};

const getPageOffset = pageIndex => pageIndex * Dimensions.get('window').width;

const swipeToPage = pageIndex =>
    fireEventAsync.scroll(screen.getByTestId('onboarding-pager'), {
        nativeEvent: {contentOffset: {x: getPageOffset(pageIndex)}}
    });

it.each([
    [0, 'See a dump? Snap it.'],
    [1, 'Turn red pins green'],
    [2, 'Every bit counts']
])('shows only the page at index %i after a swipe to it', async (pageIndex, expectedTitle) => {
    await launchFirstTime();

    await swipeToPage(pageIndex);

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

it('scrolls to the following page with Next', async () => {
    await launchFirstTime();

    await pressControl('Next');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
        x: getPageOffset(1),
        animated: true
    });
});

it('shows the battery note after the last page', async () => {
    await launchFirstTime();
    await swipeToPage(2);

    await pressControl('Next');

    expect(screen.getByText(/GPS can reduce battery life/)).toBeOnTheScreen();
});

it('requests no permission before the user has read why', async () => {
    const app = await launchFirstTime();

    await pressControl('Skip');

    expect(app.services.permissions.requestPermission).not.toHaveBeenCalled();
});

it('requests the location permission on Continue', async () => {
    const app = await launchFirstTime();
    await pressControl('Skip');

    await pressControl('Continue');

    expect(app.services.permissions.requestPermission.mock.calls).toEqual([['location']]);
});

it.each([
    ['is granted', async () => 'granted'],
    ['is denied', async () => 'denied'],
    ['fails', () => Promise.reject(new Error('no current activity'))]
])('opens the map when the permission request %s', async (_, requestPermission) => {
    const app = await launchFirstTime();
    app.services.permissions.requestPermission.mockImplementation(requestPermission);
    await pressControl('Skip');

    await pressControl('Continue');

    expect(getRouteName()).toBe('Map');
});

it('is not shown again after a restart', async () => {
    const app = await launchFirstTime();
    await pressControl('Skip');
    await pressControl('Continue');

    await app.restart();

    expect(getRouteName()).toBe('Map');
});

it("returns from the location page to the introduction on Android's back button", async () => {
    const pressBackButton = emulateBackButton();
    await launchFirstTime();
    await pressControl('Skip');

    await pressBackButton();

    expect(screen.getByRole('heading')).toHaveTextContent('See a dump? Snap it.');
});
