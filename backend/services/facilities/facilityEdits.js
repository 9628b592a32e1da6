import { Transaction } from "sequelize";
import { notFound } from "../../errors.js";
import { inBatches } from "../inBatches.js";
import { facilityJson } from "./facilityJson.js";
import { searchTextOf } from "./facilitySearch.js";
import { updatePendingStops } from "./pendingStops.js";
import { findTimeZones } from "./timeZones.js";

const PIN = ["lat", "lon"];
const FENCE = [...PIN, "radiusM", "approximate"];
const EDITABLE = ["name", "address", ...FENCE];

const differ = (fields, one, other) => fields.some(field => one[field] !== other[field]);

const pick = (fields, source) =>
	Object.fromEntries(
		fields.filter(field => source[field] !== undefined).map(field => [field, source[field]]),
	);

function planChange(before, edit) {
	const after = { ...before, ...pick(EDITABLE, edit) };
	// Moving a guessed pin places it, unless the edit says that it is still a guess.
	if (differ(PIN, before, after)) after.approximate = edit.approximate ?? false;
	const fenceMoved = differ(FENCE, before, after);
	if (fenceMoved) after.pastFences = [...before.pastFences, pick(FENCE, before)];
	return { before, after: { ...after, searchText: searchTextOf(after) }, fenceMoved };
}

const isRealChange = ({ before, after }) => differ(EDITABLE, before, after);

async function saveBatch(tx, edits) {
	const rows = await tx.facilities.findAll({
		where: { id: edits.map(edit => edit.id) },
		order: ["id"],
		lock: Transaction.LOCK.NO_KEY_UPDATE,
		raw: true,
	});
	const stored = new Map(rows.map(row => [row.id, row]));
	if (edits.some(edit => !stored.has(edit.id))) throw notFound("facility");

	const changes = edits.map(edit => planChange(stored.get(edit.id), edit));
	const changed = changes.filter(isRealChange).map(change => change.after);
	const zones = await findTimeZones(changed);
	changed.forEach((facility, index) => (facility.timeZone = zones[index]));
	await tx.facilities.bulkCreate(changed, {
		updateOnDuplicate: [...EDITABLE, "timeZone", "pastFences", "searchText"],
	});
	return changes;
}

/**
 * Applies `{id, ...fields}` edits, one to a facility, and returns the facilities in the same order.
 * A stop that a truck has reached keeps the facility as it was then.
 */
export const editFacilities = (scope, edits) =>
	scope.transaction(async tx => {
		const changes = await inBatches(edits, batch => saveBatch(tx, batch));
		await updatePendingStops(tx, changes.filter(isRealChange));
		return changes.map(change => facilityJson(change.after));
	});
