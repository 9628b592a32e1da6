import { ItemRow } from "@docktally/frontend/components/ItemRow";
import { Stack } from "@docktally/frontend/components/Layout";
import { Pill } from "@docktally/frontend/components/Pill";
import { SectionLabel, Text } from "@docktally/frontend/components/Text";
import { useNow } from "@docktally/frontend/hooks/useNow";
import { navigationRef } from "@docktally/frontend/navigation/navigationRef";
import { formatLocal } from "@docktally/rules/localTime";
import { useStore } from "zustand";
import { inboxStore } from "./pushInbox";

/** The driver's pushes and reminders. Tapping one opens its load, after calling `onOpen`. */
export function InboxPanel({ onOpen }) {
	const { messages } = useStore(inboxStore);
	const now = useNow();

	function open({ loadId }) {
		onOpen?.();
		navigationRef.navigate("Load", { loadId });
	}

	return (
		<Stack>
			<SectionLabel>Push inbox</SectionLabel>
			{!messages.length && (
				<Text variant="small" tone="muted">
					Pushes and reminders for the driver appear here.
				</Text>
			)}
			{messages.map(({ title, body, data, at }) => (
				<ItemRow key={data.key} title={title} detail={body} onPress={() => open(data)}>
					<Pill label={`${at > now ? "Due " : ""}${formatLocal(at, undefined, "time")}`} />
				</ItemRow>
			))}
		</Stack>
	);
}
