import { createPersistedStore } from "@docktally/frontend/stores/persistedStore";
import { SECOND } from "@docktally/rules/units";

const METERS_PER_DEGREE = 111_195;
const SPEED_MPS = 30;

/** The truck's last `trip: {pin, fromM, toM, at}`, along a road that runs north from the pin. */
export const truckStore = createPersistedStore("pretendTruck", { trip: null });

export const drive = ({ lat, lon, name }, fromM, toM) =>
	truckStore.update({ trip: { pin: { lat, lon, name }, fromM, toM, at: Date.now() } });

export function metersFromPin({ fromM, toM, at }, now) {
	const drivenM = Math.min(Math.abs(toM - fromM), (SPEED_MPS * Math.max(0, now - at)) / SECOND);
	return fromM + Math.sign(toM - fromM) * drivenM;
}

const granted = async () => true;
const nothing = async () => {};

/** A location service with every permission, whose fixes come from the pretend truck. */
export const pretendLocation = {
	pollMs: { settling: SECOND, near: SECOND, far: SECOND },
	status: async () => "on",
	hasAsked: granted,
	requestForeground: granted,
	requestBackground: granted,
	onWake: nothing,
	setFences: nothing,
	setPace: nothing,

	async currentFix() {
		const { trip } = await truckStore.read();
		if (!trip) return null;
		const at = Date.now();
		return {
			at,
			lat: trip.pin.lat + metersFromPin(trip, at) / METERS_PER_DEGREE,
			lon: trip.pin.lon,
			accuracyM: 8,
		};
	},
};
