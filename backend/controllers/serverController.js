import { runtime } from "../config/runtime.js";
import { everyCompany } from "../models/scope.js";

export async function health() {
	await everyCompany.select("SELECT 1");
	return { status: "ok" };
}

export const config = () => ({
	mapboxToken: runtime.settings.MAPBOX_TOKEN ?? null,
	mail: Boolean(runtime.mailer),
});
