import dayjs from 'dayjs';

export const createDefaultDateRange = () => {
    const today = dayjs().startOf('day');
    return {from: today.subtract(1, 'month').toDate(), to: today.toDate()};
};

/** Sets the bound 'from' or 'to'. If that would reverse the range, it sets both bounds. */
export const setDateBound = (dateRange, bound, date) => {
    const nextRange = {...dateRange, [bound]: date};
    return nextRange.from > nextRange.to ? {from: date, to: date} : nextRange;
};
