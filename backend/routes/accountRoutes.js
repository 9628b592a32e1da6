import * as accounts from "../controllers/accountController.js";
import * as team from "../controllers/teamController.js";
import {
	confirmationBody,
	forgotBody,
	inviteBody,
	passwordBody,
	profileBody,
	resetBody,
	signInBody,
	signUpBody,
	userQuery,
} from "../schemas/accountSchemas.js";
import { pageQuery } from "../schemas/basics.js";
import { ANYONE, DISPATCHERS, OFFICE, PEOPLE } from "./access.js";

export const accountRoutes = {
	"POST /auth/signup": {
		summary: "Start a company, or join one by invite",
		access: ANYONE,
		body: signUpBody,
		status: 201,
		controller: accounts.signUp,
	},
	"POST /auth/signin": { summary: "Sign in", access: ANYONE, body: signInBody, controller: accounts.signIn },
	"POST /auth/signout": { summary: "End this session", access: PEOPLE, controller: accounts.signOut },
	"POST /auth/forgot": {
		summary: "Mail a code that resets the password",
		access: ANYONE,
		body: forgotBody,
		controller: accounts.forgot,
	},
	"POST /auth/reset": {
		summary: "Set a new password with a mailed code, and sign in",
		access: ANYONE,
		body: resetBody,
		controller: accounts.reset,
	},
	"GET /me": { summary: "Read your profile", access: PEOPLE, controller: accounts.read },
	"PATCH /me": { summary: "Edit your profile", access: PEOPLE, body: profileBody, controller: accounts.edit },
	"POST /me/password": {
		summary: "Change your password, and end your other sessions",
		access: PEOPLE,
		body: passwordBody,
		controller: accounts.password,
	},
	"POST /me/delete": {
		summary: "Delete your account",
		access: PEOPLE,
		body: confirmationBody,
		controller: accounts.remove,
	},
	"GET /invites": {
		summary: "List the invite codes that still work",
		access: DISPATCHERS,
		query: pageQuery,
		controller: team.invites,
	},
	"POST /invites": {
		summary: "Create an invite code",
		access: DISPATCHERS,
		body: inviteBody,
		status: 201,
		controller: team.invite,
	},
	"DELETE /invites/:id": { summary: "Revoke an invite code", access: DISPATCHERS, controller: team.revoke },
	"GET /users": { summary: "List the team", access: OFFICE, query: userQuery, controller: team.list },
	"POST /users/:id/deactivate": {
		summary: "Sign a member out and keep them out",
		access: DISPATCHERS,
		controller: team.deactivate,
	},
	"POST /users/:id/reactivate": {
		summary: "Let a member sign in again",
		access: DISPATCHERS,
		controller: team.reactivate,
	},
};
