import { persistedStore } from "./persistedStore";

/** The driver's loads as the server last sent them, and whose they are. */
export const loadsStore = persistedStore("loads", { userId: null, loads: [] });
