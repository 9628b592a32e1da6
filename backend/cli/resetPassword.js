import { createServer } from "node:http";
import dotenv from "dotenv";
import { connectDatabase, sequelize } from "../config/database.js";
import { runtime } from "../config/runtime.js";
import { readSettings } from "../config/settings.js";
import { replacePassword } from "../services/accounts/passwordService.js";
import { findActiveUser } from "../services/accounts/resetService.js";
import { newCode } from "../services/accounts/secrets.js";
import { attachSockets } from "../socket.js";

dotenv.config({ quiet: true });

async function resetPassword(email) {
	const user = await findActiveUser(email);
	if (!user) throw new Error(`No active account has the address ${email}.`);
	const password = `${newCode()}-${newCode()}`.toLowerCase();
	await replacePassword(user, password);
	console.log(`New password for ${email}: ${password}`);
	console.log("They are signed out everywhere, and can change it in Settings.");
}

try {
	const email = process.argv[2]?.toLowerCase();
	if (!email) throw new Error("Usage: npm run reset-password -- EMAIL");
	runtime.settings = readSettings(process.env);
	const { DATABASE_URL } = runtime.settings;
	connectDatabase(DATABASE_URL);
	// It never listens. It only tells the running servers to close the user's sockets.
	const closeSockets = attachSockets(createServer(), DATABASE_URL);
	await resetPassword(email);
	await closeSockets();
	await sequelize.close();
} catch (error) {
	console.error(error.message || error.name);
	process.exit(1);
}
