import { sessionStore } from "../stores/sessionStore";
import { signOutStore } from "../stores/signOutStore";
import { api } from "./api";

async function reportSignOut(token) {
	try {
		await api.post("/auth/signout", undefined, { token });
	} catch (error) {
		if (error.status !== 401) return;
	}
	await signOutStore.update(({ tokens }) => ({ tokens: tokens.filter(waiting => waiting !== token) }));
}

/** Has the server end the sessions that ended here, and their pushes. With no signal they wait for the next call. */
export const reportSignOuts = async () => Promise.all((await signOutStore.read()).tokens.map(reportSignOut));

/** Signs out at once, signal or none. The sign-in screens then tell the server. */
export async function signOut() {
	const { token } = sessionStore.getState();
	await signOutStore.update(({ tokens }) => ({ tokens: [...tokens, token] }));
	await sessionStore.reset();
}

/** Posts to a route that answers with a session. A late sign-out would clear its push token, so those go first. */
export async function requestSession(path, values) {
	await reportSignOuts();
	return api.post(path, values);
}

/** Keeps the profile as the server sent it, unless its owner has signed out meanwhile. */
export const keepProfile = user =>
	sessionStore.update(session => (session.user?.id === user.id ? { user } : session));
