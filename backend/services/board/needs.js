import { AGE_BANDS, UNPAID_STATUSES } from "@docktally/rules/claimLedger";
import { OPEN_STATUSES } from "@docktally/rules/loadStatus";
import { NOTICE_LIFE_MS } from "@docktally/rules/notices";
import { TRACKING_STATES } from "@docktally/rules/phoneHealth";
import { DAY } from "@docktally/rules/units";
import { CLAIMABLE } from "../claims/claimable.js";
import { INCOMPLETE } from "../customers/customerService.js";

// Only the most pressing of each kind are listed. The next come up as those are dealt with.
const MOST_OF_A_KIND = 20;
// Friday's board shows what falls due over the weekend.
const DEADLINE_HORIZON_MS = 3 * DAY;
const PHONE_HORIZON_MS = DAY;
const FOLLOW_UP_REST_MS = 7 * DAY;

const WORKING_STATES = Object.keys(TRACKING_STATES).filter(state => TRACKING_STATES[state].works);

const fromNow = ms => new Date(Date.now() + ms);

const deadlines = scope =>
	scope.select(
		`SELECT loads.id AS "loadId", reference, unclaimed_cents AS cents, deadline,
			name AS "customerName", claim_window_hours AS "claimWindowHours"
		FROM loads JOIN customers ON customers.id = customer_id,
			LATERAL (SELECT closed_at + claim_window_hours * interval '1 hour' AS deadline) due
		WHERE ${CLAIMABLE} AND deadline BETWEEN now() AND $1
			AND closed_at > now() - (SELECT max(claim_window_hours) FROM customers) * interval '1 hour'
		ORDER BY deadline LIMIT ${MOST_OF_A_KIND}`,
		[fromNow(DEADLINE_HORIZON_MS)],
	);

const failedNotices = scope =>
	scope.select(
		`SELECT notices.id, load_id AS "loadId", reference, recipient, note AS reason
		FROM notices JOIN loads ON loads.id = load_id
		WHERE notices.status = 'failed' AND notices.created_at > $1 AND NOT EXISTS (
			SELECT FROM notices later WHERE later.load_id = notices.load_id AND later.stop_id = notices.stop_id
				AND later.kind = 'call' AND later.created_at > notices.created_at
		)
		ORDER BY notices.created_at DESC LIMIT ${MOST_OF_A_KIND}`,
		[fromNow(-NOTICE_LIFE_MS)],
	);

const failedClaims = scope =>
	scope.select(
		`SELECT claims.id, cents, reference FROM claims JOIN loads ON loads.id = load_id
		WHERE mail_failed ORDER BY number DESC LIMIT ${MOST_OF_A_KIND}`,
	);

const overdueClaims = scope =>
	scope.select(
		`SELECT claims.id, cents - paid_cents AS cents, sent_at AS "sentAt", status, name AS "customerName", email,
			(SELECT reference FROM loads WHERE loads.id = load_id)
		FROM claims LEFT JOIN customers ON customers.id = customer_id
		WHERE status = ANY($1) AND sent_at < $2 AND NOT EXISTS (
			SELECT FROM claim_entries WHERE claim_id = claims.id AND kind = 'followUp' AND entered_at > $3
		)
		ORDER BY sent_at LIMIT ${MOST_OF_A_KIND}`,
		[UNPAID_STATUSES, fromNow(-AGE_BANDS.over30.from * DAY), fromNow(-FOLLOW_UP_REST_MS)],
	);

// One row for each driver, about the load that they are due at first.
const phones = scope =>
	scope.select(
		`SELECT id AS "loadId", reference, delivered_at AS "deliveredAt", driver, appointment_at AS "appointmentAt",
			arrived_at AS "arrivedAt", (SELECT time_zone FROM facilities WHERE facilities.id = facility_id) AS "timeZone"
		FROM (
			SELECT DISTINCT ON (driver_id) loads.id, reference, delivered_at, next.*,
				json_build_object('name', name, 'tracking', tracking) AS driver
			FROM loads JOIN users ON users.id = driver_id, LATERAL (
				SELECT appointment_at, arrived_at, facility_id FROM stops
				WHERE load_id = loads.id AND departed_at IS NULL ORDER BY seq LIMIT 1
			) next
			WHERE status = ANY($1) AND deactivated_at IS NULL
				AND (delivered_at IS NULL OR (tracking = ANY($2)) IS NOT TRUE)
				AND (coalesce(arrived_at, appointment_at) > $3) IS NOT TRUE
			ORDER BY driver_id, coalesce(arrived_at, appointment_at)
		) due
		ORDER BY coalesce(arrived_at, appointment_at), reference LIMIT ${MOST_OF_A_KIND}`,
		[OPEN_STATUSES, WORKING_STATES, fromNow(PHONE_HORIZON_MS)],
	);

const NEEDS = {
	deadlines,
	failedNotices,
	failedClaims,
	overdueClaims,
	phones,
	pinsToPlace: scope => scope.facilities.count({ where: { approximate: true } }),
	customersToComplete: scope => scope.customers.count({ where: INCOMPLETE }),
};

/** What is waiting on a dispatcher, by kind. Read in turn, so that a board takes one connection of the pool. */
export async function findNeeds(scope) {
	const needs = {};
	for (const [kind, find] of Object.entries(NEEDS)) needs[kind] = await find(scope);
	return needs;
}
