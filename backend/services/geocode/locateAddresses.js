import { inBatches } from "../inBatches.js";
import { openGazetteer } from "./gazetteer.js";
import { readAddress } from "./readAddress.js";
import { matchStreets } from "./streetAddresses.js";

/**
 * `{lat, lon, approximate}` for each address: exact where the operator's list has it, else the centre
 * of its ZIP or town. Null where it names neither.
 */
export const locateAddresses = (scope, texts) =>
	inBatches(texts, async batch => {
		const gazetteer = await openGazetteer();
		const addresses = batch.map(text => readAddress(gazetteer, text));
		const streets = await matchStreets(scope, addresses);
		return addresses.map(({ centre }, index) => {
			const place = streets[index] ?? centre;
			return place ? { lat: place.lat, lon: place.lon, approximate: !streets[index] } : null;
		});
	});
