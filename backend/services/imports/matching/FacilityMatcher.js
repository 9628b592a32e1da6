import { randomUUID } from "node:crypto";
import { dotted } from "@docktally/rules/format";
import { MAX } from "@docktally/rules/limits";
import { metersBetween } from "@docktally/rules/tracker/fixes";
import { inBatches } from "../../inBatches.js";
import { Lookup } from "./Lookup.js";
import { placeKeys } from "./placeKeys.js";
import { answersAmong } from "./Questions.js";
import { findRelevantFacilities } from "./storedFacilities.js";

const SAME_SITE_M = 500;

export const hasPin = place => place.lat !== undefined && !place.approximate;
export const areApart = (one, other) =>
	hasPin(one) && hasPin(other) && metersBetween(one, other) > SAME_SITE_M;
export const isNameOnly = place => !place.address && !hasPin(place);

const serializePlace = ({ name, address, lat, lon }) => [name, address, lat, lon].join("\n");

/** A place with no name is named from its address, and one with no address is at its coordinates. */
function completed(place) {
	const address = place.address || `${place.lat}, ${place.lon}`;
	return {
		...place,
		address,
		name: place.name || address.split(",", 2).join().slice(0, MAX.nameLength).toWellFormed(),
	};
}

/** Finds the facility that a file's place means. One with `isNew` is not yet located or saved. */
export class FacilityMatcher {
	#stored = new Lookup();
	#inFile = new Lookup();
	#settled = new Map();
	#among;
	#questions;

	/** Returns a matcher for `places`, which must include every place that `match` will be given. */
	static async open(scope, questions, places) {
		const distinct = [...new Map(places.map(place => [serializePlace(place), place])).values()];
		const facilities = await findRelevantFacilities(scope, distinct.map(completed), questions.answerIds);
		const matcher = new FacilityMatcher();
		matcher.#questions = questions;
		matcher.#among = answersAmong("facility", facilities, ({ name, address }) => dotted(name, address));
		await inBatches(facilities, batch =>
			batch.forEach(facility => matcher.#stored.add(Object.values(placeKeys(facility).by).flat(), facility)),
		);
		return matcher;
	}

	match(written) {
		if (isNameOnly(written)) return this.#byName(written);
		const text = serializePlace(written);
		if (!this.#settled.has(text)) this.#settled.set(text, this.#byLocation(written));
		return this.#settled.get(text);
	}

	#byLocation(written) {
		const place = completed(written);
		const keys = placeKeys(place);
		// A chain may have several sites in one town, so with no street only the pin tells them apart.
		const identity = keys.hasStreet || !hasPin(place) ? keys.by.nameAndAddress : keys.by.nameAndPin;
		const isSame = facility => keys.hasArea || !areApart(facility, place) || facility.pastFences?.length;
		const facility = this.#inFile.find(identity).find(isSame) ??
			this.#amongStored(place, keys, this.#stored.find(identity).filter(isSame), Boolean(written.name)) ?? {
				...place,
				id: randomUUID(),
				isNew: true,
			};

		if (facility.isNew && !hasPin(facility)) Object.assign(facility, { lat: place.lat, lon: place.lon });
		this.#inFile.add([...identity, ...keys.by.name], facility);
		return facility;
	}

	#amongStored(place, { hasStreet, by }, identical, isNamed) {
		const near = (...keys) => this.#stored.find(keys.flat()).filter(facility => !areApart(facility, place));
		// What the file leaves out can't disagree.
		const agreeing = hasStreet ? near(isNamed ? [] : by.address) : near(by.nameAndArea, by.nameAndBlock);
		const sure = identical.length ? identical : agreeing;
		if (sure.length === 1) return sure[0];

		const candidates = sure.length
			? sure
			: near(by.address, by.nameAndArea, by.nameAndBlock, by.nameAndStreet);
		if (!candidates.length) return null;
		return this.#questions.ask(this.#among, {
			subject: String([by.nameAndAddress, by.nameAndPin]),
			cell: place.cell,
			prompt: `Is “${dotted(isNamed && place.name, place.address)}” a facility that you already have?`,
			candidates,
			mayBeNew: !identical.length,
		});
	}

	#byName({ name, cell }) {
		const keys = placeKeys({ name, address: "" }).by.name;
		const [inFile, stored] = [this.#inFile.find(keys), this.#stored.find(keys)];
		const found = [...new Set([...inFile, ...stored])];
		if (found.length === 1) return found[0];
		const doubt = found.length
			? `Several facilities are called “${name}”`
			: `No facility is called “${name}”`;
		return this.#questions.ask(this.#among, {
			subject: found.length ? `${keys} ${cell.row} ${cell.heading}` : keys[0],
			cell,
			prompt: `${doubt}, and the file gives no address. Which is it?`,
			candidates: stored,
			once: found.length > 0,
		});
	}
}
