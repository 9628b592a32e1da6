import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { reachOf, shifted } from "./mapGeometry";
import { Pin, PIN_SIZE } from "./Pin";

/** The pin and its circle as plain views, with north up. A tap moves the pin, which then returns to the middle. */
export function PlainMap({ fence, height, ink, onPlace }) {
	const [width, setWidth] = useState(0);
	const metersPerPoint = (2 * reachOf(fence)) / height;
	const across = (2 * fence.radiusM) / metersPerPoint;
	const circle = { width: across, height: across, borderColor: ink.line, backgroundColor: ink.fill };

	const place = ({ nativeEvent: { locationX, locationY } }) =>
		onPlace(
			shifted(fence, (height / 2 - locationY) * metersPerPoint, (locationX - width / 2) * metersPerPoint),
		);

	return (
		<Pressable
			accessible={false}
			disabled={!onPlace}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			onPress={place}
			style={styles.ground}
		>
			<View style={[styles.circle, circle]} />
			<View style={styles.pin}>
				<Pin color={ink.line} />
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	ground: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-only" },
	circle: { borderRadius: "50%", borderWidth: 1 },
	pin: { position: "absolute", paddingBottom: PIN_SIZE },
});
