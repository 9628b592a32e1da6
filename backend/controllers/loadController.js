import { pageOfChanges } from "../services/loads/changeFeed.js";
import { exportTable } from "../services/loads/loadExport.js";
import { findLatestPolicy, loadJson } from "../services/loads/loadReader.js";
import { searchLoads } from "../services/loads/loadSearch.js";
import { cancelLoad, createLoadOnce, editLoad, setBilling } from "../services/loads/loadService.js";
import { sendCsv } from "./sendCsv.js";

export const list = ({ scope, query }) => searchLoads(scope, query);
export const changes = ({ scope, query }) => pageOfChanges(scope, query);
export const read = ({ scope, id }) => loadJson(scope, id);
export const create = async ({ scope, body }) => loadJson(scope, await createLoadOnce(scope, body));
export const edit = ({ scope, id, body }) => editLoad(scope, id, body);
export const bill = ({ scope, id, body }) => setBilling(scope, id, body);
export const cancel = ({ scope, id }) => cancelLoad(scope, id);
export const latestPolicy = async ({ scope }) => ({ policy: await findLatestPolicy(scope) });

export const exportCsv =
	name =>
	({ scope, query, res }) => {
		const { headings, batches } = exportTable(scope, name, query);
		return sendCsv(res, `${name}.csv`, headings, batches);
	};
