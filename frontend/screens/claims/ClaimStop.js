import { isDraft } from "@docktally/rules/claimLedger";
import { correctionsAt, TIME_LABELS } from "@docktally/rules/corrections";
import { dotted, formatMinutes, formatMoney } from "@docktally/rules/format";
import { STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { stopClock } from "@docktally/rules/stopClock";
import { MINUTE } from "@docktally/rules/units";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { Icon } from "../../components/Icon";
import { StopNotices } from "../../components/notices/StopNotices";
import { StopHeading } from "../../components/stops/StopHeading";
import { StopRecordCard } from "../../components/stops/StopRecordCard";
import { Text } from "../../components/Text";
import { Corrections, CorrectionSheet } from "./Corrections";

function whyUnbilled(load, stop) {
	if (!stop.arrivedAt) return "not reached";
	const { onSiteMs, overMs, forfeited } = stopClock(load, stop);
	const why = (forfeited && "late, so not billed") || (overMs ? "not billable" : "within free time");
	return `${formatMinutes(onSiteMs / MINUTE)} on site, ${why}`;
}

function TimesSheet({ claim, stop, onClose }) {
	const fields = Object.entries(TIME_LABELS);
	return (
		<CorrectionSheet
			claim={claim}
			action="times"
			title={`Correct ${stop.facility.name}`}
			example="Out time on the signed BOL"
			defaultValues={{ stopId: stop.id, ...Object.fromEntries(fields.map(([name]) => [name, stop[name]])) }}
			onClose={onClose}
		>
			{fields.map(([name, label]) => (
				<DateTimeField key={name} name={name} label={label} timeZone={stop.facility.timeZone} />
			))}
		</CorrectionSheet>
	);
}

/** A stop of the `load` as claimed. One that adds nothing to the claim stays folded until it is pressed. */
export function ClaimStop({ claim, load, stop }) {
	const [unfolded, setUnfolded] = useState(false);
	const [correcting, setCorrecting] = useState(false);
	const matters = stop.detentionCents || !claim.cents || correctionsAt(claim.corrections, stop.id).length;

	if (!matters && !unfolded) {
		return (
			<Card aria-expanded={false} onPress={() => setUnfolded(true)}>
				<StopHeading stop={stop} detail={dotted(STOP_TYPE_LABELS[stop.type], whyUnbilled(load, stop))}>
					<Text variant="number">{formatMoney(0)}</Text>
					<Icon name="chevron-down" tone="muted" size={18} />
				</StopHeading>
			</Card>
		);
	}
	const action = isDraft(claim) && (
		<Button label="Correct from paperwork" onPress={() => setCorrecting(true)} />
	);
	return (
		<StopRecordCard load={load} stop={stop} action={action}>
			<Corrections claim={claim} stopId={stop.id} />
			{isDraft(claim) && <StopNotices load={load} stop={stop} />}
			{correcting && <TimesSheet claim={claim} stop={stop} onClose={() => setCorrecting(false)} />}
		</StopRecordCard>
	);
}
