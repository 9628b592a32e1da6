import * as accounts from "../controllers/accountController.js";
import { inviteBody, signInBody, signUpBody, userQuery } from "../schemas/accountSchemas.js";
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
	"POST /invites": {
		summary: "Create an invite code",
		access: DISPATCHERS,
		body: inviteBody,
		status: 201,
		controller: accounts.invite,
	},
	"GET /users": {
		summary: "List the team",
		access: OFFICE,
		query: userQuery,
		controller: accounts.listUsers,
	},
};
