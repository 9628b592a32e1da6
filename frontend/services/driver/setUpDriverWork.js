import { loadsStore } from "../../stores/loadsStore";
import { sessionStore } from "../../stores/sessionStore";
import { setUpNotifications } from "../notifications/setUpNotifications";
import { setUpTracking } from "../tracking/setUpTracking";
import { setUpUploads } from "../uploads/setUpUploads";
import { runDuties } from "./duties";

/** Wires up all that runs for a driver with or without a screen. */
export function setUpDriverWork() {
	setUpTracking();
	setUpUploads();
	setUpNotifications();
	sessionStore.subscribe((now, before) => before.user && !now.user && loadsStore.reset().then(runDuties));
}
