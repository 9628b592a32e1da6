import { createInvite, pageOfInvites, revokeInvite } from "../services/accounts/inviteService.js";
import { deactivateMember, reactivateMember } from "../services/accounts/membershipService.js";
import { pageOfUsers } from "../services/accounts/teamService.js";

export const list = ({ scope, query }) => pageOfUsers(scope, query);
export const deactivate = ({ scope, id }) => deactivateMember(scope, id);
export const reactivate = ({ scope, id }) => reactivateMember(scope, id);
export const invite = ({ scope, body }) => createInvite(scope, body.role);
export const invites = ({ scope, query }) => pageOfInvites(scope, query);
export const revoke = ({ scope, id }) => revokeInvite(scope, id);
