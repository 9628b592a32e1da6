import { notFound } from "../../errors.js";
import { hashSecret, newToken } from "./secrets.js";

const keyJson = ({ id, name, ending, createdAt, lastUsedAt }) => ({
	id,
	name,
	ending,
	createdAt,
	lastUsedAt,
});

/** The only answer that holds the key's `token`. */
export async function createKey(scope, name) {
	const token = `dk_${newToken()}`;
	const key = await scope.apiKeys.create({ name, tokenHash: hashSecret(token), ending: token.slice(-4) });
	return { ...keyJson(key), token };
}

export async function pageOfKeys(scope, paging) {
	const page = await scope.apiKeys.page(paging, { by: "createdAt", descending: true, raw: true });
	return { ...page, items: page.items.map(keyJson) };
}

export async function revokeKey(scope, id) {
	if (!(await scope.apiKeys.destroy({ id }))) throw notFound("API key");
}
