import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { FacilityCard } from "../../components/map/FacilityCard";
import { FenceMap } from "../../components/map/FenceMap";
import { Pin } from "../../components/map/Pin";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

const FACILITY = { address: "4100 Stateline Rd", lat: 34.9921, lon: -89.78433, radiusM: 300 };
const COORDINATE = { latitude: FACILITY.lat, longitude: FACILITY.lon };
const isAndroid = Platform.OS === "android";

async function renderMap(element, { mapboxToken = null, hasGoogleMapsKey = isAndroid } = {}) {
	Constants.expoConfig = { extra: { hasGoogleMapsKey } };
	const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
	client.setQueryData(["/config", undefined], { mapboxToken });
	render(<QueryClientProvider client={client}>{element}</QueryClientProvider>);
	// Lets the icon fonts load.
	await act(async () => {});
}

const findByProp = prop => screen.root.findAll(node => node.props[prop] !== undefined)[0];

test("with a token, Mapbox's tiles replace the system's, under the pin, the circle and the credits", async () => {
	await renderMap(<FacilityCard facility={FACILITY} />, { mapboxToken: "pk.test" });
	expect(findByProp("urlTemplate").props.urlTemplate).toMatch("/tiles/256/{z}/{x}/{y}?access_token=pk.test");
	expect(findByProp("mapType").props.mapType).toBe(isAndroid ? "none" : "standard");
	expect(findByProp("radius").props).toMatchObject({ center: COORDINATE, radius: 300 });
	expect(findByProp("coordinate").props).toMatchObject({ coordinate: COORDINATE, draggable: false });
	expect(screen.getAllByRole("link")).toHaveLength(3);
});

/** Returns the mock that the map gets as `onMovePin`. */
async function renderEditableMap() {
	const onMovePin = jest.fn();
	await renderMap(<FenceMap fence={FACILITY} height={240} onMovePin={onMovePin} />);
	return onMovePin;
}

const createMapEvent = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });

test("with no token there are no tiles or credits", async () => {
	await renderEditableMap();
	expect(findByProp("urlTemplate")).toBeUndefined();
	expect(screen.queryByRole("link")).toBeNull();
});

test("a tap moves the pin", async () => {
	const onMovePin = await renderEditableMap();
	fireEvent(findByProp("mapType"), "mapReady");
	fireEvent(findByProp("mapType"), "press", createMapEvent(35.12345678, -89));
	expect(onMovePin.mock.calls).toEqual([[{ lat: 35.123457, lon: -89 }]]);
});

test("a drag moves the pin", async () => {
	const onMovePin = await renderEditableMap();
	fireEvent(findByProp("mapType"), "mapReady");
	fireEvent(findByProp("coordinate"), "dragEnd", createMapEvent(36, -90));
	expect(onMovePin.mock.calls).toEqual([[{ lat: 36, lon: -90 }]]);
});

test("without a Google key, only Android draws plain views in place of a map", async () => {
	await renderMap(<FacilityCard facility={FACILITY} />, { mapboxToken: "pk.test", hasGoogleMapsKey: false });
	expect(Boolean(findByProp("mapType"))).toBe(!isAndroid);
	expect(screen.UNSAFE_queryAllByType(Pin)).toHaveLength(isAndroid ? 1 : 0);
	expect(screen.getByText("34.99210, -89.78433 · 300 m")).toBeVisible();
});

test("a tap before the map has loaded does not move the pin", async () => {
	const onMovePin = await renderEditableMap();
	fireEvent(findByProp("mapType"), "press", createMapEvent(35, -89));
	expect(onMovePin).not.toHaveBeenCalled();
});
