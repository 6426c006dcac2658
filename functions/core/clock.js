/** `now()` returns epoch milliseconds. */
export const systemClock = { now: () => Date.now() };
