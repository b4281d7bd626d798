import {screen} from '@testing-library/react-native';
import {launchList} from '../dumpList/support';
import {submitCredentials} from '../support/accountFlow';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';

describe('"Mark cleaned" while signed out', () => {
    const startCleaning = async () => {
        const app = createTestApp();
        app.server.addUser();
        await app.launch('DumpDetail', {dumpId: app.server.addDump().id});
        await pressControl('Mark cleaned');
    };

    it('continues from Sign-in to the form', async () => {
        await startCleaning();

        await submitCredentials();

        expect(screen.getByText(/Its pin turns green for everyone/)).toBeOnTheScreen();
    });

    it('returns from the form to the cleaned dump', async () => {
        await startCleaning();
        await submitCredentials();

        await pressControl('Submit');

        expect(getRouteName()).toBe('DumpDetail');
        expect(screen.getByText('Cleaned')).toBeOnTheScreen();
    });

    it('returns to the dump when Sign-in is closed', async () => {
        await startCleaning();

        await pressControl('Close');

        expect(getRouteName()).toBe('DumpDetail');
    });
});

describe('after going back from a cleaning', () => {
    const cleanDumpAndGoBack = async rowName => {
        await pressControl(rowName);
        await pressControl('Mark cleaned');
        await pressControl('Submit');
        await pressControl('Back');
    };

    it('the list shows the dump as cleaned', async () => {
        await launchList(1, {isSignedIn: true});

        await cleanDumpAndGoBack(/Dump 1/);

        expect(screen.getByRole('button', {name: /Dump 1/})).toHaveTextContent(/Cleaned today/);
    });

    it('My Activity lists the cleaning', async () => {
        const app = createTestApp({isSignedIn: true});
        app.server.addAction(app.user);
        await app.launch('Activity');

        await cleanDumpAndGoBack(/New report/);

        expect(screen.getByRole('button', {name: 'Marked cleaned'})).toHaveTextContent(/Now clean/);
    });
});
