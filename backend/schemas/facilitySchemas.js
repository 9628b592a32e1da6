import { MAX, RADIUS_M } from "@docktally/rules/limits";
import { z } from "zod";
import { anyText, name, makeOmittable, searchQuery, text } from "./basics.js";

const LONGEST_LINK = 2000;

const radiusM = z.int().min(RADIUS_M.min).max(RADIUS_M.max);
const approximate = z.boolean().describe("The pin is a guess, so it is not geofenced.");

export const facilityBody = z.object({
	name,
	address: text(MAX.addressLength),
	lat: z.number().min(-90).max(90),
	lon: z.number().min(-180).max(180),
	radiusM: makeOmittable(radiusM).default(RADIUS_M.default),
	approximate: approximate.default(false),
});

export const facilityEditBody = facilityBody.extend({
	radiusM: radiusM.optional().describe("Left out, it stays as it is."),
	approximate: approximate.optional().describe("Left out, a guess stays one until its pin is moved."),
});

export const facilityQuery = searchQuery.extend({
	approximate: z
		.enum(["true", "false"])
		.transform(word => word === "true")
		.optional()
		.describe("With true, only the pins left to place."),
});

export const geocodeQuery = z.object({
	q: anyText(LONGEST_LINK).describe("An address, a town, a ZIP code, coordinates or a map link."),
});
