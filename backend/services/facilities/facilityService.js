import { Op } from "sequelize";
import { containing } from "../../models/scope.js";
import { timeZonesAt } from "./timeZones.js";

export async function createFacilities(scope, inputs) {
	const zones = await timeZonesAt(inputs);
	const rows = inputs.map((input, index) => ({ ...input, timeZone: zones[index] }));
	return scope.facilities.bulkCreate(rows, { returning: true });
}

export const pageOfFacilities = (scope, { q, ...paging }) =>
	scope.facilities.page(paging, {
		by: "name",
		where: q ? { [Op.or]: [{ name: containing(q) }, { address: containing(q) }] } : {},
		raw: true,
	});
