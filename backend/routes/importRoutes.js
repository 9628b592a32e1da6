import { IMPORT_MAX } from "@docktally/rules/importFields";
import * as imports from "../controllers/importController.js";
import { importForms } from "../schemas/importSchemas.js";
import { OFFICE } from "./access.js";

function routesFor(kind) {
	const upload = {
		access: OFFICE,
		file: { field: "file", maxBytes: IMPORT_MAX.bytes, spool: true },
		body: importForms[kind],
	};
	return {
		[`POST /imports/${kind}`]: {
			summary: `Import ${kind} from CSV or XLSX`,
			...upload,
			controller: imports.run(kind),
		},
		[`POST /imports/${kind}/refused`]: {
			summary: `Fetch the rows that an import of ${kind} refuses, as CSV`,
			...upload,
			controller: imports.refused(kind),
		},
		[`GET /imports/${kind}/template`]: {
			summary: `Fetch a CSV template for ${kind}`,
			access: OFFICE,
			controller: imports.template(kind),
		},
	};
}

export const importRoutes = { ...routesFor("loads"), ...routesFor("facilities") };
