import { billedStops, stepAt } from "@docktally/rules/claimChecks";
import { describeCorrection } from "@docktally/rules/corrections";
import { sourceLabel } from "@docktally/rules/evidence";
import { dotted, formatCount, formatMoney } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { stopClock } from "@docktally/rules/stopClock";
import { dateOn } from "./claimWording.js";
import { body, heading, keepRoom, label, row, rule, section, small, strong } from "./pageLayout.js";

const STOP_COLUMNS = { shares: [15, 9, 10, 10, 6], rightFrom: 4, after: 2 };

function drawStop(doc, load, stop) {
	const local = (time, style) => formatLocal(time, stop.facility.timeZone, style);
	const moment = (time, source) => [
		strong(local(time, "zonedTime")),
		small(dotted(local(time, "day"), source)),
	];
	const step = event => moment(event.at, sourceLabel(event));
	const cells = [
		[strong(stop.facility.name), small(`Stop ${stop.seq}, ${STOP_TYPE_LABELS[stop.type].toLowerCase()}`)],
		[
			body(appointmentLabel(stop, "zonedTime")),
			stop.appointmentAt && small(local(stop.appointmentAt, "day")),
		],
		step(stepAt(load, stop, "arrive")),
		stop.departedAt ? step(stepAt(load, stop, "depart")) : moment(load.cancelledAt, "Cancelled"),
		strong(formatMoney(stop.detentionCents)),
	];
	keepRoom(doc, 60);
	row(doc, cells, STOP_COLUMNS);
	row(doc, [small(dotted(...stopClock(load, stop).steps.map(line => `${line.label}: ${line.value}`)))]);
	rule(doc);
}

/** A line for each billed stop with its working, and the total. */
export function drawStopTable(doc, load) {
	const billed = billedStops(load);
	const others = load.stops.length - billed.length;
	row(doc, ["Detained at", "Appointment", "Arrived", "Departed", "Amount"].map(label), STOP_COLUMNS);
	rule(doc);
	for (const stop of billed) drawStop(doc, load, stop);
	const unbilled = others ? ` Nothing is billed for ${formatCount(others, "other stop")}.` : "";
	const total = heading(`Total ${formatMoney(load.detentionCentsTotal)}`);
	row(doc, [small(`Times are local to each facility.${unbilled}`), total], { shares: [2, 1], rightFrom: 1 });
}

export function drawCorrections(doc, { load, corrections }) {
	if (corrections.length) section(doc, "Corrections to the record");
	for (const correction of corrections) {
		const { stopId, reason, author, at } = correction;
		const said = describeCorrection(load, correction);
		const stop = load.stops.find(({ id }) => id === stopId);
		const cells = [
			[strong(said.label), stop && small(`Stop ${stop.seq}`)],
			[body(`Claimed: ${said.claimed}`), small(`Recorded: ${said.recorded}`)],
			[body(reason), small(dotted(author, dateOn(load, at)))],
		];
		row(doc, cells, { shares: [2, 6, 6] });
	}
}
