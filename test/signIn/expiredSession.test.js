import {screen} from '@testing-library/react-native';
import {submitCredentials} from '../support/accountFlow';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {storeOwnReport} from '../support/storeQueuedAction';

const expireTokenWithTwoActionsQueued = async () => {
    const app = createTestApp({isSignedIn: true, device: {isAirplaneMode: true}});
    await storeOwnReport(app);
    await storeOwnReport(app);
    await app.launch();
    app.server.usersByToken.clear();
    await app.setDevice({isAirplaneMode: false});
    return app;
};

it('says that the session has expired', async () => {
    await expireTokenWithTwoActionsQueued();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your session has expired/);
});

it('fills in the address of the expired account', async () => {
    await expireTokenWithTwoActionsQueued();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('jana@example.org');
});

it('lets the user browse on without signing in', async () => {
    await expireTokenWithTwoActionsQueued();

    await pressControl('Close');

    expect(getRouteName()).toBe('Map');
});

it('sends both queued actions after their account signs in', async () => {
    const app = await expireTokenWithTwoActionsQueued();

    await submitCredentials();

    expect(app.server.receipts.map(receipt => receipt.user)).toEqual([app.user, app.user]);
});

it('sends neither queued action as another account', async () => {
    const app = await expireTokenWithTwoActionsQueued();
    const {email} = app.server.addUser({email: 'peter@example.org'});

    await submitCredentials({email});

    expect(app.server.receipts).toEqual([]);
});
