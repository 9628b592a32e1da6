import { registrationStore } from "../../stores/trackStore";
import { runDuties } from "./duties";
import { syncDriver } from "./sync";

/** For each launch and return to the foreground. The duties never wait on a poor signal. */
export function wakeDriver() {
	// "Registered" does not mean "working", so the system is asked afresh.
	return Promise.all([registrationStore.reset().then(runDuties, console.warn), syncDriver()]);
}
