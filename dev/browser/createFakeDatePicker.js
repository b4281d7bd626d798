export const createFakeDatePicker = () => ({});
