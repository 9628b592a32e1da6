import { signUp } from "../../backend/tests/support/carrier.js";
import { queryAt } from "../postgres.js";
import { backdateClaims, backdateLoads } from "./backdate.js";
import { addDemoClaims } from "./demoClaims.js";
import { addDemoLoads } from "./demoLoads.js";
import { LOGINS, PASSWORD } from "./logins.js";
import { CARRIER, CUSTOMERS, FACILITIES } from "./places.js";

/** Builds the demo company through the server's own API, unless the database has it already. */
export async function loadDemoCompany(url, databaseUrl) {
	const emails = Object.values(LOGINS).flat();
	const queryByEmails = sql => queryAt(databaseUrl, sql, [emails]);
	const demoCompanyCondition = "id IN (SELECT company_id FROM users WHERE email = ANY($1))";
	// Approval is the last step, so an unapproved demo was interrupted. Its logins are freed for a new one.
	const approvedCompanies = await queryByEmails(
		`SELECT FROM companies WHERE approved AND ${demoCompanyCondition}`,
	);
	if (approvedCompanies.length > 0) return;
	await queryByEmails("UPDATE users SET email = NULL, deactivated_at = now() WHERE email = ANY($1)");

	const join = fields => signUp(url, { password: PASSWORD, ...fields });
	const dispatcher = await join({
		email: LOGINS.dispatcher,
		name: "Dispatcher 1",
		companyName: CARRIER.name,
	});
	const { companyId } = dispatcher.user;
	const addAll = (path, inputs, overrides) =>
		Promise.all(
			inputs.map(async input => ({ ...(await dispatcher.post(path, { ...input, ...overrides })), ...input })),
		);

	await dispatcher.patch("/company", CARRIER);
	const drivers = await Promise.all(
		LOGINS.drivers.map(async (email, index) => {
			const { code } = await dispatcher.post("/invites", { role: "driver" });
			return join({ email, name: `Driver ${index + 1}`, inviteCode: code });
		}),
	);
	const facilities = await addAll("/facilities", FACILITIES);
	// Notices stay off while the past is written, so that only trucks now on site raise any.
	const customers = await addAll("/customers", CUSTOMERS, { noticesOn: false });

	const finished = await addDemoLoads({ dispatcher, drivers, facilities, customers });
	await backdateLoads(databaseUrl, companyId);
	for (const { id, noticesOn } of customers) await dispatcher.patch(`/customers/${id}`, { noticesOn });
	for (const driver of drivers.slice(1)) {
		await driver.get("/me/loads");
		await driver.patch("/me/phone", { tracking: "on" });
	}
	await addDemoClaims(dispatcher, finished);
	await backdateClaims(databaseUrl, companyId);
	await queryByEmails(`UPDATE companies SET approved = true WHERE ${demoCompanyCondition}`);
}
