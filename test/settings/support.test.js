import {screen} from '@testing-library/react-native';
import {createTestApp, enterText, getRouteName, pressControl} from '../support/createTestApp';

const MESSAGE = 'The map is blank.';

const writeMessage = async options => {
    const app = createTestApp(options);
    await app.launch('Support');
    await enterText('Message', MESSAGE);
    return app;
};

const listSentMessages = app => app.server.listRequests('contact_support').map(({body}) => body);

it('sends a message without a reply address', async () => {
    const app = await writeMessage();

    await pressControl('Send message');

    expect(listSentMessages(app)).toEqual([{message: MESSAGE, email: null}]);
});

it("offers the account's address for the reply", async () => {
    const app = await writeMessage({isSignedIn: true});

    await pressControl('Send message');

    expect(listSentMessages(app)).toEqual([{message: MESSAGE, email: 'jana@example.org'}]);
});

it('confirms that the message was sent', async () => {
    await writeMessage();

    await pressControl('Send message');

    expect(screen.getByRole('heading', {name: 'Message sent'})).toBeOnTheScreen();
});

it('closes without a question after sending', async () => {
    await writeMessage();
    await pressControl('Send message');

    await pressControl('Done');

    expect(getRouteName()).toBe('Map');
});

it.each([
    ['Write a message first.', 'Message', ' \n'],
    ['A message has at most 5,000 characters.', 'Message', 'a'.repeat(5001)],
    ['Enter a full e-mail, like name@example.org.', 'E-mail (optional)', 'jana']
])('blocks the form with "%s"', async (expectedMessage, label, text) => {
    await writeMessage();
    await enterText(label, text);

    await pressControl('Send message');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the text of a failed message for Retry', async () => {
    const app = await writeMessage({device: {isAirplaneMode: true}});
    await pressControl('Send message');
    await app.setDevice({isAirplaneMode: false});

    await pressControl('Retry');

    expect(listSentMessages(app)).toMatchObject([{message: MESSAGE}]);
});

it('asks before discarding a typed message', async () => {
    await writeMessage();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
