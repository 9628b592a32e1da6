import { estimateNote, eventDoubts, evidenceLine, sourceLabel } from "@docktally/rules/evidence";
import { dotted, formatDistance } from "@docktally/rules/format";
import { formatLocal, zoneName } from "@docktally/rules/localTime";
import { stopTimeline } from "@docktally/rules/timeline";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon";
import { Row, Stack } from "../Layout";
import { Pill } from "../Pill";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

const SOURCE_TONES = { GPS: "green", Manual: "muted" };

function describeSource(event) {
	if (event.held) return "Confirming";
	if (event.unsent) return "Not sent yet";
	return sourceLabel(event);
}

function SourcePill({ event, showsAccuracy }) {
	const source = describeSource(event);
	const hasAccuracy = showsAccuracy && source === "GPS" && event.accuracyM > 0;
	const label = hasAccuracy ? `GPS ±${formatDistance(event.accuracyM)}` : source;
	return <Pill label={label} tone={SOURCE_TONES[source] ?? "amber"} />;
}

const Note = ({ tone = "muted", children }) =>
	children ? (
		<Text variant={tone === "muted" ? "small" : "smallStrong"} tone={tone} style={styles.indented}>
			{children}
		</Text>
	) : null;

const PendingStep = ({ label }) => (
	<Row gap={8} style={styles.step}>
		<Icon name="ellipse-outline" tone="muted" size={22} />
		<Text tone="muted">{label}</Text>
	</Row>
);

function RecordedStep({ label, event, stop, evidence, isExpanded }) {
	const formatTime = (time, style) => formatLocal(time, stop.facility.timeZone, style);
	const isLaterDay = time => formatTime(time, "day") !== formatTime(stop.arrivedAt, "day");
	const formatReceipt = time => `Received ${formatTime(time, isLaterDay(time) ? "dayTime" : "time")}`;
	return (
		<>
			<Row gap={8} style={styles.step}>
				<Icon name="checkmark-circle" tone="green" size={22} />
				<Row grow wrap spread gap={4}>
					<Text>{label}</Text>
					<SourcePill event={event} showsAccuracy={evidence} />
				</Row>
				<Text variant="number" align="right" style={styles.time}>
					{formatTime(event.at, "time")}
				</Text>
			</Row>
			<Note>
				{dotted(
					isLaterDay(event.at) && formatTime(event.at, "day"),
					event.estimated && estimateNote(event),
					event.note,
				)}
			</Note>
			{evidence && <Note tone="amber">{eventDoubts(event).join(" ")}</Note>}
			{isExpanded && <Note>{evidenceLine(event)}</Note>}
			{isExpanded && <Note>{event.receivedAt && formatReceipt(event.receivedAt)}</Note>}
		</>
	);
}

/**
 * A stop's steps with their sources, in the facility's time zone. `evidence` adds the GPS accuracy, the
 * warnings, and a toggle for each step's distance and receipt time.
 */
export function StopTimeline({ load, stop, evidence }) {
	const { timeZone } = stop.facility;
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<Stack gap={4}>
			<Stack gap={4} role="list">
				{stopTimeline(load, stop).map(({ kind, label, event }) => (
					<Stack key={event?.id ?? kind} gap={0} role="listitem">
						{event ? (
							<RecordedStep
								label={label}
								event={event}
								stop={stop}
								evidence={evidence}
								isExpanded={isExpanded}
							/>
						) : (
							<PendingStep label={label} />
						)}
					</Stack>
				))}
			</Stack>
			{stop.arrivedAt && (
				<Row wrap spread gap={4} style={styles.indented}>
					<Text variant="small" tone="muted">
						{dotted(
							formatLocal(stop.arrivedAt, timeZone, "day"),
							`times in ${zoneName(stop.arrivedAt, timeZone)}`,
						)}
					</Text>
					{evidence && (
						<Tappable
							aria-expanded={isExpanded}
							style={styles.toggle}
							onPress={() => setIsExpanded(!isExpanded)}
						>
							<Text variant="smallStrong" tone="blue">
								Evidence
							</Text>
							<Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="blue" size={15} />
						</Tappable>
					)}
				</Row>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	step: { minHeight: 30 },
	time: { flexShrink: 0, minWidth: 72 },
	indented: { marginLeft: 30 },
	toggle: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: 48, marginVertical: -6 },
});
