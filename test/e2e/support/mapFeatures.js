/** Reads and operates the preview's map, whose pins are drawn on a canvas. */

import {expect} from '@playwright/test';

// A pin's position is its tip; its head is this many points higher.
const PIN_HEAD_OFFSET = 26;

/** Locates the map of the current screen. */
export const getMap = page => page.locator('[data-map-idle]').filter({visible: true}).last();

export const waitForMapIdle = page => expect(getMap(page)).toHaveAttribute('data-map-idle', 'true');

/** Resolves with the properties of each drawn feature of a layer, plus its x and y on the page. */
export const listFeatures = (page, layerId) =>
    getMap(page).evaluate((container, id) => {
        const {map} = container;
        const {left, top} = container.getBoundingClientRect();
        // Until the map is idle, symbols keep the hit boxes of the previous camera.
        const isDrawn = container.dataset.mapIdle === 'true' && map.getLayer(id);
        const features = isDrawn ? map.queryRenderedFeatures({layers: [id]}) : [];
        return features.map(({geometry, properties}) => {
            const {x, y} = map.project(geometry.coordinates);
            return {...properties, x: left + x, y: top + y};
        });
    }, layerId);

const waitForFeature = async (page, layerId, properties) => {
    let feature;
    await expect(async () => {
        feature = (await listFeatures(page, layerId)).find(candidate =>
            Object.entries(properties).every(([name, value]) => candidate[name] === value)
        );
        expect(feature, `feature of ${layerId} with ${JSON.stringify(properties)}`).toBeDefined();
    }).toPass({intervals: [100], timeout: 30_000});
    return feature;
};

/** Resolves with the first pin that has properties, such as {dumpId, status: 'cleaned'}. */
export const waitForPin = (page, properties = {}) => waitForFeature(page, 'pins', properties);

export const waitForPendingPin = page => waitForFeature(page, 'pending-pins', {});

/** Resolves with the first cluster that has properties, such as {dumpCount: 2, cleanedCount: 1}. */
export const waitForCluster = (page, properties = {}) =>
    waitForFeature(page, 'clusters', properties);

export const tapPin = async (page, properties) => {
    const {x, y} = await waitForPin(page, properties);
    await page.mouse.click(x, y - PIN_HEAD_OFFSET);
};

export const tapCluster = async (page, properties) => {
    const {x, y} = await waitForCluster(page, properties);
    await page.mouse.click(x, y);
};

/** Moves the camera without a gesture. camera is {center: {lat, lng}, zoom}, or either field. */
export const moveCamera = (page, camera) =>
    getMap(page).evaluate((container, options) => {
        container.map.jumpTo(options);
    }, camera);

/** Drags the map from its centre by x and y points. */
export const dragMap = async (page, {x, y}) => {
    const box = await getMap(page).boundingBox();
    const start = {x: box.x + box.width / 2, y: box.y + box.height / 2};
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + x, start.y + y, {steps: 4});
    await page.mouse.up();
};
