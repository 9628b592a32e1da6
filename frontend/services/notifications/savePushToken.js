import { sessionStore } from "../../stores/sessionStore";
import { api } from "../api";
import { device } from "../device";

let savedForSession;

/** Tells the server where this driver's pushes go, once for each launch and sign-in. */
export async function savePushToken() {
	const { user, token } = await sessionStore.read();
	if (user?.role !== "driver" || savedForSession === token) return;
	const pushToken = await device.push.register();
	// A browser has no token, and must not clear the one from the driver's phone.
	if (!pushToken) return;
	await api.patch("/me/phone", { pushToken }, { token });
	savedForSession = token;
}
