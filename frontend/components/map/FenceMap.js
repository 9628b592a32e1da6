import { formatCoordinates, roundDegrees } from "@docktally/rules/coordinates";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { useTileUrl } from "../../hooks/useTileUrl";
import { PALETTES } from "../../theme/colors";
import { Text } from "../Text";
import { MapCanvas } from "./MapCanvas";
import { MapCredits } from "./MapCredits";

const isSameCircle = (a, b) => ["lat", "lon", "radiusM"].every(field => a[field] === b[field]);

/**
 * Draws `fence: {lat, lon, radiusM, approximate}` as a pin in a circle. A tap or a drag calls
 * `onMovePin({lat, lon})`, but only after tiles have loaded: on a blank map the position would be arbitrary.
 */
export function FenceMap({ fence, height, onMovePin }) {
	const colors = useColors();
	const tileUrl = useTileUrl();
	const [hasTiles, setHasTiles] = useState(false);
	const canMovePin = Boolean(onMovePin) && hasTiles;
	// The viewport follows changes from outside the map, and stays still when the pin is moved on it.
	const [{ viewportFence, expectedFence }, setView] = useState({
		viewportFence: fence,
		expectedFence: fence,
	});
	if (!isSameCircle(fence, expectedFence)) setView({ viewportFence: fence, expectedFence: fence });

	function movePin({ lat, lon }) {
		const point = { lat: roundDegrees(lat), lon: roundDegrees(lon) };
		setView({ viewportFence, expectedFence: { ...fence, ...point } });
		onMovePin(point);
	}

	// The tiles are light in either theme.
	const palette = tileUrl ? PALETTES.light : colors;
	const color = fence.approximate ? palette.amber : palette.blue;
	return (
		<View style={{ backgroundColor: colors.well }}>
			<View
				role="group"
				aria-label={`Map: a pin at ${formatCoordinates(fence)} with a ${fence.radiusM} m circle`}
				style={[styles.frame, { height }]}
			>
				<MapCanvas
					fence={fence}
					viewportFence={viewportFence}
					height={height}
					tileUrl={tileUrl}
					colors={{ line: color, fill: `${color}14` }}
					interactive={Boolean(onMovePin)}
					onTilesLoad={() => setHasTiles(true)}
					onMovePin={canMovePin ? movePin : undefined}
				/>
			</View>
			{canMovePin && (
				<Text variant="smallStrong" style={styles.hint}>
					Tap the dock, or drag the pin to it.
				</Text>
			)}
			{tileUrl && <MapCredits />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden" },
	hint: { paddingHorizontal: 10, paddingVertical: 6 },
});
