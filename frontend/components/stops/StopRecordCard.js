import { isOnSite, isOpen } from "@docktally/rules/loadStatus";
import { stopClock } from "@docktally/rules/stopClock";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { Divider, Row, Stack } from "../Layout";
import { ClockBar } from "./ClockBar";
import { StopHeading } from "./StopHeading";
import { StopTimeline } from "./StopTimeline";
import { StopTimer } from "./StopTimers";
import { LiveWorking, Working } from "./Working";

function StopRecord({ load, stop }) {
	const settled = !(isOpen(load) && isOnSite(stop)) && stopClock(load, stop);
	return (
		<>
			<Divider />
			<Row wrap align="flex-start" gap={32} rowGap={10}>
				<Stack style={styles.half}>
					<StopTimeline evidence load={load} stop={stop} />
				</Stack>
				<Stack style={styles.half}>
					{settled ? <Working steps={settled.steps} /> : <LiveWorking load={load} stop={stop} />}
				</Stack>
			</Row>
			{settled ? <ClockBar legend clock={settled} /> : <StopTimer load={load} stop={stop} />}
		</>
	);
}

/** A stop as a dispatcher reviews it: its timeline with the evidence, its working and its bar. */
export const StopRecordCard = ({ load, stop, action, children }) => (
	<Card role="group" aria-label={`Stop ${stop.seq}`}>
		<Row wrap spread>
			<Stack style={styles.heading}>
				<StopHeading stop={stop} />
			</Stack>
			{action}
		</Row>
		{stop.arrivedAt && <StopRecord load={load} stop={stop} />}
		{children}
	</Card>
);

const styles = StyleSheet.create({
	heading: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
	half: { flexGrow: 1, flexShrink: 1, flexBasis: 270 },
});
