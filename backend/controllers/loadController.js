import { findLatestPolicy, loadJson, pageOfLoads } from "../services/loads/loadReader.js";
import { loadsMatching } from "../services/loads/loadSearch.js";
import { cancelLoad, createLoads, editLoad, setBilling } from "../services/loads/loadService.js";

export const list = ({ scope, query }) => pageOfLoads(scope, query, { where: loadsMatching(query) });
export const read = ({ scope, id }) => loadJson(scope, id);
export const edit = ({ scope, id, body }) => editLoad(scope, id, body);
export const bill = ({ scope, id, body }) => setBilling(scope, id, body);
export const cancel = ({ scope, id }) => cancelLoad(scope, id);
export const latestPolicy = async ({ scope }) => ({ policy: await findLatestPolicy(scope) });

export async function create({ scope, body }) {
	const [id] = await createLoads(scope, [body]);
	return loadJson(scope, id);
}
