import { find, setCache } from "geo-tz";
import { LRUCache } from "lru-cache";

// geo-tz keeps every border that it has read unless it is given a bounded cache.
setCache({ store: new LRUCache({ max: 200 }) });

export default function findTimeZones(points) {
	return points.map(({ lat, lon }) => find(lat, lon)[0]);
}
