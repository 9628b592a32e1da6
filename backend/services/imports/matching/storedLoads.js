import { dotted } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { Op } from "sequelize";
import { findLoads } from "../../loads/loadReader.js";
import { answersAmong } from "./Questions.js";

const LONGEST_PADDED = 10;

const withZeros = reference =>
	/^[1-9]\d*$/.test(reference)
		? Array.from(
				{ length: LONGEST_PADDED - reference.length },
				(_, index) => "0".repeat(index + 1) + reference,
			)
		: [];

const spellings = reference => [reference, reference.toUpperCase(), reference.toLowerCase()];

/** Gives `match(load)`, the newest uncancelled load with the reference of one of these loads of a file, if any. */
export async function storedLoadMatcher(scope, questions, loads, allReferences) {
	const references = loads.flatMap(({ values: { reference } }) => [
		...spellings(reference),
		...withZeros(reference),
	]);
	const stored = await findLoads(scope, {
		where: { reference: [...new Set(references)], status: { [Op.ne]: "cancelled" } },
		order: ["reference", "createdAt"],
	});
	const newest = new Map(stored.map(load => [load.reference, load]));
	const storedAs = written => written.map(reference => newest.get(reference)).filter(Boolean);

	return function match({ values: { reference }, cells }) {
		const [same] = storedAs(spellings(reference));
		// Saving a CSV file from Excel drops leading zeros, which would otherwise double every load.
		const candidates = storedAs(withZeros(reference).filter(padded => !allReferences.has(padded)));
		if (same || !candidates.length) return same;
		const among = answersAmong("load", candidates, load => dotted(load.reference, laneLabel(load)));
		const prompt = `Is ${reference} load ${candidates[0].reference}, without its zeros?`;
		return questions.ask(among, {
			subject: reference,
			cell: cells.reference,
			prompt,
			candidates,
			mayBeNew: true,
			once: true,
		});
	};
}
