import pg from "pg";
import { queryAt } from "../postgres.js";

// The server dates these itself, so a month made in a minute has to be aged by hand.

// The server's jobs lock a load before its other rows, so taking this lock first prevents a deadlock.
const LOCK_LOADS = "LOCK loads IN EXCLUSIVE MODE";

export function backdateLoads(databaseUrl, companyId) {
	const company = pg.escapeLiteral(companyId);
	return queryAt(
		databaseUrl,
		`${LOCK_LOADS};
		ALTER TABLE stop_events DISABLE TRIGGER append_only;
		UPDATE stop_events SET received_at = least(at + interval '20 seconds', now()) WHERE company_id = ${company};
		ALTER TABLE stop_events ENABLE TRIGGER append_only;
		UPDATE loads SET created_at = closed_at - interval '2 days' WHERE company_id = ${company} AND closed_at IS NOT NULL;
		INSERT INTO notices (company_id, customer_id, load_id, stop_id, kind, status, recipient, created_at, sent_at)
		SELECT stops.company_id, customer_id, load_id, stops.id, kind, 'sent', email, at, at
		FROM stops JOIN loads ON loads.id = load_id JOIN customers ON customers.id = customer_id, LATERAL (VALUES
			('warning', greatest(appointment_at, arrived_at) + interval '90 minutes'),
			('started', greatest(appointment_at, arrived_at) + interval '120 minutes'),
			('departed', departed_at)
		) mail (kind, at)
		WHERE stops.company_id = ${company} AND claim_window_hours IS NOT NULL AND at < now()
			AND (detention_cents > 0 OR stops.status NOT IN ('pending', 'departed'))`,
	);
}

export const backdateClaims = (databaseUrl, companyId) =>
	queryAt(
		databaseUrl,
		`${LOCK_LOADS};
		WITH aged AS (
			UPDATE claims SET created_at = closed_at + interval '5 hours', sent_at = closed_at + interval '5 hours',
				paid_at = CASE WHEN paid_at IS NOT NULL THEN closed_at + (8 + number % 6) * interval '1 day' END
			FROM loads WHERE loads.id = load_id AND claims.company_id = ${pg.escapeLiteral(companyId)} RETURNING claims.*
		)
		UPDATE claim_entries SET (at, entered_at) = (
			SELECT day - (now() - entered_at), day - (now() - entered_at)
			FROM (SELECT CASE kind WHEN 'payment' THEN paid_at ELSE sent_at END AS day) dated
		) FROM aged WHERE aged.id = claim_id`,
	);
