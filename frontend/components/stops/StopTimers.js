import { formatMinutes, formatMoney, formatSpan, formatTimer } from "@docktally/rules/format";
import { currentStop } from "@docktally/rules/loadStatus";
import { formatLocal } from "@docktally/rules/localTime";
import { stopClock } from "@docktally/rules/stopClock";
import { MINUTE } from "@docktally/rules/units";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useNow";
import { Row, Stack } from "../Layout";
import { Text } from "../Text";
import { ClockBar, PHASE_TONES } from "./ClockBar";

const Reading = ({ label, value, align, variant = "timer", tone }) => (
	<Stack
		gap={0}
		align={align}
		style={styles.reading}
		role="timer"
		aria-label={`${label} ${value}`}
		accessible
	>
		<Text variant="label" tone="muted">
			{label}
		</Text>
		<Text variant={variant} tone={tone}>
			{value}
		</Text>
	</Stack>
);

/** Where the clock stands, in a few words, so that colour is never the only signal. */
export function clockNote({ phase, layover, capped, overMs, freeLeftMs }) {
	if (phase === "forfeited") return "late, so not billed";
	if (layover) return "layover";
	if (phase === "detention" && capped) return "at the cap";
	if (phase === "detention") return `${overMs < MINUTE ? "just" : formatMinutes(overMs / MINUTE)} over`;
	return `${phase === "warning" ? formatSpan(freeLeftMs) : formatMinutes(freeLeftMs / MINUTE)} left`;
}

/** Time on site and the money so far, for a card. */
export function StopTimer({ load, stop }) {
	const clock = stopClock(load, stop, useNow());
	const endedInFreeTime = currentStop(load)?.id !== stop.id && ["free", "warning"].includes(clock.phase);
	const note = `${clock.overMs || clock.forfeited ? "Detention" : "Free time"}: ${clockNote(clock)}`;
	return (
		<Stack gap={8}>
			<Row spread wrap align="flex-end">
				<Reading
					label="On site"
					value={formatTimer(clock.onSiteMs)}
					tone={endedInFreeTime ? "text" : PHASE_TONES[clock.phase]}
				/>
				<Reading label="Detention" value={formatMoney(clock.cents)} variant="figure" align="flex-end" />
			</Row>
			<ClockBar clock={clock} />
			<Text variant="small" tone="muted">
				{endedInFreeTime ? "Ended within free time" : note}
			</Text>
		</Stack>
	);
}

/** The two large timers of Stop detail. */
export function StopTimers({ load, stop }) {
	const clock = stopClock(load, stop, useNow());
	const tone = PHASE_TONES[clock.phase];
	const detained = clock.phase === "detention";
	const running = currentStop(load)?.id === stop.id;
	const money = formatMoney(clock.cents) + (running ? " so far" : "");
	return (
		<Stack gap={10}>
			<Row spread wrap>
				<Reading
					label="On site"
					value={formatTimer(clock.onSiteMs)}
					tone={detained || !running ? "text" : tone}
				/>
				<Reading
					label="Billable detention"
					value={clock.layover ? "Layover" : `${clock.minutes} min`}
					tone={detained ? tone : "text"}
					align="flex-end"
				/>
			</Row>
			<ClockBar clock={clock} />
			<Row spread wrap gap={4}>
				<Text variant="small" tone="muted">
					{clock.overMs
						? `${formatTimer(clock.overMs)} past free time`
						: `Free time ${running ? "ends at" : "ran to"} ${formatLocal(clock.freeEndsAt, stop.facility.timeZone, "time")}`}
				</Text>
				<Text variant="smallStrong" tone={tone}>
					{clock.forfeited || (running && !detained) ? clockNote(clock) : money}
				</Text>
			</Row>
		</Stack>
	);
}

const styles = StyleSheet.create({ reading: { flexGrow: 1 } });
