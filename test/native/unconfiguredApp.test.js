import {launchPhoneApp} from './support/launchPhoneApp';
import {screen} from '@testing-library/react-native';
import {getRouteName, navigateTo} from '../support/createTestApp';

it('starts without a Mapbox token', async () => {
    await launchPhoneApp({});

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
});

it('opens Sign-in without the Facebook SDK', async () => {
    await launchPhoneApp({});

    await navigateTo('SignIn');

    expect(getRouteName()).toBe('SignIn');
    expect(screen.queryByRole('button', {name: 'Continue with Facebook'})).not.toBeOnTheScreen();
});
