import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { FacilityCard } from "../../components/map/FacilityCard";
import { FenceMap } from "../../components/map/FenceMap";
import { Pin } from "../../components/map/Pin";
import { PlainMap } from "../../components/map/PlainMap";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

const FACILITY = { address: "4100 Stateline Rd", lat: 34.9921, lon: -89.78433, radiusM: 300 };
const COORDINATE = { latitude: FACILITY.lat, longitude: FACILITY.lon };
const isAndroid = Platform.OS === "android";

async function show(element, { mapboxToken = null, hasGoogleMapsKey = isAndroid } = {}) {
	Constants.expoConfig = { extra: { hasGoogleMapsKey } };
	const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
	client.setQueryData(["/config", undefined], { mapboxToken });
	render(<QueryClientProvider client={client}>{element}</QueryClientProvider>);
	// Lets the icon fonts load.
	await act(async () => {});
}

const partWith = prop => screen.root.findAll(node => node.props[prop] !== undefined)[0];

test("with a token, Mapbox's tiles replace the system's, under the pin, the circle and the credits", async () => {
	await show(<FacilityCard facility={FACILITY} />, { mapboxToken: "pk.test" });
	expect(partWith("urlTemplate").props.urlTemplate).toMatch("/tiles/256/{z}/{x}/{y}?access_token=pk.test");
	expect(partWith("mapType").props.mapType).toBe(isAndroid ? "none" : "standard");
	expect(partWith("radius").props).toMatchObject({ center: COORDINATE, radius: 300 });
	expect(partWith("coordinate").props).toMatchObject({ coordinate: COORDINATE, draggable: false });
	expect(screen.getAllByRole("link")).toHaveLength(3);
});

test("with no token there are no tiles or credits, and a tap or a drag places the pin", async () => {
	const onPlace = jest.fn();
	await show(<FenceMap fence={FACILITY} height={240} onPlace={onPlace} />);
	expect(partWith("urlTemplate")).toBeUndefined();
	expect(screen.queryByRole("link")).toBeNull();
	fireEvent(partWith("mapType"), "press", {
		nativeEvent: { coordinate: { latitude: 35.12345678, longitude: -89 } },
	});
	fireEvent(partWith("coordinate"), "dragEnd", {
		nativeEvent: { coordinate: { latitude: 36, longitude: -90 } },
	});
	expect(onPlace.mock.calls).toEqual([[{ lat: 35.123457, lon: -89 }], [{ lat: 36, lon: -90 }]]);
});

test("without a Google key, only Android draws plain views in place of a map", async () => {
	await show(<FacilityCard facility={FACILITY} />, { mapboxToken: "pk.test", hasGoogleMapsKey: false });
	expect(Boolean(partWith("mapType"))).toBe(!isAndroid);
	expect(screen.UNSAFE_queryAllByType(Pin)).toHaveLength(isAndroid ? 1 : 0);
	expect(screen.getByText("34.99210, -89.78433 · 300 m")).toBeVisible();
});

test("a tap on the top of the plain circle moves the pin one radius north", async () => {
	const onPlace = jest.fn();
	await show(<PlainMap fence={FACILITY} height={250} ink={{}} onPlace={onPlace} />);
	fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 300 } } });
	fireEvent.press(screen.root, { nativeEvent: { locationX: 150, locationY: 25 } });
	expect(onPlace).toHaveBeenCalledWith({ lat: expect.closeTo(34.9948, 4), lon: FACILITY.lon });
});
