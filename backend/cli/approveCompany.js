import { parseArgs } from "node:util";
import dotenv from "dotenv";
import { connectDatabase, sequelize } from "../config/database.js";
import { readSettings } from "../config/settings.js";
import { everyCompany } from "../models/scope.js";
import { findActiveUser } from "../services/accounts/resetService.js";

dotenv.config({ quiet: true });

async function setApproval(email, approved) {
	const user = await findActiveUser(email);
	if (!user) throw new Error(`No active account has the address ${email}.`);
	const [{ name }] = await everyCompany.companies.update({ approved }, { id: user.companyId });
	console.log(`${name} is now ${approved ? "exempt from" : "subject to"} the storage and mail quotas.`);
}

try {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { revoke: { type: "boolean" } },
	});
	if (positionals.length !== 1) throw new Error("Usage: npm run approve -- [--revoke] EMAIL");
	connectDatabase(readSettings(process.env).DATABASE_URL);
	await setApproval(positionals[0].toLowerCase(), !values.revoke);
	await sequelize.close();
} catch (error) {
	console.error(error.message || error.name);
	process.exit(1);
}
