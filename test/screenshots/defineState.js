import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '../e2e/support/fixtures';

const waitForRendering = page =>
    page.waitForFunction(
        () =>
            document.fonts.status === 'loaded' &&
            [...document.images].every(image => image.complete) &&
            !document.querySelector('[data-map-idle="false"]')
    );

const listSeriousViolations = async page => {
    const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
};

/**
 * Defines one state of a screen. It saves build/screenshots/<variant>/<name>.png and runs axe.
 *
 * @param {string} name
 * @param {Function} reachState Receives the fixtures, and resolves once the state is visible.
 * @param {{isMain?: boolean}} [options] A main state is captured in German and Ukrainian too.
 */
export const defineState = (name, reachState, {isMain = false} = {}) =>
    test(name, {tag: isMain ? '@main' : []}, async ({page, app, api, emptySite, t}, {project}) => {
        await reachState({page, app, api, emptySite, t});
        await waitForRendering(page);

        const variant = project.name.replace('screenshots-', '');
        await page.screenshot({path: `build/screenshots/${variant}/${name}.png`});
        expect(await listSeriousViolations(page)).toEqual([]);
    });

export const waitForText = ({app, t}, key) => expect(app.getByText(t(key)).last()).toBeVisible();

export {expect};
