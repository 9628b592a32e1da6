import { hash, randomBytes, randomInt } from "node:crypto";

// Without 0, 1, I, L and O, which are misread over the phone.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Eight characters for a person to type. */
export const newCode = () => Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export const newToken = () => randomBytes(32).toString("base64url");

export const hashSecret = secret => hash("sha256", secret);
