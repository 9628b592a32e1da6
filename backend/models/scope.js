import { Op, QueryTypes } from "sequelize";
import { sequelize } from "../config/database.js";
import { models } from "./index.js";
import { ScopedTable } from "./ScopedTable.js";
import { visibleRows } from "./visibleRows.js";

const TABLES = Object.values(models).map(model => model.tableName);
const TABLE_NAME = new RegExp(`\\b(${TABLES.join("|")})\\b`, "g");

/**
 * The only way from a service to the database. `scope.loads`, `scope.stopEvents` and the rest hold
 * just the rows that the actor may reach, so a new query can't forget to ask whose they are.
 */
class Scope {
	constructor(actor, openTransaction) {
		this.actor = actor;
		this.openTransaction = openTransaction;
	}

	visibleRows(table) {
		return this.actor === null ? "true" : visibleRows(table, this.actor);
	}

	/** Calls `work` with this scope inside a transaction, the open one if there is one. */
	transaction(work) {
		if (this.openTransaction) return work(this);
		return sequelize.transaction(transaction => work(new Scope(this.actor, transaction)));
	}

	afterCommit(action) {
		if (this.openTransaction) this.openTransaction.afterCommit(action);
		else action();
	}

	/** The whole company's rows, in the same transaction, for work done on a driver's behalf. */
	get wholeCompany() {
		return new Scope({ companyId: this.actor.companyId }, this.openTransaction);
	}

	/** Rows of a hand-written SELECT. Each table that it names is shadowed by that table's visible rows. */
	select(sql, bind) {
		const shadows = [...new Set(this.actor && sql.match(TABLE_NAME))].map(
			table =>
				`${table} AS NOT MATERIALIZED (SELECT * FROM public.${table} WHERE ${this.visibleRows(table)})`,
		);
		const scoped = shadows.length ? `WITH ${shadows.join(", ")} ${sql.replace(/^\s*WITH\b/i, ",")}` : sql;
		return sequelize.query(scoped, { bind, type: QueryTypes.SELECT, transaction: this.openTransaction });
	}
}

for (const model of Object.values(models)) {
	const name = model.tableName.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
	Object.defineProperty(Scope.prototype, name, {
		get() {
			return new ScopedTable(model, this);
		},
	});
}

/** The scope of a user, of an API key, or of a company's own background work: `{companyId, id?, role?}`. */
export const scopeOf = actor => new Scope({ ...actor });

/** For the few jobs that come before a company is known: signing up, signing in, the operator's commands. */
export const everyCompany = new Scope(null);

/** A condition for text that holds these words in any letter case, with % and _ taken literally. */
export const containing = words => ({ [Op.iLike]: `%${words.replace(/[\\%_]/g, "\\$&")}%` });
