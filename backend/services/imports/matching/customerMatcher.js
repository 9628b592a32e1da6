import { randomUUID } from "node:crypto";
import { dotted } from "@docktally/rules/format";
import { inBatches } from "../../inBatches.js";
import { Lookup } from "./Lookup.js";
import { likenessKeys, nameKey } from "./nameKeys.js";
import { answersAmong } from "./Questions.js";

/** Gives `match(load)`, the customer that a file's load names, if any. One with `isNew` is not yet saved. */
export async function customerMatcher(scope, questions) {
	const customers = await scope.customers.findAll({
		attributes: ["id", "name", "email", "policy"],
		order: ["name"],
		raw: true,
	});
	const among = answersAmong("customer", customers, ({ name, email }) => dotted(name, email));
	const [exact, alike] = [new Lookup(), new Lookup()];
	await inBatches(customers, batch => {
		for (const customer of batch) {
			exact.add([nameKey(customer.name)], customer);
			alike.add(likenessKeys(customer.name), customer);
		}
	});

	return function match({ values: { customer: name }, cells, stored }) {
		if (!name) return among.byId.get(stored?.customerId);
		const subject = nameKey(name);
		const found = exact.find([subject]);
		if (found.length === 1) return found[0];

		const doubt = found.length
			? { candidates: found, prompt: `Several customers are called “${name}”. Which is it?` }
			: {
					candidates: alike.find(likenessKeys(name)),
					prompt: `Is “${name}” a customer that you already have?`,
					mayBeNew: true,
				};
		const chosen =
			doubt.candidates.length > 0 && questions.ask(among, { subject, cell: cells.customer, ...doubt });
		if (chosen) return chosen;

		const added = { id: randomUUID(), name, isNew: true };
		exact.add([subject], added);
		return added;
	};
}
