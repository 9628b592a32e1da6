import { estimateNote, eventDoubts, evidenceLine, sourceLabel } from "@docktally/rules/evidence";
import { dotted } from "@docktally/rules/format";
import { formatLocal, zoneName } from "@docktally/rules/localTime";
import { stopTimeline } from "@docktally/rules/timeline";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon";
import { Row, Stack } from "../Layout";
import { Pill } from "../Pill";
import { Text } from "../Text";

const SOURCE_TONES = { GPS: "green", Manual: "muted" };

function SourcePill({ event }) {
	const label = (event.held && "Confirming") || (event.unsent && "Not sent yet") || sourceLabel(event);
	return <Pill label={label} tone={SOURCE_TONES[label] ?? "amber"} />;
}

const Note = ({ tone = "muted", children }) =>
	children ? (
		<Text variant={tone === "muted" ? "small" : "smallStrong"} tone={tone} style={styles.note}>
			{children}
		</Text>
	) : null;

function Step({ label, event, stop, evidence }) {
	const local = (time, style) => formatLocal(time, stop.facility.timeZone, style);
	const isLaterDay = time => local(time, "day") !== local(stop.arrivedAt, "day");
	const received = () =>
		`received ${local(event.receivedAt, isLaterDay(event.receivedAt) ? "dayTime" : "time")}`;
	return (
		<Stack gap={0}>
			<Row gap={8} style={styles.step}>
				<Icon
					name={event ? "checkmark-circle" : "ellipse-outline"}
					tone={event ? "green" : "muted"}
					size={22}
				/>
				<Text tone={event ? "text" : "muted"} grow>
					{label}
				</Text>
				{event && <SourcePill event={event} />}
				{event && (
					<Text variant="number" style={styles.time}>
						{local(event.at, "time")}
					</Text>
				)}
			</Row>
			{event && (
				<Note>
					{dotted(
						isLaterDay(event.at) && local(event.at, "day"),
						event.estimated && estimateNote(event),
						evidence && evidenceLine(event),
						evidence && event.receivedAt && received(),
						event.note,
					)}
				</Note>
			)}
			{event && evidence && <Note tone="amber">{eventDoubts(event).join(" ")}</Note>}
		</Stack>
	);
}

/** A stop's steps with their sources, in the facility's time. `evidence` adds what backs each up. */
export function StopTimeline({ load, stop, evidence }) {
	const { timeZone } = stop.facility;
	return (
		<Stack gap={4}>
			<Stack gap={4} role="list">
				{stopTimeline(load, stop).map(({ kind, label, event }) => (
					<Stack key={event?.id ?? kind} role="listitem">
						<Step label={label} event={event} stop={stop} evidence={evidence} />
					</Stack>
				))}
			</Stack>
			{stop.arrivedAt && (
				<Note>
					{dotted(
						formatLocal(stop.arrivedAt, timeZone, "day"),
						`times in ${zoneName(stop.arrivedAt, timeZone)}`,
					)}
				</Note>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	step: { minHeight: 30 },
	time: { flexShrink: 0 },
	note: { marginLeft: 30 },
});
