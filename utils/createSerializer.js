/** Returns a wrapper for async functions. The calls of all that it wraps run one at a time. */
export const createSerializer = () => {
    let lastCall = Promise.resolve();
    return operation =>
        (...args) => {
            const result = lastCall.then(() => operation(...args));
            lastCall = result.catch(() => {});
            return result;
        };
};
