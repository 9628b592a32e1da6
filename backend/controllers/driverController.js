import {
	deliverLoads,
	historyTotals,
	findHistoryPageJson,
	savePhone,
} from "../services/loads/driverLoads.js";
import { recordEvent } from "../services/loads/eventService.js";

export const record = ({ scope, id, body }) => recordEvent(scope, id, body);
export const loads = async ({ scope }) => ({ items: await deliverLoads(scope), nextCursor: null });
export const history = ({ scope, query }) => findHistoryPageJson(scope, query);
export const totals = ({ scope }) => historyTotals(scope);
export const phone = ({ scope, body }) => savePhone(scope, body);
