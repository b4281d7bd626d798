/**
 * Jest's set-up loads polyfills.js for every test. This undoes that, and removes Node's crypto,
 * so that index.js must install both itself. Import it first.
 */

delete Intl.PluralRules;
delete global.crypto;
// Without this hook, the polyfill assumes a browser debugger and uses Math.random.
global.nativeCallSyncHook = jest.fn();

// Makes the next import run the polyfills again, instead of finding them in the module cache.
jest.mock('../../../polyfills', () => {
    const reactNative = require('react-native');
    jest.doMock('react-native', () => reactNative);
    jest.isolateModules(() => jest.requireActual('../../../polyfills'));
});
