import { useStore } from "zustand";
import { Chips, optionsOf } from "../../components/Chips";
import { SwitchRow } from "../../components/forms/ChoiceField";
import { ItemRow } from "../../components/ItemRow";
import { Stack } from "../../components/Layout";
import { useAction } from "../../hooks/useAction";
import { api } from "../../services/api";
import { keepProfile } from "../../services/session";
import { appearanceStore } from "../../stores/appearanceStore";
import { RowGroup } from "./RowGroup";

const SCHEMES = optionsOf({ system: "System", light: "Light", dark: "Dark" });

const REMINDERS = {
	driver: "To check in, when free time ends, and for missing paperwork",
	dispatcher: "E-mails when detention is about to start or a claim is due",
};

export function Preferences({ user }) {
	const { scheme } = useStore(appearanceStore);
	const setReminders = useAction(remindersOn => api.patch("/me", { remindersOn }), { onDone: keepProfile });
	return (
		<RowGroup title="Preferences">
			<SwitchRow
				icon="notifications-outline"
				tone="amber"
				title="Reminders"
				detail={REMINDERS[user.role]}
				value={user.remindersOn}
				onChange={setReminders.run}
			/>
			<Stack>
				<ItemRow icon="contrast-outline" tone="amber" title="Appearance" detail="On this device" />
				<Chips
					label="Appearance"
					options={SCHEMES}
					value={scheme}
					onChange={value => appearanceStore.update({ scheme: value })}
				/>
			</Stack>
		</RowGroup>
	);
}
