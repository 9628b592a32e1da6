const DECIMAL = String.raw`[+-]?\d{1,3}(?:\.\d+)?`;
const SIXTIETHS = String.raw`[0-5]?\d(?:\.\d+)?`;
const ANGLE = `(${DECIMAL})(?: (${SIXTIETHS}))?(?: (${SIXTIETHS}))?`;

// A bare pair needs its decimals, or "12 45" in an address would be a place at sea.
const SIGNED_PAIR = /^([+-]?\d{1,3}\.\d+) ([+-]?\d{1,3}\.\d+)$/;
const COMMA_PAIR = new RegExp(String.raw`^(${DECIMAL}),\s*(${DECIMAL})$`);
const SIDES_LAST = new RegExp(`^${ANGLE} ([NSEW]) ${ANGLE} ([NSEW])$`);
const SIDES_FIRST = /^([NSEW]) ([^NSEW]+) ([NSEW]) ([^NSEW]+)$/;
const LINK = /^(https?:|geo:|[\w.]+\.[a-z]+\/)/i;

export const isOnEarth = ({ lat, lon }) =>
	[lat, lon].every(Number.isFinite) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

const point = (lat, lon) => [{ lat: Number(lat), lon: Number(lon) }].find(isOnEarth);

/** To about ten centimetres. */
export const roundDegrees = degrees => Number(degrees.toFixed(6));

function toDegrees([degrees, minutes = 0, seconds = 0, side]) {
	const size = roundDegrees(Math.abs(degrees) + minutes / 60 + seconds / 3600);
	return "SW".includes(side) ? -size : size;
}

function readPair(text) {
	const bare = text
		.toUpperCase()
		.replace(/[−–]/g, "-")
		.replace(/\b(LAT(ITUDE)?|LO?NG?|LONGITUDE)\b|[°º˚'′’"″”(),;:=]/g, " ")
		.replace(/[NSEW]/g, " $& ")
		.replace(/\s+/g, " ")
		.trim();
	const signed = SIGNED_PAIR.exec(bare) ?? COMMA_PAIR.exec(text);
	if (signed) return point(signed[1], signed[2]);

	const parts = SIDES_LAST.exec(bare.replace(SIDES_FIRST, "$2 $1 $4 $3"));
	// With no decimals or minutes, "50 N 100 W" is a street address in Utah.
	if (!parts || /^\d+ . \d+ .$/.test(bare)) return undefined;
	const angles = [parts.slice(1, 5), parts.slice(5)];
	const [lat, lon] = ["NS", "EW"].map(sides => angles.find(angle => sides.includes(angle[3])));
	return lat && lon && point(toDegrees(lat), toDegrees(lon));
}

function decoded(link) {
	try {
		return decodeURIComponent(link.replaceAll("+", " "));
	} catch {
		return link;
	}
}

const lastOf = pattern => new RegExp(`^.*${pattern}`, "i");
const parameter = names => lastOf(`[?&](?:${names})=(?:loc:)?([^&#(]+)`);

// Each is a pattern and how its groups make a pair. A link's marked place comes before the middle of its view.
const LINK_PARTS = [
	[lastOf(`!3d(${DECIMAL})!4d(${DECIMAL})`)],
	[lastOf(`!2m2!1d(${DECIMAL})!2d(${DECIMAL})`), "lonFirst"],
	[lastOf(`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`)],
	[lastOf(`[?&]mlon=(${DECIMAL})&mlat=(${DECIMAL})`), "lonFirst"],
	[parameter("destination|daddr")],
	[parameter("q|query|coordinate")],
	[lastOf("/(?:place|search)/([^/?]+)")],
	[parameter("ll|center")],
	[/^geo:(?!0,0\b(?!\.))([^,]+),([^,;?]+)/i],
	// The middle of a whole route is nowhere near its end.
	[new RegExp(`^(?!.*/dir).*(?:/@|map=[\\d.]+/)(${DECIMAL})[,/](${DECIMAL})`)],
];

function readLink(link) {
	return LINK_PARTS.map(([pattern, lonFirst]) => {
		const groups = pattern.exec(link)?.slice(1);
		return groups && readPair((lonFirst ? groups.reverse() : groups).join().trim());
	}).find(Boolean);
}

export const isLink = text => LINK.test(text.trim());

/**
 * `{lat, lon}` from decimal degrees, from degrees, minutes and seconds, or from a Google, Apple,
 * OpenStreetMap or geo: link. Undefined for anything else.
 */
export const parseCoordinates = text =>
	isLink(text) ? readLink(decoded(text.trim())) : readPair(text.trim());

/** 34.99210, -89.78433 */
export const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
