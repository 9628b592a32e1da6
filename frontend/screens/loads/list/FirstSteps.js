import { useIsFocused, useNavigation } from "@react-navigation/native";
import { Card } from "../../../components/Card";
import { ItemRow } from "../../../components/ItemRow";
import { Pill } from "../../../components/Pill";
import { useApi } from "../../../hooks/useApi";

// A driver signs up on another device, and no socket message announces it.
const POLL_INTERVAL_MS = 10_000;

function useHasRecords(path, params) {
	const isFocused = useIsFocused();
	const { data } = useApi(
		path,
		{ ...params, limit: 1 },
		{ enabled: isFocused, refetchInterval: POLL_INTERVAL_MS },
	);
	return Boolean(data?.items.length);
}

function Step({ done, screen, ...row }) {
	const navigation = useNavigation();
	return (
		<ItemRow {...row} tone={done ? "green" : "blue"} onPress={() => navigation.navigate(screen)}>
			{done ? <Pill tone="green" icon="checkmark" label="Done" /> : undefined}
		</ItemRow>
	);
}

/** Leads a new company to its first load. */
export function FirstSteps() {
	const hasDriver = useHasRecords("/users", { role: "driver" });
	const hasFacility = useHasRecords("/facilities");
	return (
		<Card title="Get started">
			<Step
				done={hasDriver}
				screen="Invites"
				icon="person-add-outline"
				title="1. Invite a driver"
				detail="They sign up on their phone with your code."
			/>
			<Step
				done={hasFacility}
				screen="NewFacility"
				icon="business-outline"
				title="2. Add a facility"
				detail="Its pin tells the phone where the dock is."
			/>
			<Step
				screen="NewLoad"
				icon="cube-outline"
				title="3. Assign the first load"
				detail="Choose the driver, the stops and the terms."
			/>
		</Card>
	);
}
