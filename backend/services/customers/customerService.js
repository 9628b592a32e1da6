import { Op } from "sequelize";
import { containing } from "../../models/scope.js";
import { requireMail } from "../mailService.js";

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

export async function changeCustomer(scope, id, changes) {
	const before = await scope.customers.find(id);
	if (changes.noticesOn && !before.noticesOn) await requireMail(scope);
	const [customer] = await scope.customers.update(changes, { id });
	return customer;
}
