export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds of an ISO string, a Date or a number. */
export const toMs = time => new Date(time).getTime();

export const toIso = time => new Date(time).toISOString();

/** The latest of the times that are set, in epoch milliseconds. */
export const latest = (...times) => Math.max(...times.filter(Boolean).map(toMs));
