import { deleteAccount } from "../services/accounts/membershipService.js";
import { changePassword } from "../services/accounts/passwordService.js";
import { editProfile, readProfile } from "../services/accounts/profileService.js";
import { requestReset, resetPassword } from "../services/accounts/resetService.js";
import { endSession } from "../services/accounts/sessionService.js";
import { checkCredentials, createAccount } from "../services/accounts/signInService.js";
import { callerAddress } from "./callerAddress.js";

export const signUp = ({ body, req }) => createAccount(body, callerAddress(req));
export const signIn = ({ body, req }) => checkCredentials(body, callerAddress(req));
export const signOut = ({ scope }) => endSession(scope);
export const forgot = ({ body, req }) => requestReset(body.email, callerAddress(req));
export const reset = ({ body, req }) => resetPassword(body, callerAddress(req));
export const read = ({ scope }) => readProfile(scope);
export const edit = ({ scope, body }) => editProfile(scope, body);
export const password = ({ scope, body }) => changePassword(scope, body);
export const remove = ({ scope, body }) => deleteAccount(scope, body.currentPassword);
