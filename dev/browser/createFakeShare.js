/** Text appears in a browser dialog, and a file is downloaded. */
export const createFakeShare = () => ({
    shareText: async message => window.alert(message),
    shareFile: async ({uri, fileName}) =>
        Object.assign(document.createElement('a'), {href: uri, download: fileName}).click()
});
