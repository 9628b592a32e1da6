import { formatCoordinates, roundDegrees } from "@docktally/rules/coordinates";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { useTileUrl } from "../../hooks/useTileUrl";
import { PALETTES } from "../../theme/colors";
import { MapCanvas } from "./MapCanvas";
import { MapCredits } from "./MapCredits";

const sameCircle = (one, other) => ["lat", "lon", "radiusM"].every(field => one[field] === other[field]);

/** A `fence: {lat, lon, radiusM, approximate}` as a pin in a circle. With `onPlace`, a tap or a drag moves it. */
export function FenceMap({ fence, height, onPlace }) {
	const colors = useColors();
	const tileUrl = useTileUrl();
	// The view follows a fence that was changed elsewhere, and holds still under a finger that places the pin.
	const [{ framed, expected }, setView] = useState({ framed: fence, expected: fence });
	if (!sameCircle(fence, expected)) setView({ framed: fence, expected: fence });

	function place({ lat, lon }) {
		const point = { lat: roundDegrees(lat), lon: roundDegrees(lon) };
		setView({ framed, expected: { ...fence, ...point } });
		onPlace(point);
	}

	// The tiles are light in either theme.
	const palette = tileUrl ? PALETTES.light : colors;
	const tone = fence.approximate ? "amber" : "blue";
	return (
		<View style={{ backgroundColor: colors.well }}>
			<View
				role="group"
				aria-label={`Map: a pin at ${formatCoordinates(fence)} with a ${fence.radiusM} m circle`}
				style={[styles.frame, { height }]}
			>
				<MapCanvas
					fence={fence}
					framed={framed}
					height={height}
					tileUrl={tileUrl}
					ink={{ line: palette[tone], fill: palette.tint(tone).backgroundColor }}
					onPlace={onPlace && place}
				/>
			</View>
			{tileUrl && <MapCredits />}
		</View>
	);
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
