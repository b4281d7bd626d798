import {launchPhoneApp} from './support/launchPhoneApp';
import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {fillReport, listSentActions} from '../report/support';
import {advanceTime, pressControl} from '../support/createTestApp';
import {nativeModules} from './support/nativeModules';

const VARIABLES = {API_URL: 'https://api.greenpin.test/', MAPBOX_ACCESS_TOKEN: 'pk.test'};

const emitPosition = () =>
    act(async () =>
        DeviceEventEmitter.emit('geolocationDidChange', {
            coords: {latitude: 48.1, longitude: 17.2, accuracy: 8},
            timestamp: Date.now()
        })
    );

const sendReport = async () => {
    await pressControl('Report');
    await fillReport();
    await emitPosition();
    await pressControl('Submit');
    await advanceTime(1_000);
};

it('installs the plural rules that Hermes lacks', async () => {
    await launchPhoneApp(VARIABLES);

    expect(new Intl.PluralRules('sk').select(3)).toBe('few');
});

it('passes the token to Mapbox', async () => {
    await launchPhoneApp(VARIABLES);

    expect(nativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
});

it("sends a report with the phone's position and place name", async () => {
    nativeModules.ReverseGeocoder.findAddress.mockResolvedValue({street: 'Lesná'});
    const app = await launchPhoneApp(VARIABLES);

    await sendReport();

    expect(listSentActions(app)).toMatchObject([
        {kind: 'create', lat: 48.1, lng: 17.2, accuracyM: 8, placeName: 'Lesná'}
    ]);
});

it('uploads the photo from app storage', async () => {
    const {requests} = await launchPhoneApp(VARIABLES);

    await sendReport();

    const upload = requests.find(({url}) => url === 'https://api.greenpin.test/photos');
    expect(upload.data.formData[0].uri).toMatch(/^file:.*\/Documents\/photos\/[\w-]+\.0\.jpg$/);
});

it('leaves no photo file after the report is sent', async () => {
    await launchPhoneApp(VARIABLES);

    await sendReport();

    expect([...nativeModules.ReactNativeFs.contents.keys()]).toEqual([]);
});
