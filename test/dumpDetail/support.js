import {advanceTime, pressControl} from '../support/createTestApp';

const SHEET_ANIMATION_MS = 1_000;

/** Opens the menu of the event titled eventTitle, and presses the option named optionName. */
export const chooseEventOption = async (eventTitle, optionName) => {
    await pressControl(new RegExp(`^Options: ${eventTitle}`));
    await pressControl(optionName);
    await advanceTime(SHEET_ANIMATION_MS);
};
