import { useEffect, useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Stack } from "../../components/Layout";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { device } from "../../services/device";
import { wakeDriver } from "../../services/driver/wakeDriver";
import { primerStore } from "../../stores/primerStore";
import { permissions } from "./permissions";

// The stores require this wording before the location prompt, with a way to decline.
const DISCLOSURE =
	"Docktally collects location data to record your arrival and departure at the facilities on your loads";
const ON_A_PHONE = ", even in the background, when the app is closed or not in use.";
const IN_A_BROWSER =
	". In a browser it tracks only while this page is open. The phone app also tracks in the background, when the app is closed.";

export function PrimerScreen({ navigation }) {
	const [answers, setAnswers] = useState(null);

	// Going back also counts as declining, or Loads would open the primer again.
	useEffect(
		() => navigation.addListener("beforeRemove", () => primerStore.update({ seen: true })),
		[navigation],
	);

	function closePrimer() {
		wakeDriver();
		if (navigation.isFocused()) navigation.popTo("Home", { screen: "Loads" });
	}

	async function requestPermissions() {
		const given = {};
		for (const { key, needs, request } of permissions()) {
			setAnswers({ ...given });
			given[key] = (!needs || given[needs]) && (await request().catch(() => false));
		}
		closePrimer();
	}

	return (
		<Screen
			narrow
			title="Let stops record themselves"
			footer={
				<>
					<Button big kind="primary" label="Continue" busy={Boolean(answers)} onPress={requestPermissions} />
					<Button kind="link" label="Not now" onPress={closePrimer} />
				</>
			}
		>
			<Text>{DISCLOSURE + (device.location.requestBackground ? ON_A_PHONE : IN_A_BROWSER)}</Text>
			<Card title="Permissions">
				<Stack gap={16}>
					{permissions().map(({ key, icon, title, detail }) => (
						<ItemRow key={key} icon={icon} tone="blue" title={title} detail={detail}>
							{answers?.[key] && <Pill label="Allowed" tone="green" />}
						</ItemRow>
					))}
				</Stack>
			</Card>
			<Card>
				<ItemRow
					icon="lock-closed-outline"
					tone="green"
					title="Your route stays on this phone"
					detail="Your dispatcher sees each stop's times and how far from its pin you were. With no open load, no location is read."
				/>
			</Card>
		</Screen>
	);
}
