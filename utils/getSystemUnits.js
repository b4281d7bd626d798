/** @returns {'metric' | 'imperial'} */
export const getSystemUnits = device => (device.usesMetricSystem() ? 'metric' : 'imperial');
