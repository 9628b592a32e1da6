import { addressKey, splitAddress } from "../../geocode/addressKey.js";
import { nameKey } from "./nameKeys.js";

const keyOf = (...parts) => parts.every(Boolean) && parts.join("|");

/** What a place's address holds, and the lists of keys to look the place up `by`. */
export function placeKeys({ name, address, lat, lon, pastFences = [] }) {
	const { beforeState, state, zip } = splitAddress(address);
	const [first, ...rest] = address.split(",");
	const hasStreet = /\d[^a-z]*[a-z]/i.test(first) || /[a-z]/i.test(rest[1] ?? "");
	const street = hasStreet && addressKey(first);
	const line = [...beforeState, state].join(" ");
	const town = splitAddress(hasStreet ? rest.join() : address).words.join(" ");
	const named = nameKey(name);
	const pins = lat === undefined ? [] : [{ lat, lon }, ...pastFences];
	// Either the town or the ZIP settles where a street is.
	const addresses = [keyOf("line", street && line, state ?? zip), keyOf("street", street, zip)];

	return {
		hasStreet,
		hasArea: Boolean(town || zip),
		by: {
			name: [keyOf("name", named)],
			address: addresses,
			nameAndAddress: [`whole|${line}|${zip}`, ...addresses].map(key => keyOf(key, named)),
			nameAndStreet: [keyOf("on", street, named)],
			nameAndArea: [keyOf("town", town, named), keyOf("zip", zip, named)],
			nameAndPin: pins.map(pin => keyOf("pin", pin.lat.toFixed(4), pin.lon.toFixed(4), named)),
			// A block is about a kilometer square.
			nameAndBlock: pins.map(pin => keyOf("block", pin.lat.toFixed(2), pin.lon.toFixed(2), named)),
		},
	};
}
