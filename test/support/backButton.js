import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {settleUpdates} from './createTestApp';

/** Emulates Android's back button, and returns a function that presses it. Call it before launch. */
export const emulateBackButton = () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
        handlers.add(handler);
        return {remove: () => handlers.delete(handler)};
    });

    return async () => {
        // Android calls the newest handler first, and stops at one that returns true.
        await act(async () => [...handlers].reverse().some(handler => handler()));
        await settleUpdates();
    };
};
