/**
 * What the entry point hands in, filled by `startServer`: `settings`, `mailer` (null with no mail
 * server), `photoStore`, `pushSender`, and `pool`, the plain pg pool that libraries ask for.
 */
export const runtime = {};
