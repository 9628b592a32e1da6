import { plainWords } from "../../geocode/addressKey.js";

const COMPANY_WORDS =
	/^(the|and|inc|incorporated|llc|ltd|lp|co|company|corp|corporation|group|logistics|freight|transport(ation)?|brokerage|services)$/;
const SLIP_PRONE = /^\p{L}{5,20}$/u;

/** The same for any letter case, accents, spacing and punctuation. */
export const nameKey = name =>
	plainWords(name)
		.join(" ")
		.replace(/(?<!\d) | (?!\d)/g, "") || name;

/** Keys that two names share if they differ by a slip of one letter, or by words such as "LLC". */
export function likenessKeys(name) {
	const words = plainWords(name);
	const slips = words
		.slice(0, 3)
		.flatMap((word, at) =>
			SLIP_PRONE.test(word)
				? [...word].map((_, cut) => words.with(at, word.slice(0, cut) + word.slice(cut + 1)))
				: [],
		);
	return [words, words.filter(word => !COMPANY_WORDS.test(word)), ...slips].map(spelling =>
		spelling.join(""),
	);
}
