import {nativeModules} from '../native/support/nativeModules';
import {createReverseGeocoder} from '../../services/reverseGeocoder';

const geocoder = nativeModules.ReverseGeocoder;

const findPlaceName = () => createReverseGeocoder().findPlaceName({lat: 48.1, lng: 17.2});

it('passes the latitude before the longitude', async () => {
    await findPlaceName();

    expect(geocoder.findAddress).toHaveBeenCalledWith(48.1, 17.2);
});

it.each([
    [{street: 'Lesná', district: 'Rača', locality: 'Bratislava'}, 'Lesná'],
    [{street: 'Unnamed Road', district: 'Rača', locality: 'Bratislava'}, 'Rača'],
    [{street: null, district: null, locality: 'Bratislava'}, 'Bratislava'],
    [{street: null, district: null, locality: null}, null],
    [null, null]
])('takes the most specific name of %j', async (address, expected) => {
    geocoder.findAddress.mockResolvedValue(address);

    expect(await findPlaceName()).toBe(expected);
});
