import { isOnEarth } from "@docktally/rules/coordinates";
import { RADIUS_M } from "@docktally/rules/limits";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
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
export function FenceFields() {
	const [lat, lon, radiusM, approximate] = useWatch({ name: ["lat", "lon", "radiusM", "approximate"] });
	const setPin = useSetPin();
	const { line } = useColors();
	const hasPin = isOnEarth({ lat, lon });
	return (
		<>
			{approximate && (
				<Banner
					icon="location-outline"
					message="This pin is only the middle of the town or ZIP. Move it to the dock, or arrivals won't record by themselves."
					action={{ label: "It's right", onPress: () => setPin({ lat, lon }) }}
				/>
			)}
			{hasPin ? (
				<View style={[styles.map, { borderColor: line }]}>
					<FenceMap
						fence={{ lat, lon, radiusM: drawable(radiusM), approximate }}
						height={240}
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
