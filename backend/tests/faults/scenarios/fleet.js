import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { apiClient } from "../../support/apiClient.js";
import { minutesAgo } from "../../support/carrier.js";

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Signed-in drivers, written straight to the database because thousands of sign-ups would take minutes. */
export async function enlistDrivers(site, { dispatcher }, count) {
	const rows = await site.database.sql(
		`WITH drivers AS (
			INSERT INTO users (company_id, role, name, email, password_hash)
			SELECT $1, 'driver', 'Driver ' || n, gen_random_uuid() || '@example.com', '-' FROM generate_series(1, $2) n
			RETURNING id, gen_random_uuid()::text AS token
		), signed_in AS (
			INSERT INTO sessions (company_id, user_id, token_hash, expires_at)
			SELECT $1, id, encode(sha256(token::bytea), 'hex'), now() + interval '180 days' FROM drivers
		)
		SELECT * FROM drivers`,
		[dispatcher.user.companyId, count],
	);
	return rows.map(({ id, token }) => ({ ...apiClient(dispatcher.url, token), user: { id } }));
}

const MINUTES_AFTER_ARRIVAL = { arrive: 0, checkIn: 5, atDoor: 90, depart: 127 };

/** The four steps of a stop as a phone queues them: $15.00 of detention under the usual policy. */
export const queuedSteps = stop =>
	Object.entries(MINUTES_AFTER_ARRIVAL).map(([kind, minutes]) => ({
		path: `/stops/${stop.id}/events`,
		body: { id: randomUUID(), kind, at: minutesAgo(900 - stop.seq * 300 - minutes), source: "gps" },
	}));

/** Posts as a phone does: again and again until the server takes it. A refusal is a failure. */
export async function deliver(phone, { path, body }) {
	for (let tries = 0; tries < 1200; tries++) {
		const answer = await phone.send("POST", path, body).catch(() => null);
		if (answer?.status < 300) return answer.body;
		if (answer && answer.status !== 503) throw new Error(`${path}: ${answer.status} ${answer.body.message}`);
		await setTimeout(100);
	}
	throw new Error(`${path} never got through`);
}
