import { DOCUMENT_TYPES } from "@docktally/rules/limits";
import { z } from "zod";
import { id } from "./basics.js";
import { eventBody } from "./driverSchemas.js";

export const documentBody = z.object({
	id: eventBody.shape.id,
	stopId: id,
	type: z.enum(DOCUMENT_TYPES),
	takenAt: eventBody.shape.at,
});
