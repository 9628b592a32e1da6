import { Op } from "sequelize";
import { conflict } from "../../errors.js";
import { findLoadRows } from "./loadReader.js";

// Transactions commit out of order, so "changed after this time" would skip one that was slow to commit.
// A look is remembered as PostgreSQL's snapshot instead: it saw those before `next` that were not `running`.
async function currentSnapshot(scope) {
	const [{ snapshot }] = await scope.select("SELECT pg_current_snapshot()::text AS snapshot");
	const [, next, ...running] = snapshot.match(/\d+/g).map(Number);
	return { next, running };
}

const seenBy = ({ next, running }) => ({ changedIn: { [Op.lt]: next, [Op.notIn]: [next, ...running] } });
const missedBy = ({ next, running }) => ({
	[Op.or]: [{ changedIn: { [Op.gte]: next } }, { changedIn: running }],
});

const following = ({ changedIn, id }) => ({
	changedIn: { [Op.gte]: changedIn },
	[Op.or]: [{ changedIn: { [Op.gt]: changedIn } }, { id: { [Op.gt]: id } }],
});

/** The loads that changed between the last look and this one, as they now are. With no cursor, every load. */
export async function pageOfChanges(scope, { limit, cursor = {} }) {
	const now = await currentSnapshot(scope);
	const { since, until = now, after } = cursor;
	if (since?.next > now.next)
		throw conflict("This cursor is from another database. Start again without one.");

	const rows = await findLoadRows(scope, {
		where: {
			[Op.and]: [since && missedBy(since), since && seenBy(until), after && following(after)].filter(Boolean),
		},
		order: ["changedIn", "id"],
		limit: limit + 1,
	});
	const last = rows.length > limit && rows[limit - 1];
	const position = last
		? { since, until, after: { changedIn: last.changedIn, id: last.id } }
		: { since: until };
	const resumeCursor = Buffer.from(JSON.stringify(position)).toString("base64url");
	return {
		items: rows.slice(0, limit).map(row => JSON.parse(row.json)),
		nextCursor: last ? resumeCursor : null,
		resumeCursor,
	};
}
