import { badInput } from "../../errors.js";

async function byId(table, ids, where) {
	const wanted = [...new Set(ids.filter(Boolean))];
	const rows = wanted.length ? await table.findAll({ where: { ...where, id: wanted }, raw: true }) : [];
	return new Map(rows.map(row => [row.id, row]));
}

/** Refuses loads that name a driver, customer or facility that the company lacks. Returns the facilities by id. */
export async function checkReferences(scope, loads) {
	const drivers = await byId(
		scope.users,
		loads.map(load => load.driverId),
		{ role: "driver", deactivatedAt: null },
	);
	const customers = await byId(
		scope.customers,
		loads.map(load => load.customerId),
	);
	const facilities = await byId(
		scope.facilities,
		loads.flatMap(load => load.stops.map(stop => stop.facilityId)),
	);

	const fields = {};
	for (const { driverId, customerId, stops } of loads) {
		if (driverId && !drivers.has(driverId)) fields.driverId = "Choose one of your drivers.";
		if (customerId && !customers.has(customerId)) fields.customerId = "Choose one of your customers.";
		stops.forEach(({ facilityId }, index) => {
			if (!facilities.has(facilityId)) fields[`stops.${index}.facilityId`] = "Choose one of your facilities.";
		});
	}
	const [message] = Object.values(fields);
	if (message) throw badInput(message, fields);
	return facilities;
}
