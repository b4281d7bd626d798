import {buildStoredSettings} from '../../support/buildStoredSettings';

// Runs in the page before every load, and must not overwrite what the app has stored since.
const seedLocalStorage = entries => {
    if (window.location.protocol === 'http:' && localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }
};

/** Drives the preview in page. */
export const createPreview = page => ({
    page,

    /**
     * @param {object} [options]
     * @param {object} [options.device] Fields of the simulator's state.
     * @param {object} [options.settings] Fields of the settings slice.
     * @param {{token: string, user: object}} [options.session]
     * @param {string} [options.path] A deep link, such as /dumps/<id>.
     */
    launch: async ({device = {}, settings, session = null, path = '/'} = {}) => {
        const storedSettings = Object.entries(buildStoredSettings(settings));
        await page.addInitScript(seedLocalStorage, [
            ['simulator', JSON.stringify(device)],
            ['keychain', JSON.stringify(session)],
            ...storedSettings.map(([key, value]) => [`settings/${key}`, value])
        ]);
        await page.goto(path);
        await page.waitForFunction(() => window.preview);
    },

    setDevice: fields => page.evaluate(state => window.preview.simulator.setState(state), fields),

    pressControl: (name, role = 'button') =>
        page.getByRole(role, {name, exact: true}).last().click(),

    /** Ignores the screens that are mounted beneath the current one. */
    getByText: text => page.getByText(text, {exact: true}).filter({visible: true})
});
