import { DOCUMENT_TYPES, EVENT_SOURCES, LOAD_STATUSES, ROLES, STOP_TYPES } from "@docktally/rules/limits";
import { TRACKING_STATES } from "@docktally/rules/phoneHealth";
import { EVENT_KINDS } from "@docktally/rules/stopOrder";
import { z } from "zod";
import { policySchema } from "../schemas/policySchema.js";
import { all, id, text, time } from "./fields.js";

const tracking = z.enum(Object.keys(TRACKING_STATES)).nullable();
const fence = z.object({ ...all(z.number(), "lat", "lon"), radiusM: z.int(), approximate: z.boolean() });

export const user = z
	.object({
		...all(id, "id", "companyId"),
		...all(text, "name", "email"),
		role: z.enum(ROLES),
		remindersOn: z.boolean(),
		tracking,
		deactivatedAt: time.nullable(),
	})
	.meta({ id: "User" });

export const facility = z
	.object({
		...all(id, "id", "companyId"),
		...all(text, "name", "address", "timeZone"),
		...fence.shape,
		fenceVersion: z.int(),
	})
	.meta({ id: "Facility" });

const customerOnLoad = z.object({
	id,
	name: text,
	noticesOn: z.boolean(),
	noticeLeadMinutes: z.int(),
	claimWindowHours: z.int().nullable(),
});

export const customer = customerOnLoad
	.extend({ ...all(text.nullable(), "email", "noticeEmail"), policy: policySchema.or(z.null()) })
	.meta({ id: "Customer" });

export const document = z
	.object({
		...all(id, "id", "loadId", "stopId"),
		type: z.enum(DOCUMENT_TYPES),
		...all(time, "takenAt", "uploadedAt"),
	})
	.meta({ id: "Document" });

const stop = z
	.object({
		...all(id, "id", "loadId", "facilityId"),
		seq: z.int(),
		type: z.enum(STOP_TYPES),
		status: z.enum(["pending", "arrived", "checkedIn", "atDoor", "departed"]),
		facility,
		...all(time.nullable(), "appointmentAt", "appointmentEndAt"),
		...all(time.nullable(), "arrivedAt", "checkedInAt", "atDoorAt", "departedAt", "offSiteAt"),
		...all(z.enum(EVENT_SOURCES).nullable(), "arrivalSource", "departureSource"),
		...all(z.boolean(), "arrivalEstimated", "departureEstimated"),
		...all(z.int(), "detentionMinutes", "detentionCents"),
	})
	.meta({ id: "Stop" });

const stopEvent = z
	.object({
		...all(id, "id", "stopId"),
		kind: z.enum(EVENT_KINDS),
		source: z.enum(EVENT_SOURCES),
		...all(time, "at", "receivedAt"),
		...all(z.boolean(), "estimated", "mocked"),
		...all(z.int().nullable(), "distanceM", "accuracyM", "clockSkewMs"),
		fence: fence.nullable(),
	})
	.meta({ id: "StopEvent" });

const notice = z
	.object({
		...all(id, "id", "stopId"),
		...all(text, "kind", "status", "recipient"),
		customerId: id.nullable().describe("The customer that was mailed. Null for a call."),
		note: text.nullable(),
		sentAt: time.nullable(),
	})
	.meta({ id: "Notice" });

export const load = z
	.object({
		...all(id, "id", "companyId", "driverId"),
		reference: text,
		status: z.enum(LOAD_STATUSES),
		revision: z.int(),
		policy: policySchema,
		driver: z.object({ id, name: text, tracking }),
		customerId: id.nullable(),
		customer: customerOnLoad.nullable(),
		...all(text.nullable(), "customerReference", "contactName", "contactEmail"),
		...all(time, "createdAt", "updatedAt"),
		deliveredAt: time.nullable().describe("When the driver's phone fetched this revision."),
		...all(time.nullable(), "completedAt", "cancelledAt"),
		...all(z.int(), "detentionMinutesTotal", "detentionCentsTotal"),
		stops: z.array(stop),
	})
	.meta({ id: "Load" });

export const loadWithRecord = z
	.object({
		...load.shape,
		events: z.array(stopEvent),
		documents: z.array(document),
		notices: z.array(notice),
		claim: z.object({ id, number: z.int(), status: text }).nullable(),
	})
	.meta({ id: "LoadWithRecord" });
