import { createPersistedStore } from "./persistedStore";

/** The driver's loads as the server last sent them, and whose they are. Android cannot read a value over 2 MB. */
export const loadsStore = createPersistedStore("loads", { userId: null, loads: [] }, { isCache: true });
