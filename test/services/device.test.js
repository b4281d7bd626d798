import '../native/support/nativeModules';
import {createDevice} from '../../services/device';

it('reads the version of the native build', () => {
    expect(createDevice().appVersion).toBe('1.0.0');
});

it('lists the language tags in order of preference', () => {
    expect(createDevice().getLanguageTags()).toEqual(['en-GB', 'sk-SK']);
});

it('reads the measurement system', () => {
    expect(createDevice().usesMetricSystem()).toBe(true);
});
