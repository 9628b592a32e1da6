import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { CreditLink } from "./CreditLink";

/** The logo and links that Mapbox's terms ask for wherever its tiles show. */
export const MapCredits = () => (
	<View style={styles.credits}>
		<MaterialCommunityIcons
			role="img"
			aria-label="Mapbox"
			name="mapbox"
			size={20}
			color={useColors().muted}
		/>
		<CreditLink label="© Mapbox" url="https://www.mapbox.com/about/maps" />
		<CreditLink label="© OpenStreetMap" url="https://www.openstreetmap.org/copyright" />
		<CreditLink label="Improve this map" url="https://www.mapbox.com/map-feedback" />
	</View>
);

const styles = StyleSheet.create({
	credits: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
		paddingHorizontal: 10,
		paddingVertical: 2,
	},
});
