import { isOnEarth } from "@docktally/rules/coordinates";
import { RADIUS_M } from "@docktally/rules/limits";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { useIsWide } from "../../hooks/useIsWide";
import { useSetPin } from "../../hooks/useSetPin";
import { Banner } from "../Banner";
import { EmptyState } from "../EmptyState";
import { NumberField } from "../forms/NumberField";
import { Row } from "../Layout";
import { FenceMap } from "../map/FenceMap";
import { Text } from "../Text";
import { CoordinateField } from "./CoordinateField";

const drawable = radiusM =>
	Math.min(Math.max(Number(radiusM) || RADIUS_M.default, RADIUS_M.min), RADIUS_M.max);

/** A facility's pin and radius, on a map and as numbers. */
export function FenceFields({ mapHeight }) {
	const [lat, lon, radiusM, approximate] = useWatch({ name: ["lat", "lon", "radiusM", "approximate"] });
	const setPin = useSetPin();
	const { line } = useColors();
	const wide = useIsWide();
	const hasPin = isOnEarth({ lat, lon });
	return (
		<>
			{hasPin ? (
				<View style={[styles.map, { borderColor: line }]}>
					<FenceMap
						fence={{ lat, lon, radiusM: drawable(radiusM), approximate }}
						height={mapHeight ?? (wide ? 300 : 240)}
						onPlace={setPin}
					/>
				</View>
			) : (
				<EmptyState
					icon="location-outline"
					title="No pin yet"
					message="Search for the address, or enter its coordinates."
				/>
			)}
			{/* Below the map, which then stays put when placing the pin takes this away. */}
			{approximate && (
				<Banner
					icon="location-outline"
					message="This pin is a guess, so it isn't geofenced. Move it to the dock."
					action={{ label: "It's right", onPress: () => setPin({ lat, lon }) }}
				/>
			)}
			<Text variant="small" tone="muted">
				{hasPin && "Tap the map or drag the pin. "}
				You can paste coordinates or a map link into either box.
			</Text>
			<Row wrap align="flex-start">
				<CoordinateField name="lat" label="Latitude" />
				<CoordinateField name="lon" label="Longitude" />
			</Row>
			<NumberField
				name="radiusM"
				label="Geofence radius"
				suffix="m"
				hint={`From ${RADIUS_M.min} to ${RADIUS_M.max} m. Take in the gate and the yard where trucks wait.`}
			/>
		</>
	);
}

const styles = StyleSheet.create({ map: { borderRadius: 14, borderWidth: 1, overflow: "hidden" } });
