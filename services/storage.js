import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Separate databases, so that a full or corrupt cache cannot affect the queue.
export const createStorage = () => ({
    queue: createAsyncStorage('queue'),
    settings: createAsyncStorage('settings'),
    cache: createAsyncStorage('cache')
});
