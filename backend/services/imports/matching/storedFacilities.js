import { shortWords } from "../../geocode/addressKey.js";
import { inBatches } from "../../inBatches.js";
import { nameKey } from "./nameKeys.js";

// Two places share a key from `placeKeys` only if they share one of these, which cost far less.
const getCoarseKeys = ({ name, address }) => [nameKey(name), shortWords(address).slice(0, 2).join()];

/** The company's facilities that could match one of `places`, and those whose ids are in `answerIds`. */
export async function findRelevantFacilities(scope, places, answerIds) {
	const fileKeys = new Set();
	await inBatches(places, batch => {
		for (const key of batch.flatMap(getCoarseKeys)) fileKeys.add(key);
	});
	const isRelevant = facility =>
		answerIds.has(facility.id) || getCoarseKeys(facility).some(key => fileKeys.has(key));

	const options = { order: ["name", "id"], raw: true };
	const facilities = await scope.facilities.findAll({ ...options, attributes: ["id", "name", "address"] });
	const ids = await inBatches(facilities, batch => batch.filter(isRelevant).map(facility => facility.id));
	const attributes = { exclude: ["companyId", "searchText"] };
	return inBatches(ids, batch => scope.facilities.findAll({ ...options, attributes, where: { id: batch } }));
}
