import { TRACKING_STATES } from "@docktally/rules/phoneHealth";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { Pill } from "../../components/Pill";
import { useConfirm } from "../../context/ConfirmContext";
import { useTrackingStatus } from "../../hooks/useTracking";
import { device } from "../../services/device";
import { wakeDriver } from "../../services/driver/wakeDriver";

const PILL_TONES = { on: "green", browser: "blue" };

const ADVICE = {
	denied: "Location is not allowed, so stops won't record themselves.",
	servicesOff: "Location is turned off, so stops won't record themselves.",
	approximate: "Approximate location can't find a dock. Turn on precise location in Settings.",
	foregroundOnly:
		"Stops record themselves only while the app is open. Allow location all the time in Settings.",
	stalled: "This phone refused to watch your stop while the app is closed.",
};

const IN_A_BROWSER = {
	title: "Allow location for this site",
	message: "Open the site settings from the icon beside the address, and set Location to Allow.",
	yes: "Check again",
};

export function TrackingPill() {
	const status = useTrackingStatus();
	if (!status) return null;
	return <Pill icon="location" tone={PILL_TONES[status] ?? "amber"} label={TRACKING_STATES[status].label} />;
}

/** What keeps tracking from working, with the one step that fixes it. */
export function TrackingBanner() {
	const navigation = useNavigation();
	const confirm = useConfirm();
	const status = useTrackingStatus();
	if (!ADVICE[status]) return null;

	async function openSettings() {
		const { location } = device;
		if (status === "denied" && !(await location.hasAsked())) navigation.navigate("Primer");
		else if (location.openSettings) await location.openSettings(status);
		else if (await confirm(IN_A_BROWSER)) await wakeDriver();
	}

	const action =
		status === "stalled"
			? { label: "Retry", onPress: wakeDriver }
			: { label: "Settings", onPress: openSettings };
	return <Banner icon="location-outline" message={ADVICE[status]} action={action} />;
}
