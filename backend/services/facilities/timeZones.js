import { find, setCache } from "geo-tz";
import { LRUCache } from "lru-cache";
import { inBatches } from "../inBatches.js";

// geo-tz keeps every border that it has read unless it is given a bounded cache.
setCache({ store: new LRUCache({ max: 200 }) });

/** The time zone of each `{lat, lon}`. */
export const findTimeZones = places =>
	inBatches(places, batch => batch.map(({ lat, lon }) => find(lat, lon)[0]));
