import { AGE_BANDS, UNPAID_STATUSES } from "@docktally/rules/claimLedger";
import { OPEN_STATUSES } from "@docktally/rules/loadStatus";
import { NOTICE_LIFE_MS } from "@docktally/rules/notices";
import { TRACKING_STATES } from "@docktally/rules/phoneHealth";
import { DAY } from "@docktally/rules/units";
import { CLAIMABLE } from "../claims/claimable.js";
import { INCOMPLETE } from "../customers/customerService.js";

// Each list holds its most urgent rows; the rest are only counted.
const MAX_ROWS_PER_LIST = 20;
// Three days, so that on Friday the board includes the weekend's deadlines.
const DEADLINE_LOOKAHEAD_MS = 3 * DAY;
const PHONE_LOOKAHEAD_MS = DAY;
const FOLLOW_UP_INTERVAL_MS = 7 * DAY;

const WORKING_STATES = Object.keys(TRACKING_STATES).filter(state => TRACKING_STATES[state].works);
const TOTAL_COUNT = 'count(*) OVER () AS "totalCount"';

const getDateFromNow = offsetMs => new Date(Date.now() + offsetMs);

const findDeadlines = scope =>
	scope.select(
		`SELECT loads.id AS "loadId", reference, unclaimed_cents AS cents, deadline,
			name AS "customerName", claim_window_hours AS "claimWindowHours", ${TOTAL_COUNT}
		FROM loads JOIN customers ON customers.id = customer_id,
			LATERAL (SELECT closed_at + claim_window_hours * interval '1 hour' AS deadline) due
		WHERE ${CLAIMABLE} AND deadline BETWEEN now() AND $1
			AND closed_at > now() - (SELECT max(claim_window_hours) FROM customers) * interval '1 hour'
		ORDER BY deadline LIMIT ${MAX_ROWS_PER_LIST}`,
		[getDateFromNow(DEADLINE_LOOKAHEAD_MS)],
	);

const findFailedNotices = scope =>
	scope.select(
		`SELECT notices.id, load_id AS "loadId", reference, recipient, note AS reason, ${TOTAL_COUNT}
		FROM notices JOIN loads ON loads.id = load_id
		WHERE notices.status = 'failed' AND notices.created_at > $1 AND NOT EXISTS (
			SELECT FROM notices later WHERE later.load_id = notices.load_id AND later.stop_id = notices.stop_id
				AND later.kind = 'call' AND later.created_at > notices.created_at
		)
		ORDER BY notices.created_at DESC LIMIT ${MAX_ROWS_PER_LIST}`,
		[getDateFromNow(-NOTICE_LIFE_MS)],
	);

const findFailedClaims = scope =>
	scope.select(
		`SELECT claims.id, cents, reference, ${TOTAL_COUNT} FROM claims JOIN loads ON loads.id = load_id
		WHERE mail_failed ORDER BY number DESC LIMIT ${MAX_ROWS_PER_LIST}`,
	);

const findOverdueClaims = scope =>
	scope.select(
		`SELECT claims.id, cents - paid_cents AS cents, sent_at AS "sentAt", status, name AS "customerName", email,
			(SELECT reference FROM loads WHERE loads.id = load_id), ${TOTAL_COUNT}
		FROM claims LEFT JOIN customers ON customers.id = customer_id
		WHERE status = ANY($1) AND sent_at < $2 AND NOT EXISTS (
			SELECT FROM claim_entries WHERE claim_id = claims.id AND kind = 'followUp' AND entered_at > $3
		)
		ORDER BY sent_at LIMIT ${MAX_ROWS_PER_LIST}`,
		[UNPAID_STATUSES, getDateFromNow(-AGE_BANDS.over30.from * DAY), getDateFromNow(-FOLLOW_UP_INTERVAL_MS)],
	);

// One row per driver, for the load with the earliest arrival or appointment.
const findPhoneProblems = scope =>
	scope.select(
		`SELECT id AS "loadId", reference, delivered_at AS "deliveredAt", driver, appointment_at AS "appointmentAt",
			arrived_at AS "arrivedAt", (SELECT time_zone FROM facilities WHERE facilities.id = facility_id) AS "timeZone",
			${TOTAL_COUNT}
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
		ORDER BY coalesce(arrived_at, appointment_at), reference LIMIT ${MAX_ROWS_PER_LIST}`,
		[OPEN_STATUSES, WORKING_STATES, getDateFromNow(PHONE_LOOKAHEAD_MS)],
	);

const LIST_QUERIES = {
	deadlines: findDeadlines,
	failedNotices: findFailedNotices,
	failedClaims: findFailedClaims,
	overdueClaims: findOverdueClaims,
	phones: findPhoneProblems,
};

/**
 * Returns the items that need a dispatcher's action. `unlistedCount` is the number of rows beyond the lists' limit.
 * The queries run sequentially, so one request holds one pool connection.
 */
export async function findNeeds(scope) {
	const needs = {
		pinsToPlace: await scope.facilities.count({ where: { approximate: true } }),
		customersToComplete: await scope.customers.count({ where: INCOMPLETE }),
		unlistedCount: 0,
	};
	for (const [listName, findRows] of Object.entries(LIST_QUERIES)) {
		const rows = await findRows(scope);
		needs[listName] = rows.map(({ totalCount, ...row }) => row);
		needs.unlistedCount += (rows[0]?.totalCount ?? 0) - rows.length;
	}
	return needs;
}
