import { HOUR } from "@docktally/rules/units";
import { literal, Op } from "sequelize";
import { badField } from "../../errors.js";
import { containing } from "../../models/scope.js";
import { CLAIMABLE } from "../claims/claimable.js";
import { announceLoads } from "../loads/loadChanges.js";
import { requireMail } from "../mailService.js";
import { reviewMailSoon } from "../notices/mailSchedule.js";

export const INCOMPLETE = { email: null };

export const pageOfCustomers = (scope, { q, show, ...paging }) =>
	scope.customers.page(paging, {
		by: "name",
		where: {
			...(q && { [Op.or]: [{ name: containing(q) }, { email: containing(q) }] }),
			...(show === "incomplete" && INCOMPLETE),
		},
		raw: true,
	});

export async function createCustomer(scope, input) {
	if (input.noticesOn) await requireMail(scope);
	return scope.customers.create(input);
}

/** Adds customers known only by name, for a dispatcher to complete. Returns them in the same order. */
export const addCustomersByName = (scope, names) =>
	scope.customers.bulkCreate(
		names.map(name => ({ name })),
		{ fields: ["id", "companyId", "name"], returning: true },
	);

function loadsStillMailed(scope, { id, claimWindowHours }) {
	const inClaimWindow = { closedAt: { [Op.gt]: new Date(Date.now() - (claimWindowHours ?? 0) * HOUR) } };
	return scope.loads.findAll({
		attributes: ["id", "driverId"],
		where: {
			customerId: id,
			[Op.or]: [{ status: "active" }, { [Op.and]: [literal(CLAIMABLE), inClaimWindow] }],
		},
		raw: true,
	});
}

/** New settings apply at once to the customer's trucks on site. Loads keep their own terms. */
export async function changeCustomer(scope, id, changes) {
	const before = await scope.customers.find(id);
	const turnedOn = changes.noticesOn && !before.noticesOn;
	if (turnedOn && !before.email && !changes.email)
		throw badField("email", "Add an address before turning notices on.");
	if (turnedOn) await requireMail(scope);
	return scope.transaction(async tx => {
		const [customer] = await tx.customers.update(
			{ ...changes, ...(turnedOn && { noticesSince: new Date() }) },
			{ id },
		);
		const loads = await loadsStillMailed(tx, customer);
		await reviewMailSoon(tx, loads);
		announceLoads(tx, loads);
		return customer;
	});
}
