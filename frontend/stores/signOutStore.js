import { createPersistedStore } from "./persistedStore";

/** The tokens of sessions that ended on this device, until the server has heard so. */
export const signOutStore = createPersistedStore("signOuts", { tokens: [] });
