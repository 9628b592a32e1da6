import { createPersistedStore } from "./persistedStore";

/** Whether this phone has shown the permissions primer. iOS forgets that it asked, so we remember. */
export const primerStore = createPersistedStore("primer", { seen: false });
