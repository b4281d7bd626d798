import {test as base, expect} from '@playwright/test';
import {createI18n} from '../../../i18n';
import {matchLanguage} from '../../../utils/languages';
import {API_URL} from './addresses';
import {createPreview} from './createPreview';
import {createTestApi} from './createTestApi';

// Messages from the browser and from libraries, which the app's code cannot prevent.
const IGNORED_MESSAGES = [
    /^Failed to load resource/,
    /^WebSocket connection to/,
    /^BackHandler is not supported on web/,
    /GL Driver Message/,
    /Reduced motion setting is enabled/,
    /props\.pointerEvents is deprecated/,
    /"shadow\*" style props are deprecated/
];

let siteCount = 0;

export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    api: ({}, provide) => provide(createTestApi(API_URL)),

    /** Fails the test if the page logs a warning or an error. */
    app: async ({page}, provide) => {
        const messages = [];
        page.on('pageerror', error => messages.push(error.stack));
        page.on('console', message => {
            if (['warning', 'error'].includes(message.type())) {
                messages.push(message.text());
            }
        });
        await provide(createPreview(page));
        expect(
            messages.filter(text => !IGNORED_MESSAGES.some(pattern => pattern.test(text)))
        ).toEqual([]);
    },

    /** A position with no dump within 10 km, which no other test uses. */
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    emptySite: ({}, provide, {workerIndex}) =>
        provide({lat: 20 + workerIndex / 4, lng: 10 + siteCount++ / 4}),

    /** Translates into the browser's language. */
    t: ({locale}, provide) => provide(createI18n(matchLanguage([locale])).t)
});

export {expect};
