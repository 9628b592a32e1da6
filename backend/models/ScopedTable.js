import { literal, Op } from "sequelize";
import { conflict, notFound } from "../errors.js";

/** A model's usual methods, held to the rows that a scope may reach and run in its transaction. */
export class ScopedTable {
	#model;
	#scope;

	constructor(model, scope) {
		this.#model = model;
		this.#scope = scope;
	}

	#within({ where = {}, ...options } = {}) {
		const visible = literal(this.#scope.visibleRows(this.#model.tableName));
		return { ...options, where: { [Op.and]: [visible, where] }, transaction: this.#scope.openTransaction };
	}

	#owned(values) {
		return { ...values, companyId: this.#scope.actor?.companyId ?? values.companyId };
	}

	findAll(options) {
		return this.#model.findAll(this.#within(options));
	}

	findOne(options) {
		return this.#model.findOne(this.#within(options));
	}

	/** The row with this id, or a 404. */
	async find(id, options) {
		const row = await this.findOne({ ...options, where: { ...options?.where, id } });
		if (!row) throw notFound(this.#model.options.name.singular.replaceAll("_", " "));
		return row;
	}

	count(options) {
		return this.#model.count(this.#within(options));
	}

	create(values) {
		return this.#model.create(this.#owned(values), { transaction: this.#scope.openTransaction });
	}

	bulkCreate(rows, options) {
		return this.#model.bulkCreate(
			rows.map(values => this.#owned(values)),
			{ returning: false, ...options, transaction: this.#scope.openTransaction },
		);
	}

	/**
	 * `bulkCreate` without model instances, which dominate the CPU time of a large import. Each row needs its `id`,
	 * and an attribute that only some rows have is null in the others.
	 */
	async bulkWrite(rows, { updateOnDuplicate } = {}) {
		if (!rows.length) return;
		const attributes = this.#model.getAttributes();
		const scopedRows = rows.map(values => this.#owned(values));
		const names = Object.keys(attributes).filter(name => scopedRows.some(row => row[name] !== undefined));
		const getColumn = name => attributes[name].field;
		const records = scopedRows.map(row =>
			Object.fromEntries(names.map(name => [getColumn(name), row[name]])),
		);
		const table = this.#model.tableName;
		const columns = names.map(getColumn).join(", ");
		const assignments = updateOnDuplicate?.map(getColumn).map(column => `${column} = excluded.${column}`);
		const conflictClause = assignments ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}` : "";
		await this.#model.sequelize.query(
			`INSERT INTO ${table} (${columns})
			SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1) ${conflictClause}`,
			{ bind: [JSON.stringify(records)], transaction: this.#scope.openTransaction },
		);
	}

	/** Resolves to the rows as they now are. */
	async update(values, where) {
		const [, rows] = await this.#model.update(values, this.#within({ where, returning: true }));
		return rows ?? this.findAll({ where });
	}

	destroy(where) {
		return this.#model.destroy(this.#within({ where }));
	}

	/** Returns `{items, nextCursor}`, ordered by the non-null attribute `by`. A cursor is the last row's id. */
	async page({ limit, cursor }, { by, descending = false, where = {}, ...options }) {
		const table = this.#model.tableName;
		const sortKey = `${table}.${this.#model.getAttributes()[by].field}, ${table}.id`;
		const cursorKey = `SELECT ${sortKey} FROM ${table} WHERE id = ${this.#model.sequelize.escape(cursor)}`;
		const afterCursor = cursor ? [literal(`(${sortKey}) ${descending ? "<" : ">"} (${cursorKey})`)] : [];
		const direction = descending ? "DESC" : "ASC";
		const rows = await this.findAll({
			...options,
			where: { [Op.and]: [where, ...afterCursor] },
			order: [by, "id"].map(attribute => [attribute, direction]),
			limit: limit + 1,
		});
		// A deleted cursor row matches nothing, which would look like the last page.
		if (cursor && rows.length === 0 && (await this.count({ where: { id: cursor } })) === 0) {
			throw conflict("This list has changed. Load it again from the start.");
		}
		return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? rows[limit - 1].id : null };
	}
}
