const TIMEOUT_MS = 10_000;

/** Posts each push to the operator's relay. With none, the app raises the notification itself. */
export const relayPushSender = ({ PUSH_RELAY_URL }) => ({
	async send(token, title, body, data) {
		if (!PUSH_RELAY_URL) return;
		const response = await fetch(PUSH_RELAY_URL, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ token, title, body, data }),
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
		await response.body?.cancel();
		if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
	},
});
