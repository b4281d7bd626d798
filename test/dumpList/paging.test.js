import {screen} from '@testing-library/react-native';
import {pressControl} from '../support/createTestApp';
import {holdRequests} from '../support/serverControls';
import {getRefreshControl, launchList, listRowTitles, pullToRefresh, scrollToRow} from './support';

const END_OF_FIRST_PAGE = 24;

describe('loading more', () => {
    it('appends the next page near the end of the list', async () => {
        await launchList(31);

        await scrollToRow(END_OF_FIRST_PAGE);

        expect(listRowTitles()).toContain('Dump 31');
    });

    it('shows a placeholder while the next page loads', async () => {
        const app = await launchList(31);
        holdRequests(app.server, 'list_dumps');

        await scrollToRow(END_OF_FIRST_PAGE);

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    it('requests a page once while the user scrolls back and forth', async () => {
        const app = await launchList(31);
        holdRequests(app.server, 'list_dumps');

        await scrollToRow(END_OF_FIRST_PAGE);
        await scrollToRow(0);
        await scrollToRow(END_OF_FIRST_PAGE);

        expect(app.server.listRequests('list_dumps')).toHaveLength(2);
    });

    it('requests nothing after the last page', async () => {
        const app = await launchList(30);

        await scrollToRow(END_OF_FIRST_PAGE);

        expect(app.server.listRequests('list_dumps')).toHaveLength(1);
    });

    it('keeps the rows when the next page fails', async () => {
        const app = await launchList(31);
        app.server.hasServerErrors = true;

        await scrollToRow(END_OF_FIRST_PAGE);

        expect(screen.getByText('Could not load more dumps.')).toBeOnTheScreen();
        expect(listRowTitles()).toContain('Dump 30');
    });

    it('loads a failed page on Retry', async () => {
        const app = await launchList(31);
        app.server.hasServerErrors = true;
        await scrollToRow(END_OF_FIRST_PAGE);
        app.server.hasServerErrors = false;

        await pressControl('Retry');

        expect(listRowTitles()).toContain('Dump 31');
    });
});

describe('pull to refresh', () => {
    it('shows a dump that was added since the last load', async () => {
        const app = await launchList(1);
        app.server.addDump({placeName: 'Dump 0'});

        await pullToRefresh();

        expect(listRowTitles()).toContain('Dump 0');
    });

    it('keeps the rows under the spinner', async () => {
        const app = await launchList(1);
        holdRequests(app.server, 'list_dumps');

        await pullToRefresh();

        expect(getRefreshControl().props.refreshing).toBe(true);
        expect(listRowTitles()).toEqual(['Dump 1']);
    });

    it('keeps the rows when it fails', async () => {
        const app = await launchList(1);
        app.server.hasServerErrors = true;

        await pullToRefresh();

        expect(screen.getByText('Could not refresh. Showing saved data.')).toBeOnTheScreen();
        expect(listRowTitles()).toEqual(['Dump 1']);
    });
});
