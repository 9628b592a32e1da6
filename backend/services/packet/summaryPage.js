import { brokerChecks } from "@docktally/rules/claimChecks";
import { dotted, formatCount, formatMoney } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { policySentence } from "@docktally/rules/policySentence";
import { dateOn, loadNumber } from "./claimWording.js";
import { body, figure, heading, label, row, section, small, strong, title } from "./pageLayout.js";
import { drawCorrections, drawStopTable } from "./summaryTables.js";

const linesOf = text => text?.split("\n") ?? [];

function drawLetterhead(doc, { number, replaces, company, load }, at) {
	const { name, address, phone, mcNumber } = company;
	const carrier = [
		title(name),
		small(linesOf(address).join(", ")),
		small(dotted(phone, mcNumber && `MC ${mcNumber}`)),
	];
	const identity = [
		title(`Detention claim ${number}`),
		small(dateOn(load, at)),
		replaces && strong(`Replaces claim ${replaces}, which is void`),
	];
	row(doc, [carrier, identity], { shares: [3, 2], rightFrom: 1, after: 12 });
}

function drawAmount(doc, { number, cents, load }) {
	const subject = [
		heading(`Load ${loadNumber(load)}`),
		body(laneLabel(load)),
		small(`Please quote claim ${number} with your payment.`),
	];
	const amount = [label("Amount due"), figure(formatMoney(cents))];
	row(doc, [subject, amount], { shares: [3, 2], rightFrom: 1, tinted: true, after: 14 });
}

function drawParties(doc, { company, customer, load }, contact) {
	const billed = [strong(customer?.name), body(load.contactName), body(customer?.email ?? load.contactEmail)];
	const references = [
		load.customerReference && strong(`Your load ${load.customerReference}`),
		body(`Our load ${load.reference}`),
		body(`Driver: ${load.driver.name}`),
	];
	const [payee = company.name, ...payAt] = linesOf(company.payTo);
	const parties = {
		"Bill to": billed,
		References: references,
		"Pay to": [strong(payee), ...(company.payTo ? payAt : linesOf(company.address)).map(body)],
	};
	const cells = Object.entries(parties).filter(([, paragraphs]) => paragraphs.some(Boolean));
	row(
		doc,
		cells.map(([name, paragraphs]) => [label(name), ...paragraphs]),
	);
	if (contact) row(doc, [small(`Questions: ${dotted(contact.name, contact.email, company.phone)}`)]);
}

function drawSupport(doc, claim, at) {
	const { documents } = claim.load;
	// Every source is in the table above. This lists only what holds for the whole claim.
	const passed = brokerChecks(claim, at).filter(check => check.ok && !check.place);
	const ticks = passed.flatMap(({ label, packetLabel = label }) =>
		packetLabel ? body(`✓ ${packetLabel}`) : [],
	);
	const half = Math.ceil(ticks.length / 2);
	const photos = documents.length ? `, and ${formatCount(documents.length, "photo")} of the paperwork` : "";
	section(doc, "In support");
	row(doc, [ticks.slice(0, half), ticks.slice(half)]);
	row(doc, [small(`The pages that follow hold each stop's full record${photos}.`)]);
}

/** All that a clerk needs to approve the claim. `load` is the load as claimed. */
export function drawSummary(doc, { claim, load, contact, at }) {
	drawLetterhead(doc, claim, at);
	drawAmount(doc, claim);
	drawParties(doc, claim, contact);
	// Before the stops, so that the terms are on the first page however many stops are billed.
	section(doc, "Terms");
	row(doc, [body(policySentence(load.policy))], { after: 12 });
	drawStopTable(doc, load);
	drawCorrections(doc, claim);
	drawSupport(doc, claim, at);
}
