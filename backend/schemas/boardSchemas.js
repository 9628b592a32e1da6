import { MOST_TRUCKS_BY_ID } from "@docktally/rules/board";
import { MAX } from "@docktally/rules/limits";
import { toMs } from "@docktally/rules/units";
import { z } from "zod";
import { clearable, id, name, text, time } from "./basics.js";

export const truckQuery = z.object({
	ids: z
		.string()
		.transform(ids => ids.split(","))
		.pipe(z.array(id).max(MOST_TRUCKS_BY_ID))
		.optional()
		.describe("Load ids, separated by commas. Those with no truck on site are left out of the answer."),
});

export const callBody = z.object({
	recipient: name.describe("Who took the call."),
	note: clearable(text(MAX.noteLength)),
	at: time.refine(at => toMs(at) <= Date.now(), "This time is in the future.").nullish(),
});
