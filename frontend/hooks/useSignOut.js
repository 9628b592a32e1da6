import { useConfirm } from "../context/ConfirmContext";
import { signOut } from "../services/session";
import { useUnfinishedWork } from "./useUnfinishedWork";

/** Signs out, asking first if that would hold up a driver's work. */
export function useSignOut() {
	const confirm = useConfirm();
	const { unsent, hasOpenLoad } = useUnfinishedWork();
	const message = [
		unsent && `${unsent} Unsent work stays here, and is sent only when you sign in on this phone again.`,
		hasOpenLoad && "You have an open load. Tracking stops until you sign in again.",
	]
		.filter(Boolean)
		.join("\n\n");
	const question = { title: "Sign out?", message, yes: "Sign out", no: "Stay signed in", danger: true };
	return async () => (!message || (await confirm(question))) && signOut();
}
