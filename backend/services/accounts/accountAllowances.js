import { HOUR, MINUTE } from "@docktally/rules/units";

// No guess is counted against an account alone, or a stranger could lock its owner out.
// What is counted against an address alone leaves room for a whole yard behind it.

const PASSWORDS = { perMs: 15 * MINUTE, message: "Too many wrong passwords." };
const CODES = { perMs: 15 * MINUTE, message: "Too many wrong codes." };
const RESET_MAILS = {
	perMs: HOUR,
	message: "Too many codes were asked for. Any from the last hour still works.",
};

export const passwordGuesses = (email, address) => [
	{ ...PASSWORDS, key: ["password", address], most: 1000 },
	{ ...PASSWORDS, key: ["password", address, email], most: 20 },
];

/** Only someone who holds one of the user's sessions can spend this. */
export const currentPasswordGuesses = userId => [
	{ ...PASSWORDS, key: ["currentPassword", userId], most: 20 },
];

export const inviteGuesses = address => [{ ...CODES, key: ["invite", address], most: 300 }];

export const resetGuesses = (email, address) => [
	{ ...CODES, key: ["reset", address], most: 300 },
	{ ...CODES, key: ["reset", address, email], most: 5 },
];

export const resetMails = (email, address) => [
	{ ...RESET_MAILS, key: ["resetMail", address], most: 100 },
	{ ...RESET_MAILS, key: ["resetMailTo", email], most: 5 },
];

export const signUps = address => [
	{ key: ["signUp", address], most: 2000, perMs: HOUR, message: "Too many sign-ups from this network." },
];
