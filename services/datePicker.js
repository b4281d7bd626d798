export const createDatePicker = () => ({});
