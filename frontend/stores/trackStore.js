import { NO_TRACK } from "@docktally/rules/tracker/track";
import { createStore } from "zustand/vanilla";
import { createPersistedStore } from "./persistedStore";

/** The tracker's state, and the arrivals that it shows but holds back. It never leaves the phone. */
export const trackStore = createPersistedStore("track", { track: NO_TRACK, held: [] });

/** What the system was last asked for. It is on disk because asking again would wake the app, without end. */
export const registrationStore = createPersistedStore("registration", { fences: null, pace: null });

/** `status` is a key of TRACKING_STATES. `pace` is null while there is nothing to watch. */
export const trackingStore = createStore(() => ({ status: null, pace: null }));
