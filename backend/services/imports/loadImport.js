import { isEditable } from "@docktally/rules/loadStatus";
import { addCustomersByName } from "../customers/customerService.js";
import { createFacilities } from "../facilities/facilityService.js";
import { inBatches } from "../inBatches.js";
import { findLatestPolicy } from "../loads/loadReader.js";
import { createLoads, editLoads } from "../loads/loadService.js";
import { customerMatcher } from "./matching/customerMatcher.js";
import { driverMatcher } from "./matching/driverMatcher.js";
import { FacilityMatcher, isNameOnly } from "./matching/FacilityMatcher.js";
import { placeNewFacilities, zoneNewFacilities } from "./matching/newFacilities.js";
import { createLoadMatcher } from "./matching/storedLoads.js";
import { planLoad } from "./planLoad.js";
import { advance, advanceAll, isAccepted } from "./records.js";
import { cellFault } from "./RowFault.js";

export const facilitiesOf = loads => [
	...new Set(loads.flatMap(load => load.stops.map(stop => stop.facility))),
];
export const customersOf = loads => [...new Set(loads.map(load => load.customer).filter(Boolean))];

async function matchFacilities(scope, questions, loads) {
	const described = loads.flatMap(load => load.places ?? []).filter(place => !isNameOnly(place));
	const places = loads.filter(isAccepted).flatMap(load => load.stops.map(stop => stop.place));
	const matcher = await FacilityMatcher.open(scope, questions, [...described, ...places]);
	await advanceAll(described, place => void matcher.match(place));
	// A stop that has only a name may mean a facility that a later row describes.
	for (const nameOnly of [false, true]) {
		await advanceAll(loads, ({ stops }) => {
			for (const stop of stops)
				if (isNameOnly(stop.place) === nameOnly) stop.facility = matcher.match(stop.place);
		});
	}
	const facilities = facilitiesOf(loads.filter(isAccepted));
	await placeNewFacilities(scope, facilities);
	await zoneNewFacilities(facilities);
}

/** Works out what each of a file's loads would do, and saves nothing. Returns the terms that stand behind the file's. */
export async function planLoads(scope, loads, questions, { policy: chosen }) {
	const policies = { chosen, latest: await findLatestPolicy(scope) };
	const matchDriver = await driverMatcher(scope, questions);
	const matchCustomer = await customerMatcher(scope, questions);
	const references = new Set(loads.map(load => load.values?.reference));
	await matchFacilities(scope, questions, loads);

	function buildPlan(load, stored) {
		const known = { ...load, stored };
		const people = { driver: matchDriver(known), customer: matchCustomer(known) };
		return { ...people, id: stored?.id, ...planLoad({ ...known, ...people }, policies) };
	}

	function planRecord(load, stored) {
		const plan = buildPlan(load, stored);
		if (!plan.changes?.length || isEditable(stored)) return plan;
		// A cancelled load's own row is unchanged. Only a row that differs from it is a new booking.
		if (stored.status === "cancelled") return { ...buildPlan(load), isRebooked: true };
		throw cellFault(
			load.cells.reference,
			`is ${stored.status}, so it can no longer be edited. The file changes its ${plan.changes.join(", ")}.`,
		);
	}

	await inBatches(loads.filter(isAccepted), async batch => {
		const matchStored = await createLoadMatcher(scope, questions, batch, references);
		for (const load of batch) advance(load, () => planRecord(load, matchStored(load)));
	});
	return { policy: chosen ?? policies.latest };
}

/** Saves these loads with the new facilities and customers that they name, so a refused load leaves nothing behind. */
export async function saveLoads(tx, loads) {
	const isUnsaved = record => record.isNew && !record.isSaved;
	const facilities = facilitiesOf(loads).filter(isUnsaved);
	const customers = customersOf(loads).filter(isUnsaved);
	await createFacilities(
		tx,
		facilities.map(facility => facility.input),
	);
	const added = await addCustomersByName(
		tx,
		customers.map(customer => customer.name),
	);
	customers.forEach((customer, index) => (customer.id = added[index].id));

	const inputs = loads.map(({ id, input, customer }) => ({
		...input,
		id,
		...(customer && { customerId: customer.id }),
	}));
	const [created, edited] = [inputs.filter(input => !input.id), inputs.filter(input => input.id)];
	if (created.length) await createLoads(tx, created);
	if (edited.length) await editLoads(tx, edited);
	tx.afterCommit(() => [...facilities, ...customers].forEach(record => (record.isSaved = true)));
}
