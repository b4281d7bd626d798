import {createSimulator} from '../fakes/createSimulator';

const STORAGE_KEY = 'simulator';

const readStoredState = () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

/** A simulator whose state survives a reload and is shared with the page's other frames. */
export const loadSimulator = () => {
    const simulator = createSimulator(readStoredState());
    window.addEventListener('storage', event => {
        if (event.key === STORAGE_KEY) {
            simulator.setState(readStoredState());
        }
    });
    return {
        ...simulator,
        setState: fields => {
            localStorage.setItem(STORAGE_KEY, JSON.stringify({...readStoredState(), ...fields}));
            simulator.setState(fields);
        }
    };
};
