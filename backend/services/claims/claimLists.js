import { AGE_BANDS, UNPAID_STATUSES } from "@docktally/rules/claimLedger";
import { DAY } from "@docktally/rules/units";
import { literal, Op } from "sequelize";
import { containing } from "../../models/scope.js";
import { CLAIMABLE } from "./claimable.js";

const SEARCHED_ON_A_LOAD = ["reference", "customerReference", "$customer.name$", "$driver.name$"];

const daysAgo = days => new Date(Date.now() - days * DAY);

const unpaidFor = ({ from, to }) => ({
	status: UNPAID_STATUSES,
	sentAt: { [Op.lte]: daysAgo(from), ...(to && { [Op.gt]: daysAgo(to + 1) }) },
});

/** Newest first, except that unpaid claims come oldest first, as they are chased. */
export function pageOfClaims(scope, { status, age, customerId, q, ...paging }) {
	const chasing = status === "unpaid" || Boolean(age);
	const filters = [
		status && { status: status === "unpaid" ? UNPAID_STATUSES : status },
		age && unpaidFor(AGE_BANDS[age]),
		customerId && { customerId },
		q && { searchText: containing(q) },
	];
	return scope.claims.page(paging, {
		by: chasing ? "sentAt" : "number",
		descending: !chasing,
		where: { [Op.and]: filters.filter(Boolean) },
		attributes: { exclude: ["searchText", "corrections", "frozen", "packetKey"] },
		include: [
			{ association: "load", attributes: ["reference"] },
			{ association: "customer", attributes: ["name"] },
		],
		raw: true,
		nest: true,
	});
}

export const pageOfReadyLoads = (scope, { q, ...paging }) =>
	scope.loads.page(paging, {
		by: "closedAt",
		descending: true,
		where: {
			[Op.and]: [
				literal(CLAIMABLE),
				q ? { [Op.or]: SEARCHED_ON_A_LOAD.map(field => ({ [field]: containing(q) })) } : {},
			],
		},
		attributes: ["id", "reference", "customerReference", "completedAt", "cancelledAt", "unclaimedCents"],
		include: [
			{ association: "driver", attributes: ["name"] },
			{ association: "customer", attributes: ["name", "claimWindowHours"] },
		],
		raw: true,
		nest: true,
	});
