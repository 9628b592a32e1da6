import { createInvite } from "../services/accounts/inviteService.js";
import { endSession } from "../services/accounts/sessionService.js";
import { checkCredentials, createAccount } from "../services/accounts/signInService.js";
import { pageOfUsers } from "../services/accounts/teamService.js";

export const signUp = ({ body }) => createAccount(body);
export const signIn = ({ body }) => checkCredentials(body);
export const signOut = ({ scope }) => endSession(scope);
export const invite = ({ scope, body }) => createInvite(scope, body.role);
export const listUsers = ({ scope, query }) => pageOfUsers(scope, query);
