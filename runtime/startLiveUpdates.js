export const startLiveUpdates = () => {};
