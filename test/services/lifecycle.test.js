import {AppState} from 'react-native';
import {createLifecycle} from '../../services/lifecycle';

it.each([
    ['active', true],
    ['inactive', true],
    ['background', false]
])('translates the app state %s to isForeground %s', (state, expected) => {
    const listener = jest.fn();
    createLifecycle().subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(listener).toHaveBeenCalledWith(expected);
});

it('counts the unknown state at launch as the foreground', () => {
    AppState.currentState = 'unknown';

    expect(createLifecycle().isForeground()).toBe(true);
});

it('removes its listener on unsubscribe', () => {
    const subscription = {remove: jest.fn()};
    AppState.addEventListener.mockReturnValueOnce(subscription);
    const unsubscribe = createLifecycle().subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
});
