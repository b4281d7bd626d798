import '../native/support/nativeModules';
import {createStorage} from '../../services/storage';

it('keeps the queue, the settings and the cache in separate databases', async () => {
    const {queue, settings, cache} = createStorage();
    await queue.setItem('key', 'action');
    await settings.setItem('key', 'language');

    await cache.removeItem('key');

    expect(await queue.getItem('key')).toBe('action');
    expect(await settings.getItem('key')).toBe('language');
});

it('opens the same database at the next launch', async () => {
    await createStorage().queue.setItem('key', 'action');

    expect(await createStorage().queue.getAllKeys()).toEqual(['key']);
});
