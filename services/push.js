/**
 * Greenpin uses no push vendor, so this PushService delivers no message.
 *
 * @returns {import('./types').PushService}
 */
export const createPush = () => ({
    register: async () => {},
    onMessage: () => () => {}
});
