import {NativeModules} from 'react-native';

// Android's geocoder returns this text, untranslated, as the street of a track without a name.
const UNNAMED_STREET = 'Unnamed Road';

/** The native modules are ReverseGeocoderModule.kt and ReverseGeocoder.m. */
export const createReverseGeocoder = () => ({
    findPlaceName: async ({lat, lng}) => {
        const address = await NativeModules.ReverseGeocoder.findAddress(lat, lng);
        const names = [address?.street, address?.district, address?.locality];
        return names.find(name => name && name !== UNNAMED_STREET) ?? null;
    }
});
