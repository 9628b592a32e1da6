import { useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { device } from "../../services/device";
import { Banner } from "../Banner";

const COSTS = {
	push: "Notifications are off, so you won't hear of new loads or get reminders.",
	photos: "The camera is not allowed, so paperwork must come from your library.",
};

// A browser has no settings page to lead to, so its services don't report a refusal.
function Refusal({ service }) {
	const { data: isRefused } = useQuery({
		queryKey: ["permission", service],
		queryFn: async () => Boolean(await device[service].isRefused?.()),
	});
	if (!isRefused) return null;
	return (
		<Banner message={COSTS[service]} action={{ label: "Settings", onPress: () => Linking.openSettings() }} />
	);
}

/** A banner for notifications or the camera while the phone refuses them, checked at each return to the app. */
export const RefusedPermissions = () =>
	Object.keys(COSTS).map(service => <Refusal key={service} service={service} />);
