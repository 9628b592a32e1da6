import { runtime } from "../config/runtime.js";
import { everyCompany } from "../models/scope.js";
import { describeApi } from "../openapi/describeApi.js";

let description;

export async function health() {
	await everyCompany.select("SELECT 1");
	return { status: "ok" };
}

export const config = () => ({
	mapboxToken: runtime.settings.MAPBOX_TOKEN ?? null,
	mail: Boolean(runtime.mailer),
});

export const openApi = ({ req }) => (description ??= JSON.stringify(describeApi(req.app.locals.routes)));
