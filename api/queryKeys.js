/** The first element of every query key. */
export const QueryScope = {
    /** [scope, {z, x, y}] */
    TILE: 'tile',
    /** [scope, dumpId] */
    DUMP: 'dump',
    /** Lists, summaries and duplicate checks: [scope, name, parameters] */
    SEARCH: 'search',
    /** Data that belongs to the signed-in account: [scope, name, userId] */
    ACCOUNT: 'account'
};
