import { persistedStore } from "./persistedStore";

/** `scheme` is system, light or dark. */
export const appearanceStore = persistedStore("appearance", { scheme: "system" });
