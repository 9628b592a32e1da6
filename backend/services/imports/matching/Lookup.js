// A chain may have thousands of sites under one key, and a few are enough to show that there is doubt.
const MOST_FOUND = 25;

/** Records under any number of keys each. A key that is not set finds nothing. */
export class Lookup {
	#records = new Map();

	add(keys, record) {
		for (const key of keys.filter(Boolean)) {
			if (!this.#records.has(key)) this.#records.set(key, [record]);
			const list = this.#records.get(key);
			if (list.length < MOST_FOUND && !list.includes(record)) list.push(record);
		}
	}

	/** The records under any of these keys. */
	find(keys) {
		return [...new Set(keys.flatMap(key => this.#records.get(key) ?? []))];
	}
}
