import { StyleSheet, View } from "react-native";
import { reachOf } from "./mapGeometry";
import { Pin, PIN_SIZE } from "./Pin";

/** The pin and its circle as plain views, for Android builds with no Google Maps key. */
export function PlainMap({ fence, height, colors }) {
	const diameter = (height * fence.radiusM) / reachOf(fence);
	const circle = {
		width: diameter,
		height: diameter,
		borderColor: colors.line,
		backgroundColor: colors.fill,
	};
	return (
		<View style={styles.map}>
			<View style={[styles.circle, circle]} />
			<View style={styles.pin}>
				<Pin color={colors.line} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	map: { flex: 1, alignItems: "center", justifyContent: "center" },
	circle: { borderRadius: "50%", borderWidth: 1 },
	pin: { position: "absolute", paddingBottom: PIN_SIZE },
});
