import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { Row, Stack } from "../Layout";
import { Text } from "../Text";

/** The colour of a timer in each phase of `stopClock`. */
export const PHASE_TONES = { free: "text", warning: "amber", detention: "red", forfeited: "muted" };

const FREE_TIME_TONES = { free: "green", warning: "amber" };

/** A stop's time on site, drawn as early, free time and detention. */
export function ClockBar({ clock, legend }) {
	const colors = useColors();
	const parts = [
		{ label: "Early", ms: clock.earlyMs, tone: "blue" },
		{ label: "Free time", ms: clock.freeUsedMs, tone: FREE_TIME_TONES[clock.phase] ?? "muted" },
		{ label: "Free time left", ms: clock.freeLeftMs, tone: "line" },
		{
			label: clock.forfeited ? "Forfeited" : "Detention",
			ms: clock.overMs,
			tone: clock.forfeited ? "outline" : "red",
		},
	].filter(part => part.ms > 0);

	return (
		<Stack gap={8}>
			<View aria-hidden style={styles.bar}>
				{parts.map(({ label, ms, tone }) => (
					<View key={label} style={{ flex: ms, backgroundColor: colors[tone] }} />
				))}
			</View>
			{legend && (
				<Row wrap gap={14}>
					{parts.map(({ label, tone }) => (
						<Row key={label} gap={6}>
							<View style={[styles.key, { backgroundColor: colors[tone] }]} />
							<Text variant="small" tone="muted">
								{label}
							</Text>
						</Row>
					))}
				</Row>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", gap: 2, height: 8, borderRadius: 4, overflow: "hidden" },
	key: { width: 8, height: 8, borderRadius: 4 },
});
