import { dotted } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { findLoadRows } from "../../loads/loadReader.js";
import { answersAmong } from "./Questions.js";

// For each stored spelling of a reference, the newest load, with uncancelled loads first.
const CANDIDATES_SQL = `
	SELECT DISTINCT ON (written, lower(reference)) written, id, lower(reference) = lower(written) AS "isExact"
	FROM unnest($1::text[]) written
	JOIN loads ON ltrim(lower(reference), '0') = ltrim(lower(written), '0')
	ORDER BY written, lower(reference), status = 'cancelled', reference <> written, created_at DESC`;

/** Maps each of `references` to the stored loads that differ from it by no more than case and leading zeros. */
async function findCandidates(scope, references) {
	const matches = await scope.select(CANDIDATES_SQL, [references]);
	const rows = await findLoadRows(scope, { where: { id: matches.map(match => match.id) } });
	const loadsById = new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
	const candidates = new Map(references.map(reference => [reference, []]));
	for (const { written, id, isExact } of matches)
		candidates.get(written).push({ load: loadsById.get(id), isExact });
	return candidates;
}

/** Returns `match(load)`, which finds the stored load for one of `loads`. It may be a cancelled one. */
export async function createLoadMatcher(scope, questions, loads, allReferences) {
	const candidatesByReference = await findCandidates(
		scope,
		loads.map(load => load.values.reference),
	);

	return function match({ values: { reference }, cells }) {
		const found = candidatesByReference.get(reference);
		const exact = found.find(candidate => candidate.isExact);
		if (exact) return exact.load;

		// Saving a CSV file from Excel drops a number's leading zeros, which would otherwise duplicate every load.
		if (!/^[1-9]\d*$/.test(reference)) return undefined;
		const candidates = found.map(({ load }) => load).filter(load => !allReferences.has(load.reference));
		if (!candidates.length) return undefined;
		const among = answersAmong("load", candidates, load => dotted(load.reference, laneLabel(load)));
		return questions.ask(among, {
			subject: reference,
			cell: cells.reference,
			prompt: `Is ${reference} load ${candidates[0].reference}, without its zeros?`,
			candidates,
			mayBeNew: true,
			once: true,
		});
	};
}
