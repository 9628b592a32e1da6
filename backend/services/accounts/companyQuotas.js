import { DAY } from "@docktally/rules/units";
import { runtime } from "../../config/runtime.js";
import { everyCompany } from "../../models/scope.js";

const MEGABYTE = 1024 * 1024;

// All unapproved companies together get this multiple of one company's quota, however many sign up.
const SHARED_QUOTA_FACTOR = 4;

/** Stores the limits that the triggers of migrations/012-storage-quota.sql enforce. */
export function saveStorageQuota({ STORAGE_MB_PER_COMPANY }) {
	const companyBytes = STORAGE_MB_PER_COMPANY * MEGABYTE;
	return everyCompany.select("UPDATE storage_quota SET company_bytes = $1, shared_bytes = $2", [
		companyBytes,
		companyBytes * SHARED_QUOTA_FACTOR,
	]);
}

/**
 * The daily allowances that one mail is counted against: none for an approved company.
 * Each `audience` ("team", "outside" or "reset") has its own, so alerts never use up the quota for claims.
 */
export async function getMailAllowances(scope, audience) {
	const { id, approved } = await scope.companies.find(scope.actor.companyId);
	if (approved) return [];
	const { MAILS_PER_DAY } = runtime.settings;
	const message = "Today's e-mail allowance is used up. Ask the server's operator to approve your company.";
	return [
		{ key: ["mail", audience, id], most: MAILS_PER_DAY, perMs: DAY, message },
		{ key: ["mail", audience], most: MAILS_PER_DAY * SHARED_QUOTA_FACTOR, perMs: DAY, message },
	];
}
