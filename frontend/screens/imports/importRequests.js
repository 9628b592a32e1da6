import { MINUTE } from "@docktally/rules/units";
import { api } from "../../services/api";

const LONG_TIMEOUT = { timeout: 10 * MINUTE };

function formOf(file, fields) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, JSON.stringify(value));
	form.append("file", file.part);
	return form;
}

/** The calls about one file. Each takes the dispatcher's choices so far: `{mapping?, answers?, policy?}`. */
export const importRequests = (kind, file) => ({
	preview: (choices, signal) =>
		api.post(`/imports/${kind}`, formOf(file, { ...choices, dryRun: true }), { ...LONG_TIMEOUT, signal }),
	save: choices => api.post(`/imports/${kind}`, formOf(file, choices), LONG_TIMEOUT),
	downloadRefused: choices =>
		api.download(`/imports/${kind}/refused`, `refused-${kind}.csv`, {
			...LONG_TIMEOUT,
			method: "post",
			data: formOf(file, choices),
		}),
});
