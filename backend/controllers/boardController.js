import { remindDriver } from "../services/board/driverReminder.js";
import { findNeeds } from "../services/board/needs.js";
import { trucksOnSite } from "../services/board/trucksOnSite.js";
import { claimTotals } from "../services/claims/claimTotals.js";
import { noteCall, retryNotice } from "../services/notices/noticeService.js";

export const summary = async ({ scope }) => ({
	money: await claimTotals(scope),
	needs: await findNeeds(scope),
});
export const trucks = async ({ scope, query }) => ({
	items: await trucksOnSite(scope, query.ids),
	nextCursor: null,
});
export const remind = ({ scope, id }) => remindDriver(scope, id);
export const call = ({ scope, id, body }) => noteCall(scope, id, body);
export const retry = ({ scope, id }) => retryNotice(scope, id);
