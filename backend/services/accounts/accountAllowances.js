import { HOUR, MINUTE } from "@docktally/rules/units";

// A limit on an IP address alone is high enough for many drivers behind one NAT. A limit across addresses
// bounds distributed guessing, and is several times one address's, so a single client cannot cause a lockout.

const PASSWORDS = { perMs: 15 * MINUTE, message: "Too many wrong passwords." };
const CODES = { perMs: 15 * MINUTE, message: "Too many wrong codes." };
const RESET_MAILS = {
	perMs: HOUR,
	message: "Too many codes were asked for. Any from the last hour still works.",
};

export const getPasswordAllowances = (email, address) => [
	{ ...PASSWORDS, key: ["password", address], most: 1000 },
	{ ...PASSWORDS, key: ["password", address, email], most: 20 },
	{ ...PASSWORDS, key: ["passwordOf", email], most: 200 },
];

/** Only someone who holds one of the user's sessions can spend this. */
export const currentPasswordGuesses = userId => [
	{ ...PASSWORDS, key: ["currentPassword", userId], most: 20 },
];

export const getInviteCodeAllowances = address => [
	{ ...CODES, key: ["invite", address], most: 300 },
	{ ...CODES, key: ["invite"], most: 10_000 },
];

export const getResetCodeAllowances = (email, address) => [
	{ ...CODES, key: ["reset", address], most: 300 },
	{ ...CODES, key: ["reset", address, email], most: 5 },
	{ ...CODES, key: ["resetOf", email], most: 20 },
];

export const resetMails = (email, address) => [
	{ ...RESET_MAILS, key: ["resetMail", address], most: 100 },
	{ ...RESET_MAILS, key: ["resetMailTo", email], most: 5 },
];

export const signUps = address => [
	{ key: ["signUp", address], most: 2000, perMs: HOUR, message: "Too many sign-ups from this network." },
];
