import { dotted } from "@docktally/rules/format";
import { plainWords } from "../../geocode/addressKey.js";
import { shortened } from "../RowFault.js";
import { Lookup } from "./Lookup.js";
import { answersAmong } from "./Questions.js";

const NOBODY = /^(unassigned|tb[ad]|none|n\/a|open|-*)$/i;

// "Ortiz, Maria" is Maria Ortiz.
const personKey = name => plainWords(name).sort().join(" ");
const wordsOf = (name, email) => plainWords(`${name} ${email.split("@")[0]}`);

/** Gives `match(load)`, the driver that a file's load names by e-mail address or else by name. */
export async function driverMatcher(scope, questions) {
	const drivers = await scope.users.findAll({
		attributes: ["id", "name", "email"],
		where: { role: "driver", deactivatedAt: null },
		order: ["name"],
		raw: true,
	});
	const among = answersAmong("driver", drivers, ({ name, email }) => dotted(name, email));
	const [exact, alike] = [new Lookup(), new Lookup()];
	for (const driver of drivers) {
		exact.add([driver.email, personKey(driver.name)], driver);
		alike.add(wordsOf(driver.name, driver.email), driver);
	}

	return function match({ values, cells: { driver: cell }, stops, stored }) {
		const { reference, driverEmail = "" } = values;
		const driverName = [values.driverName, values.driverSurname].join(" ").trim();
		const email = `${driverEmail} ${driverName}`
			.toLowerCase()
			.split(/[\s<>()]+/)
			.find(word => word.includes("@"));
		const written = email ?? (driverName || driverEmail);
		if (NOBODY.test(written)) {
			const lane = [stops[0], stops.at(-1)].map(stop => stop?.facility.name).join(" to ");
			const prompt = `Load ${reference}${stops.length > 1 ? `, ${lane},` : ""} has no driver. Who drives it?`;
			return (
				among.byId.get(stored?.driverId) ??
				questions.ask(among, { subject: `load ${reference}`, cell, prompt, candidates: drivers, once: true })
			);
		}

		const subject = email ?? personKey(written);
		const found = exact.find([subject]);
		if (found.length === 1) return found[0];
		if (found.length) {
			const prompt = `Several drivers are called “${shortened(written)}”. Which drives load ${reference}?`;
			return (
				found.find(({ id }) => id === stored?.driverId) ??
				questions.ask(among, { subject: `load ${reference}`, cell, prompt, candidates: found, once: true })
			);
		}
		return questions.ask(among, {
			subject: subject || written,
			cell,
			prompt: `“${shortened(written)}” is not one of your drivers. Who is it?`,
			candidates: [
				...exact.find([personKey(driverName)]),
				...alike.find(wordsOf(driverName, driverEmail).reverse()),
			],
		});
	};
}
