import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatCoordinates, isOnEarth, parseCoordinates } from "../coordinates.js";

const SEEDED = { seed: 26, numRuns: 300 };

const degrees = most => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map(units => units / 1e5);
const points = fc.record({ lat: degrees(90), lon: degrees(180) }, { noNullPrototype: true });

const WRITINGS = [
	"LAT LON",
	" (LAT,LON) ",
	"LAT;\tLON",
	"Lat: LAT, Long: LON",
	"https://www.google.com/maps/@LAT,LON,17z",
	"https://www.google.com/maps/place/Dock+4/@1.5,2.5,15z/data=!4m6!3m5!1s0x0:0x1!8m2!3dLAT!4dLON!16s%2Fg",
	"https://www.google.com/maps/search/?api=1&query=LAT%2CLON",
	"https://www.google.com/maps/search/LAT,+LON?entry=tts",
	"https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=LAT,LON",
	"https://www.google.com/maps/dir/A/B/@1.5,2.5,7z/data=!2m2!1d3.5!2d4.5!1m5!2m2!1dLON!2dLAT",
	"maps.google.com/?q=loc:LAT,LON",
	"https://maps.apple.com/?q=100%+Cotton&ll=LAT,LON",
	"https://maps.apple.com/place?coordinate=LAT,LON&name=Dock",
	"https://www.openstreetmap.org/#map=17/LAT/LON",
	"https://www.openstreetmap.org/?mlat=LAT&mlon=LON#map=12/1.5/2.5",
	"geo:LAT,LON;u=35",
	"geo:0,0?q=LAT,LON(Dock)",
];

test("a point is read back from each way of writing or linking it", () => {
	const readsBack = point => {
		assert.deepEqual(parseCoordinates(formatCoordinates(point)), point);
		for (const writing of WRITINGS) {
			const text = writing.replace("LAT", point.lat.toFixed(5)).replace("LON", point.lon.toFixed(5));
			assert.deepEqual(parseCoordinates(text), point, text);
		}
	};
	fc.assert(fc.property(points, readsBack), SEEDED);
});

test("degrees, minutes and seconds are read with their sides in either place or order", () => {
	for (const text of [
		`35°01'30.0"N 89°55'12.0"W`,
		"35° 1′ 30″ N, 89° 55′ 12″ W",
		"N 35 01.5 W 089 55.2",
		"89.92°w 35.025°n",
		"35.025, −89.92",
		"https://www.google.com/maps/place/35%C2%B001'30.0%22N+89%C2%B055'12.0%22W/@1.5,2.5,17z",
	]) {
		assert.deepEqual(parseCoordinates(text), { lat: 35.025, lon: -89.92 }, text);
	}
});

test("what names no point on Earth is not read as one", () => {
	for (const text of [
		"128 26",
		"1 N 2 S",
		"100 N 20 W",
		"50 N 100 W",
		"91.5, 10.5",
		`35°61'00"N 89°55'12"W`,
		"geo:0,0?q=900+N+Mingo+Rd",
		"https://maps.app.goo.gl/abc123",
		"https://www.google.com/maps/dir/Tulsa/Memphis/@35.5,-92.5,7z",
	]) {
		assert.equal(parseCoordinates(text), undefined, text);
	}
	const pieces = fc.constantFrom(..."0159.,- °'NW%&@/", "geo:", "https://", "?q=");
	const isSound = text => [parseCoordinates(text)].filter(Boolean).every(isOnEarth);
	fc.assert(fc.property(fc.string({ unit: pieces, size: "medium" }), isSound), SEEDED);
});
