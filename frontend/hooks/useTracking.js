import { isOnSite } from "@docktally/rules/loadStatus";
import { useStore } from "zustand";
import { trackingStore } from "../stores/trackStore";

const BLIND_STATES = ["denied", "servicesOff", "approximate"];

/** A key of TRACKING_STATES, or null until the phone has been asked. */
export const useTrackingStatus = () => useStore(trackingStore, ({ status }) => status);

/** Whether a current stop's next step is the driver's to tap, and not the tracker's to find. */
export function useNeedsTap(stop) {
	const isBlind = BLIND_STATES.includes(useTrackingStatus());
	return Boolean(stop) && (isOnSite(stop) || stop.facility.approximate || isBlind);
}
