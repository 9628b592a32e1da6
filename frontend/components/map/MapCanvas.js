import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, UrlTile } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { reachOf, shifted } from "./mapGeometry";
import { PlainMap } from "./PlainMap";

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function regionAround(fence) {
	const corner = shifted(fence, 2 * reachOf(fence), 2 * reachOf(fence));
	return {
		...toCoordinate(fence),
		latitudeDelta: corner.lat - fence.lat,
		longitudeDelta: corner.lon - fence.lon,
	};
}

function SystemMap({ fence, framed, tileUrl, ink, onPlace }) {
	const map = useRef(null);
	const movable = Boolean(onPlace);
	const place = ({ nativeEvent: { coordinate } }) =>
		onPlace?.({ lat: coordinate.latitude, lon: coordinate.longitude });

	const firstFramed = useRef(framed);
	useEffect(() => {
		if (framed !== firstFramed.current) map.current.animateToRegion(regionAround(framed));
	}, [framed]);

	return (
		<MapView
			ref={map}
			style={[StyleSheet.absoluteFill, !movable && styles.picture]}
			initialRegion={regionAround(framed)}
			mapType={tileUrl && Platform.OS === "android" ? "none" : "standard"}
			userInterfaceStyle={useTheme().dark ? "dark" : "light"}
			scrollEnabled={movable}
			zoomEnabled={movable}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			onPress={place}
			onPoiClick={place}
		>
			{tileUrl && <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent zIndex={-1} />}
			{/* iOS stacks overlays in the order of their mounting, so the circle is mounted again over late tiles. */}
			<Circle
				key={tileUrl}
				center={toCoordinate(fence)}
				radius={fence.radiusM}
				strokeColor={ink.line}
				fillColor={ink.fill}
			/>
			<Marker
				key={ink.line}
				coordinate={toCoordinate(fence)}
				pinColor={ink.line}
				draggable={movable}
				onDragEnd={place}
			/>
		</MapView>
	);
}

// Android's map is Google's, and crashes without a key even when it shows only Mapbox's tiles.
export const canShowTiles = () =>
	Platform.OS === "ios" || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

export const MapCanvas = props => (canShowTiles() ? <SystemMap {...props} /> : <PlainMap {...props} />);

const styles = StyleSheet.create({ picture: { pointerEvents: "none" } });
