import { findLoad } from "../loads/loadReader.js";
import { findCompany } from "./companyService.js";

/** What a draft is made from, and what sending freezes. */
async function liveRecord(scope, loadId) {
	const { claim, updatedAt, ...load } = await findLoad(scope, loadId);
	const attributes = ["id", "name", "email", "claimWindowHours"];
	return {
		load,
		company: await findCompany(scope),
		customer: load.customerId && (await scope.customers.find(load.customerId, { attributes, raw: true })),
	};
}

const entriesOf = (scope, claimId) =>
	scope.claimEntries.findAll({
		where: { claimId },
		attributes: { exclude: ["companyId", "claimId"] },
		include: { association: "user", attributes: ["name"] },
		order: [["enteredAt", "ASC"]],
		raw: true,
		nest: true,
	});

/** A claim with its `load` as recorded, its `company`, `customer` and `entries`, and the `recipient` of its mail. */
export async function findClaim(scope, id) {
	const { frozen, searchText, ...claim } = await scope.claims.find(id, { raw: true });
	const record = frozen ?? (await liveRecord(scope, claim.loadId));
	const entries = await entriesOf(scope, id);
	const lastUsed = entries.findLast(entry => entry.recipient)?.recipient;
	return {
		...claim,
		...record,
		entries,
		recipient: lastUsed ?? record.customer?.email ?? record.load.contactEmail,
	};
}
