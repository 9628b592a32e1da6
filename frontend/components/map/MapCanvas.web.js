import { circle, divIcon, map as leafletMap, marker, tileLayer } from "leaflet";
import "leaflet/dist/leaflet.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { reachOf, shifted } from "./mapGeometry";
import { Pin, PIN_SIZE } from "./Pin";

const GESTURES = ["dragging", "touchZoom", "boxZoom", "keyboard", "zoomControl"];

const boundsAround = fence => [-reachOf(fence), reachOf(fence)].map(meters => shifted(fence, meters, meters));

function show(layer, map) {
	layer.addTo(map);
	return () => void layer.remove();
}

export const canShowTiles = () => true;

export function MapCanvas({ fence: { lat, lon, radiusM }, framed, tileUrl, ink: { line, fill }, onPlace }) {
	const container = useRef(null);
	const map = useRef(null);
	const [pinHolder] = useState(() => document.createElement("div"));
	const movable = Boolean(onPlace);
	const place = useEffectEvent(point => onPlace?.({ lat: point.lat, lon: point.wrap().lng }));

	useEffect(() => {
		map.current = leafletMap(container.current, {
			...Object.fromEntries(GESTURES.map(gesture => [gesture, movable])),
			attributionControl: false,
			// The wheel scrolls the form that the map is in.
			scrollWheelZoom: false,
			doubleClickZoom: false,
			// A zoom that ends after its map has gone throws.
			zoomAnimation: false,
			zoomSnap: 0.25,
			maxZoom: 20,
		}).on("click", event => place(event.latlng));
		return () => void map.current.remove();
	}, [movable]);

	useEffect(() => {
		// It reports at once, and again when a screen that was hidden gets its size.
		const sizes = new ResizeObserver(([{ contentRect }]) => {
			if (contentRect.width) map.current.invalidateSize().fitBounds(boundsAround(framed), { animate: false });
		});
		map.current.setView(framed, map.current.getZoom() ?? 15, { animate: false });
		sizes.observe(container.current);
		return () => sizes.disconnect();
	}, [framed, movable]);

	useEffect(() => tileUrl && show(tileLayer(tileUrl, { maxZoom: 20 }), map.current), [tileUrl, movable]);

	useEffect(() => {
		const look = { color: line, weight: 1.5, fillColor: fill, fillOpacity: 1 };
		return show(circle([lat, lon], { ...look, radius: radiusM, interactive: false }), map.current);
	}, [lat, lon, radiusM, line, fill, movable]);

	useEffect(() => {
		const icon = divIcon({
			html: pinHolder,
			className: "",
			iconSize: PIN_SIZE,
			iconAnchor: [PIN_SIZE / 2, PIN_SIZE],
		});
		const pin = marker([lat, lon], { icon, keyboard: false, interactive: movable, draggable: movable });
		return show(
			pin.on("dragend", () => place(pin.getLatLng())),
			map.current,
		);
	}, [lat, lon, pinHolder, movable]);

	return (
		<>
			<div ref={container} style={styles.map} />
			{createPortal(<Pin color={line} />, pinHolder)}
		</>
	);
}

const styles = { map: { height: "100%", background: "none" } };
