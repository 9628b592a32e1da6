import { hash } from "node:crypto";
import { RowFault } from "../RowFault.js";

const NEW = "new";
const MOST_OPTIONS = 4;

/** The stored records that may answer one kind of question. */
export const answersAmong = (kind, records, label) => ({
	kind,
	label,
	byId: new Map(records.map(record => [record.id, record])),
});

/** The doubtful matches of one file, and the answers that the dispatcher has given. */
export class Questions {
	#answers;
	#asked = new Map();

	constructor(answers) {
		this.#answers = answers;
	}

	/**
	 * The record chosen for `subject`, or null for a new one. With no answer yet, it refuses the row.
	 * `mayBeNew` offers a new record, and `once` is for an answer that may not hold for the next file.
	 */
	ask(among, { subject, cell, prompt, candidates, mayBeNew, once }) {
		const key = `${among.kind}-${hash("sha256", subject).slice(0, 16)}`;
		const chosen = among.byId.get(this.#answers[key]);
		const answer = chosen?.id ?? (mayBeNew && this.#answers[key] === NEW ? NEW : null);
		if (!this.#asked.has(key)) {
			const offered = new Set([...candidates.slice(0, MOST_OPTIONS), chosen].filter(Boolean));
			const options = [...offered].map(record => ({ value: record.id, label: among.label(record) }));
			if (mayBeNew) options.push({ value: NEW, label: "No, add it" });
			this.#asked.set(key, { key, kind: among.kind, row: cell.row, prompt, options, answer, once });
		}
		if (!answer) throw new RowFault(cell.row, `${cell.heading}: ${prompt}`, "answer");
		return chosen ?? null;
	}

	get answerIds() {
		return new Set(Object.values(this.#answers));
	}

	get all() {
		return [...this.#asked.values()];
	}

	/** The answers that will hold for the next file too, as `[key, id]`. */
	get lasting() {
		return this.all
			.filter(({ answer, once }) => answer && answer !== NEW && !once)
			.map(({ key, answer }) => [key, answer]);
	}
}
