// Packages that publish only ES modules, Flow or JSX to React Native.
const UNTRANSPILED_PACKAGES = [
    '@bam.tech',
    '@dr.pogodin',
    '@react-native',
    '@react-navigation',
    '@reduxjs',
    '@rnmapbox',
    '@shopify',
    '@tanstack',
    'immer',
    'react-native',
    'react-redux',
    'uuid'
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testTimeout: 60_000,
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        './test/support/emulateHermes.js'
    ],
    setupFilesAfterEnv: ['./test/support/setUpTests.js'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`]
};
