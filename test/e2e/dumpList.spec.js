import {expect, test} from './support/fixtures';

const PAGE_SIZE = 30;

// Without a map, the list covers the world and so has several pages.
const openWorldwideList = async app => {
    await app.launch({device: {hasMap: false}});
    await app.pressControl('List', 'tab');
    const list = app.page.getByTestId('dump-list');
    await expect(list.getByRole('button').first()).toBeVisible();
    return list;
};

test("scrolling to the end loads the server's next page", async ({app, page}) => {
    const list = await openWorldwideList(app);
    const responsePromise = page.waitForResponse(/\/dumps\?.*cursor=/);

    await list.evaluate(element => (element.scrollTop = element.scrollHeight));

    const {items} = await (await responsePromise).json();
    expect(items).toHaveLength(PAGE_SIZE);
});

test('a list of 5,000 dumps mounts fewer rows than two pages', async ({app, api, page}) => {
    const [dump] = (await api.sendRequest('get', '/dumps')).items;
    // Large pages, because 167 round trips would take minutes.
    await page.route(/\/dumps\?/, route => {
        const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
        const items = Array.from({length: 500}, (_, index) => `Dump ${offset + index + 1}`).map(
            name => ({...dump, id: name, placeName: name})
        );
        const endIndex = offset + items.length;
        return route.fulfill({json: {items, nextCursor: endIndex < 5_000 ? `${endIndex}` : null}});
    });
    const list = await openWorldwideList(app);

    await list.evaluate(async element => {
        while (!element.textContent.includes('Dump 5000')) {
            element.scrollTop += 20_000;
            await new Promise(requestAnimationFrame);
        }
    });

    expect(await list.getByRole('button').count()).toBeLessThan(2 * PAGE_SIZE);
});
