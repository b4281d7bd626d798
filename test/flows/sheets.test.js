import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {launchList} from '../dumpList/support';
import {buildPositionToNorth, launchReportForm, submitReport} from '../report/support';
import {advanceTime, enterText, getRouteName, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';
import {awardBadges} from '../support/serverControls';

it('closes the keyboard, which would cover the sheet', async () => {
    await launchReportForm();
    await enterText('Note', 'Tyres');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Close');

    expect(dismissKeyboard).toHaveBeenCalled();
});

// iOS drops a modal that is presented while another is open or closing.
describe('one modal at a time', () => {
    const closeCameraNearDump = async () => {
        const app = await launchReportForm({device: {isAirplaneMode: true}});
        app.server.addDump(buildPositionToNorth(10));
        await pressControl('Camera');
        await app.setDevice({isAirplaneMode: false});
        await pressControl('Take photo');
    };

    const submitFirstReport = async () => {
        const {server} = await launchReportForm({isSignedIn: true});
        awardBadges(server, ['first_report']);
        await submitReport();
    };

    const expireSessionUnderFilterSheet = async () => {
        const app = await launchList(1, {isSignedIn: true});
        await pressControl('Filters');
        app.server.usersByToken.clear();
        await pressControl('Glass', 'checkbox');
    };

    it.each([
        ['Is it this dump?', closeCameraNearDump],
        ['New badge', submitFirstReport]
    ])('opens "%s" only after the previous screen has slid out', async (text, leaveScreen) => {
        await leaveScreen();
        expect(screen.queryByText(text)).toBeNull();

        await advanceTime(TRANSITION_MS);

        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it('holds Sign-in back while a sheet is open', async () => {
        await expireSessionUnderFilterSheet();

        expect(getRouteName()).toBe('DumpList');
    });

    it('opens Sign-in once the sheet has closed', async () => {
        await expireSessionUnderFilterSheet();

        await pressControl('Done');
        await advanceTime(TRANSITION_MS);

        expect(getRouteName()).toBe('SignIn');
    });
});
