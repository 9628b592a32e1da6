import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, UrlTile } from "react-native-maps";
import { useTheme } from "react-native-paper";
import { reachOf, shifted } from "./mapGeometry";
import { PlainMap } from "./PlainMap";

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function getRegion(fence) {
	const corner = shifted(fence, 2 * reachOf(fence), 2 * reachOf(fence));
	return {
		...toCoordinate(fence),
		latitudeDelta: corner.lat - fence.lat,
		longitudeDelta: corner.lon - fence.lon,
	};
}

function SystemMap({ fence, viewportFence, tileUrl, colors, interactive, onTilesLoad, onMovePin }) {
	const map = useRef(null);
	const movePin = ({ nativeEvent: { coordinate } }) =>
		onMovePin?.({ lat: coordinate.latitude, lon: coordinate.longitude });

	const initialFence = useRef(viewportFence);
	useEffect(() => {
		if (viewportFence !== initialFence.current) map.current.animateToRegion(getRegion(viewportFence));
	}, [viewportFence]);

	return (
		<MapView
			ref={map}
			style={[StyleSheet.absoluteFill, !interactive && styles.static]}
			initialRegion={getRegion(viewportFence)}
			mapType={tileUrl && Platform.OS === "android" ? "none" : "standard"}
			userInterfaceStyle={useTheme().dark ? "dark" : "light"}
			scrollEnabled={interactive}
			zoomEnabled={interactive}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			onMapReady={onTilesLoad}
			onPress={movePin}
			onPoiClick={movePin}
		>
			{tileUrl && <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent zIndex={-1} />}
			{/* iOS stacks overlays in the order of their mounting, so the circle is mounted again over late tiles. */}
			<Circle
				key={tileUrl}
				center={toCoordinate(fence)}
				radius={fence.radiusM}
				strokeColor={colors.line}
				fillColor={colors.fill}
			/>
			<Marker
				key={colors.line}
				coordinate={toCoordinate(fence)}
				pinColor={colors.line}
				draggable={Boolean(onMovePin)}
				onDragEnd={movePin}
			/>
		</MapView>
	);
}

// Android's map is Google's, and crashes without a key even when it shows only Mapbox's tiles.
export const canShowTiles = () =>
	Platform.OS === "ios" || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

export const MapCanvas = props => (canShowTiles() ? <SystemMap {...props} /> : <PlainMap {...props} />);

const styles = StyleSheet.create({ static: { pointerEvents: "none" } });
