import { createPersistedStore } from "./persistedStore";

/** `scheme` is system, light or dark. */
export const appearanceStore = createPersistedStore("appearance", { scheme: "system" });
