import {defineState, expect, waitForText} from './defineState';

// Runs in the page. The preview assigns window.preview just before it renders the app.
const blockQueueStorage = outcome => {
    let preview;
    Object.defineProperty(window, 'preview', {
        get: () => preview,
        set: value => {
            preview = value;
            preview.services.storage.queue.getAllKeys = () =>
                outcome === 'failure' ? Promise.reject(new Error('I/O')) : new Promise(() => {});
        }
    });
};

defineState('app-launch', async ({page, app}) => {
    await page.addInitScript(blockQueueStorage, 'pending');
    await app.launch();
    await expect(page.getByRole('heading', {name: 'Greenpin'})).toBeVisible();
});

defineState(
    'app-crash',
    async ({page, app, t}) => {
        await page.addInitScript(blockQueueStorage, 'failure');
        // React logs the error that the boundary catches.
        await page.addInitScript(() => {
            console.error = () => {};
        });
        await app.launch();
        await waitForText({app, t}, 'crash.title');
    },
    {isMain: true}
);
