import { literal } from "sequelize";
import { notFound } from "../../errors.js";

/** A load with its events, documents, notices and claim, as JSON text. */
export async function loadJson(scope, id) {
	const [load] = await scope.select("SELECT load_detail_json(loads) AS json FROM loads WHERE id = $1", [id]);
	if (!load) throw notFound("load");
	return load.json;
}

export const findLoad = async (scope, id) => JSON.parse(await loadJson(scope, id));

/** Returns the loads that match the findAll `options`, each with its events, documents, notices and claim. */
export async function findLoads(scope, options) {
	const attributes = [[literal("load_detail_json(loads)"), "json"]];
	const rows = await scope.loads.findAll({ ...options, attributes, raw: true });
	return rows.map(row => JSON.parse(row.json));
}

/** Returns `{id, changedIn, json}` for each load that matches the findAll `options`. `json` is the list shape. */
export function findLoadRows(scope, options) {
	const attributes = ["id", "changedIn", [literal("(SELECT * FROM build_load_json(loads))"), "json"]];
	return scope.loads.findAll({ ...options, attributes, raw: true });
}

async function lockWhere(tx, condition, id) {
	const [row] = await tx.select(`SELECT locked_load_json(loads) AS json FROM loads WHERE ${condition}`, [id]);
	const load = row && JSON.parse(row.json);
	// The load may have gone to another driver while this waited for the lock.
	if (!load || (tx.actor.role === "driver" && load.driverId !== tx.actor.id)) throw notFound("load");
	return load;
}

/** The load, locked until the transaction ends. Whatever changes a load or its record starts here. */
export const lockLoad = (tx, id) => lockWhere(tx, "id = $1", id);

/** Several loads by id, locked in one order so that two callers can't deadlock. */
export async function lockLoads(tx, ids) {
	const rows = await tx.select(
		"SELECT id, locked_load_json(loads) AS json FROM loads WHERE id = ANY($1) ORDER BY id",
		[ids],
	);
	if (rows.length < ids.length) throw notFound("load");
	return new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
}

export const lockLoadOfStop = (tx, stopId) => lockWhere(tx, "id = load_of_stop($1)", stopId);

export async function findLatestPolicy(scope) {
	const load = await scope.loads.findOne({ attributes: ["policy"], order: [["createdAt", "DESC"]] });
	return load?.policy ?? null;
}
