import '../native/support/nativeModules';
import {DeviceEventEmitter} from 'react-native';
import {createConnectivity} from '../../services/connectivity';

beforeEach(() => jest.spyOn(global, 'fetch').mockResolvedValue({status: 204}));

it('checks the connection without a request to a third party', async () => {
    expect(await createConnectivity().checkOnline()).toBe(true);
    expect(fetch).not.toHaveBeenCalled();
});

it.each([
    [true, true],
    [null, true],
    [false, false]
])('translates isConnected %s to isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'unknown', isConnected});

    expect(listener).toHaveBeenLastCalledWith(expected);
});
