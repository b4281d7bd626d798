import {advanceTime, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';

/** Opens the menu of the event titled eventTitle, and presses the option named optionName. */
export const chooseEventOption = async (eventTitle, optionName) => {
    await pressControl(new RegExp(`^Options: ${eventTitle}`));
    await pressControl(optionName);
    await advanceTime(TRANSITION_MS);
};
