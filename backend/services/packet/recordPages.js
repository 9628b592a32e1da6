import { eventDoubts, evidenceLine, sourceLabel } from "@docktally/rules/evidence";
import { dotted, formatMoney } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { getCustomerNotices, NOTICE_LABELS } from "@docktally/rules/notices";
import { stopClock } from "@docktally/rules/stopClock";
import { stepAt } from "@docktally/rules/claimChecks";
import { stopTimeline } from "@docktally/rules/timeline";
import { MINUTE, toMs } from "@docktally/rules/units";
import {
	body,
	heading,
	keepRoom,
	MARGIN,
	row,
	rule,
	section,
	small,
	strong,
	title,
	WIDTH,
} from "./pageLayout.js";

const STEP_COLUMNS = { shares: [4, 7, 2.6, 11], after: 2 };
const NOTICE_COLUMNS = { shares: [4, 7, 14.1], after: 2 };

// A GPS departure is sent after the 3-minute debounce.
const USUAL_UPLOAD_DELAY_MS = 5 * MINUTE;

const SOURCES =
	"GPS: the driver's phone crossed the facility's fence. Manual: the driver tapped it. " +
	"Estimated: the phone missed the crossing, and this is the nearest time at which it was seen on site. " +
	"Corrected: changed by a dispatcher, for the reason given.";

const localAt = stop => time => formatLocal(time, stop.facility.timeZone);

const isReceivedLate = ({ at, receivedAt }) => toMs(receivedAt) - toMs(at) > USUAL_UPLOAD_DELAY_MS;

function drawSteps(doc, { claim, load }, stop) {
	const local = localAt(stop);
	for (const { kind, label, event } of stopTimeline(load, stop).filter(step => step.event)) {
		const recorded = event.corrected && stepAt(claim.load, stop, kind);
		const evidence = [
			recorded && `Recorded as ${local(recorded.at)} (${sourceLabel(recorded)})`,
			evidenceLine(event),
			isReceivedLate(event) && `Received ${local(event.receivedAt)}`,
			...eventDoubts(event),
		];
		row(
			doc,
			[body(label), strong(local(event.at)), body(sourceLabel(event)), evidence.map(small)],
			STEP_COLUMNS,
		);
	}
}

function drawWorking(doc, load, stop) {
	section(doc, "How it adds up");
	for (const { label, value } of stopClock(load, stop).steps) {
		row(doc, [body(label), strong(value)], { shares: [3, 1], rightFrom: 1, after: 1 });
	}
}

function drawNotices(doc, load, stop) {
	const sent = getCustomerNotices(load, stop).filter(notice => notice.sentAt);
	if (sent.length) section(doc, "Notices given");
	for (const { kind, sentAt, recipient, note } of sent) {
		const to = [body(`To ${recipient}`), kind === "call" && small(note)];
		row(doc, [body(NOTICE_LABELS[kind]), strong(localAt(stop)(sentAt)), to], NOTICE_COLUMNS);
	}
}

function drawStop(doc, packet, stop) {
	const { name, address } = stop.facility;
	const place = [
		heading(`${stop.seq}. ${name}`),
		small(dotted(STOP_TYPE_LABELS[stop.type], address)),
		small(stop.appointmentAt ? `Appointment ${appointmentLabel(stop, "full")}` : appointmentLabel(stop)),
	];
	keepRoom(doc, stop.arrivedAt ? 210 : 70);
	row(doc, [place, heading(formatMoney(stop.detentionCents))], { shares: [4, 1], rightFrom: 1 });
	rule(doc);
	if (!stop.arrivedAt) return row(doc, [body("The truck did not reach this stop.")], { after: 18 });
	drawSteps(doc, packet, stop);
	drawWorking(doc, packet.load, stop);
	drawNotices(doc, packet.load, stop);
	doc.y += 18;
}

/** Every stop's steps with their evidence, its working and its notices. */
export function drawRecord(doc, packet) {
	doc.addPage();
	row(doc, [[title("The record of each stop"), small(SOURCES)]], { after: 16 });
	for (const stop of packet.load.stops) drawStop(doc, packet, stop);
}

/** A page for each photo. */
export function drawPhotos(doc, { load, photos }) {
	load.documents.forEach(({ stopId, type, takenAt }, index) => {
		const stop = load.stops.find(({ id }) => id === stopId);
		doc.addPage();
		row(doc, [
			[
				heading(`${type}, ${stop.facility.name}`),
				small(`Stop ${stop.seq} · taken ${localAt(stop)(takenAt)}`),
			],
		]);
		doc.image(Buffer.from(photos[index]), MARGIN, doc.y, {
			fit: [WIDTH, doc.page.maxY() - doc.y],
			align: "center",
		});
	});
}
