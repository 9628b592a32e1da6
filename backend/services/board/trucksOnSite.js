import { mostUrgentFirst } from "@docktally/rules/board";
import { currentStop } from "@docktally/rules/loadStatus";
import { noticesAt } from "@docktally/rules/notices";
import { literal, Op } from "sequelize";
import { findLoads } from "../loads/loadReader.js";

const ON_SITE = literal(
	`EXISTS (SELECT FROM stops WHERE stops.company_id = loads.company_id AND stops.load_id = loads.id
		AND arrived_at IS NOT NULL AND departed_at IS NULL)`,
);

// Earlier stops stay because they use up a load's cap, but only with the times that price them.
const PRICED = ["status", "appointmentAt", "appointmentEndAt", "arrivedAt", "checkedInAt", "departedAt"];
const pricedTimes = stop => Object.fromEntries(PRICED.map(field => [field, stop[field]]));

function toTruck(load) {
	const { id, reference, status, policy, driver, customer, contactName } = load;
	const stop = currentStop(load);
	const stops = [...load.stops.slice(0, load.stops.indexOf(stop)).map(pricedTimes), stop];
	return {
		id,
		reference,
		status,
		policy,
		driver,
		customer,
		contactName,
		stops,
		notices: noticesAt(load, stop),
	};
}

/** The loads with a truck on site, or those among `ids`, cut down to what the board's clocks need. */
export async function trucksOnSite(scope, ids) {
	const loads = await findLoads(scope, {
		where: { status: "active", ...(ids && { id: ids }), [Op.and]: ON_SITE },
	});
	return mostUrgentFirst(loads.map(toTruck));
}
