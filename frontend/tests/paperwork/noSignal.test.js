import { MINUTE, toIso } from "@docktally/rules/units";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApp } from "../../App";
import { queryClient } from "../../services/queryClient";
import { quietServices } from "../support/quietServices";
import { createFakeServer } from "../support/fakeServer";

jest.mock("axios", () => ({ create: () => ({ request: () => Promise.reject(new Error("Network Error")) }) }));
jest.mock("../../services/socket", () => ({ openSocket() {}, onLoadsChanged: () => () => {} }));

const WAIT_OPTIONS = { timeout: 30_000 };
const nothing = async () => null;

async function storeUnsentWork() {
	const load = createFakeServer().assignLoad("ana");
	const [{ id: stopId, facility }] = load.stops;
	const at = toIso(Date.now() - 125 * MINUTE);
	const entry = { userId: "ana", place: { ...facility, reference: load.reference } };
	const stores = {
		session: { token: "ana", user: { id: "ana", role: "driver" } },
		primer: { seen: true },
		loads: { userId: "ana", loads: [load] },
		outbox: { entries: [{ ...entry, event: { id: "step", stopId, kind: "arrive", source: "gps", at } }] },
		uploads: {
			entries: [{ ...entry, document: { id: "photo", loadId: load.id, stopId, type: "BOL", takenAt: at } }],
		},
	};
	for (const [key, state] of Object.entries(stores)) {
		await AsyncStorage.setItem(`docktally.${key}`, JSON.stringify({ state, version: 1 }));
	}
}

afterAll(() => queryClient.clear());

test("the app opens with no signal, and shows its load, timer, unsent work and a refused camera", async () => {
	await storeUnsentWork();
	const App = createApp({
		...quietServices,
		photos: {
			...quietServices.photos,
			isRefused: async () => true,
			uriOf: id => `file:///documents/${id}.jpg`,
			upload: () => Promise.reject(new Error("Network Error")),
		},
		location: {
			pollMs: { settling: MINUTE, near: MINUTE, far: MINUTE },
			status: async () => "on",
			onWake: nothing,
			setFences: nothing,
			setPace: nothing,
			currentFix: nothing,
		},
		network: { onChange: () => () => {} },
	});
	render(<App />);

	expect(
		await screen.findByText("No signal. 1 step and 1 photo are saved on this phone.", {}, WAIT_OPTIONS),
	).toBeVisible();
	expect(screen.getByText(/^2:0\d:\d\d$/)).toBeVisible();
	expect(screen.getByText("$15.00")).toBeVisible();

	await screen.findByText(/The camera is not allowed/, {}, WAIT_OPTIONS);
	fireEvent.press(screen.getAllByText("Settings")[0]);
	expect(Linking.openSettings).toHaveBeenCalled();

	fireEvent.press(screen.getByText("Magnolia"));
	fireEvent.press(await screen.findByLabelText("View BOL, stop 1, not sent yet", {}, WAIT_OPTIONS));
	expect(await screen.findByLabelText("Zoom in", {}, WAIT_OPTIONS)).toBeVisible();
});
