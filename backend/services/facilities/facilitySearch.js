import { Op } from "sequelize";
import { addressKey, plainWords, shortWords } from "../geocode/addressKey.js";

export const searchTextOf = ({ name, address }) =>
	["", ...plainWords(`${name} ${address}`), ...shortWords(name), addressKey(address), ""].join(" ");

const holding = text => ({ searchText: { [Op.like]: `%${text}%` } });

/** A condition for facilities that hold this text as typed, or all of its words in any order and spelling. */
export function facilitiesMatching(text) {
	const typed = plainWords(text);
	if (!typed.length) return { id: [] };
	// The last word may be half typed, unless it was known well enough to be abbreviated.
	const words = addressKey(text)
		.split(" ")
		.map(word => (word === typed.at(-1) ? ` ${word}` : ` ${word} `));
	return { [Op.or]: [holding(typed.join(" ")), { [Op.and]: [...new Set(words)].map(holding) }] };
}
