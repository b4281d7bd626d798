const restrictImports = (...directories) => ({
    'no-restricted-imports': [
        'error',
        {patterns: ['dev', 'test', ...directories].map(directory => `../**/${directory}`)}
    ]
});

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    env: {es2022: true},
    ignorePatterns: ['android/', 'build/', 'ios/', 'server/', '*.d.ts'],
    overrides: [
        {
            files: ['App.js', 'routes/**', 'screens/**'],
            plugins: ['i18next'],
            rules: {
                ...restrictImports(),
                'i18next/no-literal-string': [
                    'error',
                    {
                        mode: 'jsx-only',
                        // Separators, and identifiers such as theme tokens and icon names, are not text.
                        words: {exclude: ['[\\s\\d·/+:,–-]+', '[a-z][\\w:.-]*']},
                        callees: {exclude: ['t', 'navigate', 'popTo']},
                        'jsx-attributes': {
                            include: ['aria-label', 'label', 'message', 'placeholder', 'title']
                        }
                    }
                ]
            }
        },
        {
            files: ['{api,hooks,queue,reducers,runtime,services,store,utils}/**'],
            rules: restrictImports('routes', 'screens')
        },
        {
            files: ['dev/**', 'test/e2e/**', 'test/screenshots/**'],
            env: {browser: true},
            rules: {'no-alert': 'off'}
        },
        {files: ['*.config.js', 'dev/**', 'scripts/**', 'test/**'], env: {node: true}},
        {files: ['test/**'], env: {jest: true}}
    ]
};
