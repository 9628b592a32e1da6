/**
 * What the entry point hands in, filled by `startServer`: `settings`, `mailer` (null with no mail
 * server), `photoStore`, `pushSender`, and `pool`, the plain pg pool that libraries ask for.
 * An import worker has only `settings` and `forwardBroadcast`, which sends through its parent's sockets.
 */
export const runtime = {};
