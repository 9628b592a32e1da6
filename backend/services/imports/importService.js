import pLimit from "p-limit";
import { badField, Refusal } from "../../errors.js";
import { offThread } from "../../workers/pools.js";
import { broadcast, sessionRoom } from "../broadcast.js";
import { inBatches } from "../inBatches.js";
import { planFacilities, saveFacilities } from "./facilityImport.js";
import { recallChoices, rememberChoices } from "./importChoices.js";
import { importSummary } from "./importSummary.js";
import { planLoads, saveLoads } from "./loadImport.js";
import { Questions } from "./matching/Questions.js";
import { needsSaving, rejectedRows } from "./records.js";
import { RowFault } from "./RowFault.js";

const KINDS = {
	loads: { plan: planLoads, save: saveLoads },
	facilities: { plan: planFacilities, save: saveFacilities },
};

// An import holds its file in memory, and a real one two connections, so a process takes few at a time.
const previews = pLimit(2);
const imports = pLimit(2);

async function planImport(scope, request) {
	const { kind, bytes, mapping, answers, withCells } = request;
	const remembered = await recallChoices(scope);
	const { refusal, ...file } = await offThread("import", {
		kind,
		bytes,
		mapping,
		layouts: remembered,
		withCells,
	});
	if (refusal) throw new Refusal(refusal.status, refusal.message, refusal);
	const questions = new Questions({ ...remembered, ...answers });
	return { kind, ...file, questions, ...(await KINDS[kind].plan(scope, file.records, questions, request)) };
}

/** A batch is one transaction. If a load has moved on since it was planned, the others go in without it. */
async function saveBatch(scope, save, records) {
	try {
		await scope.transaction(tx => save(tx, records));
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		if (records.length === 1) records[0].fault = new RowFault(records[0].rows[0], error.message);
		else for (const record of records) await saveBatch(scope, save, [record]);
	}
}

async function savePlan(scope, { kind, records }) {
	const unsaved = records.filter(needsSaving);
	const { sessionId } = scope.actor;
	let done = 0;
	await inBatches(unsaved, async batch => {
		await saveBatch(scope, KINDS[kind].save, batch);
		done += batch.length;
		if (sessionId)
			broadcast(scope, [sessionRoom(sessionId)], "import:progress", { done, total: unsaved.length });
	});
}

/** A company's imports take turns, in every process. The outer transaction only holds the turn. */
const importInTurn = (scope, request) =>
	scope.transaction(async turn => {
		await turn.select("SELECT pg_advisory_xact_lock(hashtext('import'), hashtext($1))", [
			scope.actor.companyId,
		]);
		const plan = await planImport(scope, request);
		if (plan.missing) throw badField("file", `${plan.missing} Give it a usual heading, or send a mapping.`);
		await rememberChoices(scope, plan, request);
		await savePlan(scope, plan);
		return plan;
	});

/** Imports `{kind, bytes, mapping?, answers?, policy?}`, or with `dryRun` only says what that would do. */
export const runImport = async (scope, request) =>
	importSummary(
		await (request.dryRun ? previews(planImport, scope, request) : imports(importInTurn, scope, request)),
	);

/** The rows that a file has refused, with each one's reason, ready to be corrected and imported again. */
export async function findRefusedRows(scope, request) {
	const { columns, rows, records } = await previews(planImport, scope, { ...request, withCells: true });
	const cellsOf = new Map(rows.map(({ number, cells }) => [number, cells]));
	return {
		headings: ["Refused row", "Reason", ...columns.map(column => column.heading)],
		rows: rejectedRows(records).map(({ row, message }) => [
			row,
			message,
			...Object.assign(
				columns.map(() => ""),
				cellsOf.get(row),
			),
		]),
	};
}
