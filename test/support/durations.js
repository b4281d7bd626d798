/** After this long, a query is refetched at its next use. */
export const STALE_TIME_MS = 60_000;

/** An upper bound for the animation that opens or closes a sheet or a screen. */
export const TRANSITION_MS = 1_000;
