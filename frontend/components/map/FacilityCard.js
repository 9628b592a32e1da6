import { formatCoordinates } from "@docktally/rules/coordinates";
import { dotted } from "@docktally/rules/format";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { useToast } from "../../context/ToastContext";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { ItemRow } from "../ItemRow";
import { FenceMap } from "./FenceMap";

// On Android the driver chooses the app, which may be one that knows truck routes.
const DIRECTIONS = Platform.select({
	ios: "https://maps.apple.com/?daddr=",
	android: "geo:0,0?q=",
	default: "https://www.google.com/maps/dir/?api=1&destination=",
});

/** Where a facility is, with a way to get directions. */
export function FacilityCard({ facility }) {
	const toast = useToast();
	const { address, lat, lon, radiusM, approximate } = facility;
	// A guessed pin would send the truck to the middle of town.
	const destination = approximate ? encodeURIComponent(address) : `${lat},${lon}`;
	const openDirections = () =>
		Linking.openURL(DIRECTIONS + destination).catch(() => toast("No maps app was found.", "red"));

	return (
		<Card style={styles.card}>
			<FenceMap fence={facility} height={132} />
			<View style={styles.caption}>
				<ItemRow
					title={address}
					detail={dotted(formatCoordinates(facility), approximate ? "approximate pin" : `${radiusM} m`)}
				>
					<IconButton
						icon="navigate-circle"
						label="Directions"
						tone="blue"
						size={34}
						onPress={openDirections}
					/>
				</ItemRow>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0, gap: 0, overflow: "hidden" },
	caption: { paddingLeft: 16, paddingRight: 8, paddingVertical: 10 },
});
