import {format} from 'node:util';
import {notifyManager} from '@tanstack/react-query';
import {act, cleanupAsync} from '@testing-library/react-native';
import {setUpTests as setUpReanimated} from 'react-native-reanimated';

setUpReanimated();
// React Query notifies its observers from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction(notify => act(notify));

let consoleMessages;

beforeEach(() => {
    consoleMessages = [];
    for (const method of ['error', 'warn']) {
        jest.spyOn(console, method).mockImplementation((...args) =>
            consoleMessages.push(format(...args))
        );
    }
});

// A test that expects a warning replaces the spy's implementation.
afterEach(async () => {
    await cleanupAsync();
    jest.useRealTimers();
    if (consoleMessages.length > 0) {
        throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
    }
});
