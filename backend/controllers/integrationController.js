import { createKey, pageOfKeys, revokeKey } from "../services/accounts/apiKeyService.js";

export const list = ({ scope, query }) => pageOfKeys(scope, query);
export const create = ({ scope, body }) => createKey(scope, body.name);
export const revoke = ({ scope, id }) => revokeKey(scope, id);
