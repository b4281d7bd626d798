import {expect, test} from './support/fixtures';

const SCREEN_WIDTH = 390;
const CENTER_Y = 422;
const MOVE_STEP_COUNT = 10;

test.use({hasTouch: true});

/** Moves one finger for each [startX, endX] of paths, along the middle of the screen. */
const dragFingers = async (page, paths) => {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
        const touchPoints = paths.map(([startX, endX], id) => ({
            id,
            x: startX + ((endX - startX) * step) / MOVE_STEP_COUNT,
            y: CENTER_Y
        }));
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await session.send('Input.dispatchTouchEvent', {type, touchPoints});
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
};

const measurePhoto = (page, index) => page.getByTestId(`photo-page-${index}`).boundingBox();

test.beforeEach(async ({app, api}) => {
    const {id} = await api.findDemoDump('Willow Lane');
    await app.launch({path: `/dumps/${id}`});
    await app.pressControl('Open photo 1 of 3');
    await app.getByText('Photo 1 of 3').waitFor();
});

test('a pinch enlarges the photo', async ({page}) => {
    await dragFingers(page, [
        [165, 45],
        [225, 345]
    ]);

    await expect
        .poll(async () => (await measurePhoto(page, 0)).width)
        .toBeGreaterThan(2 * SCREEN_WIDTH);
});

test('a double tap enlarges the photo', async ({page}) => {
    await page.mouse.dblclick(SCREEN_WIDTH / 2, CENTER_Y);

    await expect.poll(() => measurePhoto(page, 0)).toMatchObject({width: 2.5 * SCREEN_WIDTH});
});

test('a swipe brings the next photo into view', async ({page, app}) => {
    await dragFingers(page, [[350, 40]]);

    await expect(app.getByText('Photo 2 of 3')).toBeVisible();
    await expect.poll(() => measurePhoto(page, 1)).toMatchObject({x: 0});
});
