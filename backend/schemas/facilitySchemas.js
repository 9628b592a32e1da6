import { MAX, RADIUS_M } from "@docktally/rules/limits";
import { z } from "zod";
import { name, text } from "./basics.js";

export const facilityBody = z.object({
	name,
	address: text(MAX.addressLength),
	lat: z.number().min(-90).max(90),
	lon: z.number().min(-180).max(180),
	radiusM: z.int().min(RADIUS_M.min).max(RADIUS_M.max).default(RADIUS_M.default),
	approximate: z.boolean().default(false).describe("The pin is a guess, so it is not geofenced."),
});
