import dotenv from "dotenv";
import { connectDatabase, sequelize } from "../config/database.js";
import { readSettings } from "../config/settings.js";
import { replacePassword } from "../services/accounts/passwordService.js";
import { findActiveUser } from "../services/accounts/resetService.js";
import { newCode } from "../services/accounts/secrets.js";

dotenv.config({ quiet: true });

try {
	const email = process.argv[2]?.toLowerCase();
	if (!email) throw new Error("Usage: npm run reset-password -- EMAIL");
	connectDatabase(readSettings(process.env).DATABASE_URL);
	const user = await findActiveUser(email);
	if (!user) throw new Error(`No active account has the address ${email}.`);
	const password = `${newCode()}-${newCode()}`.toLowerCase();
	await replacePassword(user, password);
	console.log(`New password for ${email}: ${password}`);
	console.log("They are signed out everywhere, and can change it in Settings.");
} catch (error) {
	console.error(error.message || error.name);
	process.exitCode = 1;
} finally {
	await sequelize.close();
}
