import {defineState, expect} from './defineState';

const FIRST_LAUNCH = {settings: {hasCompletedOnboarding: false}};
const PAGE_NAMES = ['report', 'map', 'badges', 'location'];

for (const [pageIndex, pageName] of PAGE_NAMES.entries()) {
    defineState(
        `onboarding-${pageName}`,
        async ({page, app, t}) => {
            const waitForPage = name =>
                expect(
                    page.getByRole('heading', {name: t(`onboarding.pages.${name}.title`)})
                ).toBeInViewport();
            await app.launch(FIRST_LAUNCH);
            await waitForPage(PAGE_NAMES[0]);
            for (const name of PAGE_NAMES.slice(1, pageIndex + 1)) {
                await app.pressControl(t('onboarding.next'));
                await waitForPage(name);
            }
        },
        {isMain: true}
    );
}
