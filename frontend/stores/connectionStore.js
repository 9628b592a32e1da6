import { createStore } from "zustand/vanilla";

/** `failure` is why the driver's last sync did not get through, or null. */
export const connectionStore = createStore(() => ({ failure: null }));
