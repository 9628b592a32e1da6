import { circle, divIcon, map as leafletMap, marker, tileLayer } from "leaflet";
import "leaflet/dist/leaflet.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { reachOf, shifted } from "./mapGeometry";
import { Pin, PIN_SIZE } from "./Pin";

const GESTURES = ["dragging", "touchZoom", "boxZoom", "keyboard", "zoomControl"];

const getBounds = fence => [-reachOf(fence), reachOf(fence)].map(meters => shifted(fence, meters, meters));

/** Returns an effect's cleanup function, which removes the layer. */
function addLayer(layer, map) {
	layer.addTo(map);
	return () => void layer.remove();
}

export const canShowTiles = () => true;

export function MapCanvas({
	fence: { lat, lon, radiusM },
	viewportFence,
	tileUrl,
	colors: { line, fill },
	interactive,
	onTilesLoad,
	onMovePin,
}) {
	const container = useRef(null);
	const map = useRef(null);
	const [pinElement] = useState(() => document.createElement("div"));
	const hasGestures = interactive && Boolean(tileUrl);
	const draggable = Boolean(onMovePin);
	const handleTileLoad = useEffectEvent(onTilesLoad);
	const movePin = useEffectEvent(point => onMovePin?.({ lat: point.lat, lon: point.wrap().lng }));

	useEffect(() => {
		map.current = leafletMap(container.current, {
			...Object.fromEntries(GESTURES.map(gesture => [gesture, hasGestures])),
			attributionControl: false,
			// The wheel scrolls the form that the map is in.
			scrollWheelZoom: false,
			doubleClickZoom: false,
			// A zoom that ends after its map has gone throws.
			zoomAnimation: false,
			zoomSnap: 0.25,
			maxZoom: 20,
		}).on("click", event => movePin(event.latlng));
		return () => void map.current.remove();
	}, [hasGestures]);

	useEffect(() => {
		// It reports at once, and again when a screen that was hidden gets its size.
		const observer = new ResizeObserver(([{ contentRect }]) => {
			if (contentRect.width)
				map.current.invalidateSize().fitBounds(getBounds(viewportFence), { animate: false });
		});
		map.current.setView(viewportFence, map.current.getZoom() ?? 15, { animate: false });
		observer.observe(container.current);
		return () => observer.disconnect();
	}, [viewportFence, hasGestures]);

	useEffect(() => {
		if (!tileUrl) return;
		const tiles = tileLayer(tileUrl, { maxZoom: 20 }).once("tileload", () => handleTileLoad());
		return addLayer(tiles, map.current);
	}, [tileUrl, hasGestures]);

	useEffect(() => {
		const pathStyle = { color: line, weight: 1.5, fillColor: fill, fillOpacity: 1 };
		return addLayer(circle([lat, lon], { ...pathStyle, radius: radiusM, interactive: false }), map.current);
	}, [lat, lon, radiusM, line, fill, hasGestures]);

	useEffect(() => {
		const icon = divIcon({
			html: pinElement,
			className: "",
			iconSize: PIN_SIZE,
			iconAnchor: [PIN_SIZE / 2, PIN_SIZE],
		});
		const pin = marker([lat, lon], { icon, keyboard: false, interactive: draggable, draggable });
		return addLayer(
			pin.on("dragend", () => movePin(pin.getLatLng())),
			map.current,
		);
	}, [lat, lon, pinElement, draggable, hasGestures]);

	return (
		<>
			<div ref={container} style={styles.map} />
			{createPortal(<Pin color={line} />, pinElement)}
		</>
	);
}

const styles = { map: { height: "100%", background: "none" } };
