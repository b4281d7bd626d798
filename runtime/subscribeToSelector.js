/** Calls listener with the selected value whenever it changes. */
export const subscribeToSelector = (store, selector, listener) => {
    let value = selector(store.getState());
    return store.subscribe(() => {
        const nextValue = selector(store.getState());
        if (nextValue !== value) {
            value = nextValue;
            listener(value);
        }
    });
};
