import { runImport } from "../services/imports/importService.js";
import { TEMPLATES } from "../services/imports/templates.js";
import { sendCsv } from "./sendCsv.js";

export const run =
	kind =>
	({ scope, body, req }) =>
		runImport(scope, req.file, { ...body, kind });

export const refused =
	kind =>
	async ({ scope, body, req, res }) => {
		const { headings, rows } = await runImport(scope, req.file, {
			...body,
			kind,
			dryRun: true,
			withCells: true,
		});
		return sendCsv(res, `refused-${kind}.csv`, headings, [rows]);
	};

export const template =
	kind =>
	({ res }) =>
		sendCsv(res, `${kind}-template.csv`, Object.keys(TEMPLATES[kind][0]), [
			TEMPLATES[kind].map(Object.values),
		]);
