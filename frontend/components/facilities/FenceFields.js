import { isOnEarth } from "@docktally/rules/coordinates";
import { RADIUS_M } from "@docktally/rules/limits";
import { useWatch } from "react-hook-form";
import { Linking, StyleSheet, View } from "react-native";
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

const clampRadius = radiusM =>
	Math.min(Math.max(Number(radiusM) || RADIUS_M.default, RADIUS_M.min), RADIUS_M.max);

const openMapSearch = address =>
	Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`);

/** A facility's pin and radius, on a map and as numbers. */
export function FenceFields({ mapHeight }) {
	const [lat, lon, radiusM, approximate, address] = useWatch({
		name: ["lat", "lon", "radiusM", "approximate", "address"],
	});
	const setPin = useSetPin();
	const { line } = useColors();
	const wide = useIsWide();
	const hasPin = isOnEarth({ lat, lon });
	return (
		<>
			{hasPin ? (
				<View style={[styles.map, { borderColor: line }]}>
					<FenceMap
						fence={{ lat, lon, radiusM: clampRadius(radiusM), approximate }}
						height={mapHeight ?? (wide ? 300 : 240)}
						onMovePin={setPin}
					/>
				</View>
			) : (
				<EmptyState
					icon="location-outline"
					title="No pin yet"
					message="Search for the address, or enter its coordinates."
				/>
			)}
			{/* Below the map, so that hiding the banner doesn't shift the map under the pointer. */}
			{approximate && (
				<Banner
					icon="location-outline"
					message="This pin is a guess, so it isn't geofenced. Look up the dock and paste its coordinates."
					action={{ label: "Look up", onPress: () => openMapSearch(address) }}
				/>
			)}
			<Text variant="small" tone="muted">
				Paste coordinates or a map link into either box.
				{approximate && " In Google Maps, right-click or hold the dock to see them."}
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
