import { claimedLoad, correct, describeCorrection, timeFaults } from "@docktally/rules/corrections";
import { isOpen } from "@docktally/rules/loadStatus";
import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { toIso } from "@docktally/rules/units";
import { Transaction } from "sequelize";
import { runtime } from "../../config/runtime.js";
import { badField, badInput, conflict } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";
import { announceLoads } from "../loads/loadChanges.js";
import { lockLoad } from "../loads/loadReader.js";
import { queueMail } from "../mailService.js";
import { moveClaim } from "./claimMoves.js";
import { findClaim } from "./claimReader.js";
import { draftColumns } from "./draftColumns.js";

const FIRST_NUMBER = 1001;

async function nextNumber(tx) {
	await tx.companies.find(tx.actor.companyId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
	const last = await tx.claims.findOne({ attributes: ["number"], order: [["number", "DESC"]] });
	return last ? last.number + 1 : FIRST_NUMBER;
}

/** Drafts a closed load's claim. One that follows a voided claim starts with its corrections. */
export const draftClaim = (scope, loadId) =>
	scope.transaction(async tx => {
		const load = await lockLoad(tx, loadId);
		if (isOpen(load)) throw conflict("A load can be claimed once it is completed or cancelled.");
		if (load.claim) throw conflict(`This load already has claim ${load.claim.number}.`);

		const voided = await tx.claims.findAll({
			attributes: ["number", "corrections", "sentAt"],
			where: { loadId, status: "void" },
			order: [["number", "DESC"]],
		});
		const draft = {
			loadId,
			corrections: voided[0]?.corrections ?? [],
			replaces: voided.find(claim => claim.sentAt)?.number,
			number: await nextNumber(tx),
		};
		const { id } = await tx.claims.create({ ...draft, ...draftColumns(draft, load) });
		await tx.claimEntries.create({ claimId: id, kind: "drafted", userId: tx.actor.id });
		announceLoads(tx, [load]);
		return findClaim(tx, id);
	});

/** Corrects a stop's times or, with no `stopId`, the terms. The load itself stays as it was recorded. */
export const correctClaim = (scope, id, { revision, reason, stopId = null, ...values }) =>
	moveClaim(scope, id, { kind: "corrected", revision }, async (tx, claim) => {
		const { load, number } = claim;
		if (stopId && !load.stops.some(stop => stop.id === stopId))
			throw badField("stopId", "This stop is not on the load.");
		const { name: author } = await tx.users.find(tx.actor.id);
		const { changes, corrections } = correct(claim, {
			stopId,
			values,
			reason,
			author,
			at: toIso(Date.now()),
		});
		if (!changes.length) throw badInput("Nothing was changed.");
		const faults = stopId ? timeFaults(claimedLoad({ load, corrections }), stopId) : {};
		if (Object.keys(faults).length) throw badInput("These times are out of order.", faults);

		const said = changes.map(change => describeCorrection(load, change));
		return {
			changes: { corrections, ...draftColumns({ number, corrections }, load) },
			entry: { note: [...said.map(({ label, claimed }) => `${label}: ${claimed}`), reason].join("\n") },
		};
	});

/** Asks by push, by mail, and on the load itself, from which the phone raises it with no push at all. */
export const askForPaperwork = (scope, id, move) =>
	moveClaim(scope, id, { ...move, kind: "photoAsked" }, async (tx, { load }) => {
		const paperworkAskedAt = toIso(Date.now());
		const request = paperworkRequest({ ...load, paperworkAskedAt });
		if (!request) throw conflict("No paperwork is missing from this load.");
		const driver = await tx.users.find(load.driverId);
		if (driver.deactivatedAt) throw conflict(`${driver.name} is no longer on your team.`);

		await tx.loads.update({ paperworkAskedAt }, { id: load.id });
		await enqueue(tx, [{ task: "sendPush", payload: { userId: driver.id, ...request } }]);
		if (!runtime.mailer) return;
		await queueMail(tx, {
			to: driver.email,
			subject: request.title,
			text: `${request.body}\n\nOpen load ${load.reference} in Docktally and tap Add document.`,
		});
	});
