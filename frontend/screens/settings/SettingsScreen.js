import { useStore } from "zustand";
import { Card } from "../../components/Card";
import { Chips, optionsOf } from "../../components/Chips";
import { Screen } from "../../components/Screen";
import { appearanceStore } from "../../stores/appearanceStore";

const SCHEMES = optionsOf({ system: "System", light: "Light", dark: "Dark" });

export function SettingsScreen() {
	const { scheme } = useStore(appearanceStore);
	return (
		<Screen narrow title="Settings">
			<Card title="Appearance">
				<Chips
					label="Appearance"
					options={SCHEMES}
					value={scheme}
					onChange={value => appearanceStore.update({ scheme: value })}
				/>
			</Card>
		</Screen>
	);
}
