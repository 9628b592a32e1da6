import { registrationStore, trackingStore } from "../../stores/trackStore";
import { device } from "../device";

// With location merely switched off the tasks stay, so that tracking resumes when it is switched on.
const BACKGROUND_STATES = ["on", "servicesOff", "approximate"];

async function askIfChanged(part, wish, ask) {
	const signature = JSON.stringify(wish);
	if ((await registrationStore.read())[part] === signature) return false;
	// Cleared first, so that a kill or a refusal halfway leads to asking again.
	await registrationStore.update({ [part]: null });
	await ask();
	await registrationStore.update({ [part]: signature });
	return true;
}

/** Has the system watch what the plan says, as far as the permissions go. Resolves to whether the fences are new. */
export async function register({ fences, pace }) {
	const { location } = device;
	const status = await location.status();
	const allowed = BACKGROUND_STATES.includes(status);
	const answers = await Promise.allSettled([
		askIfChanged("fences", [status, fences], () => location.setFences(allowed ? fences : [])),
		askIfChanged("pace", [status, pace], () => location.setPace(allowed ? pace : null)),
	]);
	const isStalled = status === "on" && answers.some(answer => answer.status === "rejected");
	trackingStore.setState({ status: isStalled ? "stalled" : status, pace });
	return Boolean(answers[0].value);
}
