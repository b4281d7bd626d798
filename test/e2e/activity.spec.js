import {API_URL} from './support/addresses';
import {expect, test} from './support/fixtures';
import {submitReport} from './support/reportFlow';

const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

const getList = page => page.getByTestId('activity-list');

const reportAndOpenActivity = async ({app, t}) => {
    await app.pressControl('Activity', 'tab');
    await app.pressControl('Report a dump');
    await submitReport({app, t});
    await app.pressControl('Activity', 'tab');
};

const readAttemptCount = page =>
    page.evaluate(async () => {
        const storage = window.preview.services.storage.queue;
        const [key] = await storage.getAllKeys();
        return JSON.parse(await storage.getItem(key)).action.attempts;
    });

test('acceptance check 9: a report fails after 5 server errors, and Retry sends it', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    await page.clock.install();
    await page.route(`${API_URL}/actions`, route =>
        route.fulfill({status: 500, json: {code: 'internal_error', message: 'simulated error'}})
    );
    await app.launch({device: emptySite});
    await reportAndOpenActivity({app, t});

    for (const [index, delayMs] of BACKOFF_DELAYS_MS.entries()) {
        await expect.poll(() => readAttemptCount(page)).toBeGreaterThan(index);
        await page.clock.fastForward(delayMs);
    }
    await expect(getList(page).getByText('Failed', {exact: true})).toBeVisible();
    expect(await readAttemptCount(page)).toBe(5);

    await page.unrouteAll();
    await app.pressControl('Retry');

    await expect(getList(page).getByText('Sent', {exact: true})).toBeVisible();
    expect(await api.listDumpsAt(emptySite)).toHaveLength(1);
});

test('a signed-out reporter deletes their own report', async ({app, api, emptySite, t}) => {
    await app.launch({device: emptySite});
    await reportAndOpenActivity({app, t});
    await app.getByText('Not cleaned yet').click();

    await app.pressControl('More options');
    await app.getByText('Delete my entry').click();
    await app.pressControl('Delete');

    await expect(app.getByText('Nothing yet – report your first dump')).toBeVisible();
    expect(await api.listDumpsAt(emptySite)).toEqual([]);
});
