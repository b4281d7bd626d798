import {nativeModules} from '../native/support/nativeModules';
import {createKeychain} from '../../services/keychain';

const service = 'org.greenpin.app.session';
const manager = nativeModules.RNKeychainManager;
const keychain = createKeychain();

it('reads null from an empty keychain', async () => {
    expect(await keychain.readSecret()).toBeNull();
});

it("reads the password of the app's entry", async () => {
    manager.getGenericPasswordForOptions.mockImplementation(
        async options => options.service === service && {password: 'secret'}
    );

    expect(await keychain.readSecret()).toBe('secret');
});

it('writes an entry that never leaves the device', async () => {
    await keychain.writeSecret('secret');

    expect(manager.setGenericPasswordForOptions).toHaveBeenCalledWith(
        expect.objectContaining({service, accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'}),
        'session',
        'secret'
    );
});

it('rejects when the library resolves a write with false', async () => {
    manager.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(keychain.writeSecret('secret')).rejects.toThrow('stored nothing');
});

it("clears the app's entry", async () => {
    await keychain.clearSecret();

    expect(manager.resetGenericPasswordForOptions).toHaveBeenCalledWith({service});
});
