import { EVENT_SOURCES } from "@docktally/rules/limits";
import { TRACKING_STATES } from "@docktally/rules/phoneHealth";
import { EVENT_KINDS } from "@docktally/rules/stopOrder";
import { DAY, toMs } from "@docktally/rules/units";
import { z } from "zod";
import { clearable, makeOmittable, text, time } from "./basics.js";

const EARTH_GIRTH_M = 40_075_000;
const meters = z.number().min(0).max(EARTH_GIRTH_M);

export const eventBody = z.object({
	id: makeOmittable(z.guid("Use a UUID.").toLowerCase()),
	kind: z.enum(EVENT_KINDS),
	at: time.refine(at => toMs(at) <= Date.now() + DAY, "This time is in the future. Check the phone's clock."),
	source: z.enum(EVENT_SOURCES),
	estimated: z.boolean().default(false),
	distanceM: meters.nullish().describe("How far the fix was from the pin."),
	accuracyM: meters.nullish(),
	mocked: z.boolean().default(false),
	fenceVersion: z.int().min(0).optional().describe("The facility's fenceVersion as the phone had it."),
	sentAt: time.optional().describe("The phone's clock at the moment of sending."),
});

export const phoneBody = z.object({
	tracking: z.enum(Object.keys(TRACKING_STATES)).optional(),
	pushToken: clearable(text(1000)),
});
