import { fork } from "node:child_process";
import { once } from "node:events";
import { act, render, screen } from "@testing-library/react-native";
import { createApp } from "../../App";
import { navigationRef } from "../../navigation/navigationRef";
import { SCREENS } from "../../navigation/screens";
import { queryClient } from "../../services/queryClient";
import { primerStore } from "../../stores/primerStore";
import { sessionStore } from "../../stores/sessionStore";
import { quietServices } from "../support/quietServices";
import catalog from "./screenCatalog.json";

// The presets have no network, so requests go out through Node's, to a real server.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("../../services/socket", () => ({
	...jest.requireActual("../../services/socket"),
	openSocket: () => () => {},
}));

const nothing = async () => null;
const location = {
	pollMs: {},
	status: async () => "denied",
	hasAsked: async () => true,
	requestForeground: nothing,
	requestBackground: nothing,
	onWake: nothing,
	setFences: nothing,
	setPace: nothing,
};
const network = { onChange: () => () => {} };
const WAIT_OPTIONS = { timeout: 30_000 };

let server;
let carrier;

beforeAll(async () => {
	server = fork(`${__dirname}/../../../backend/tests/support/serveFurnished.js`);
	[carrier] = await once(server, "message");
});

afterAll(async () => {
	queryClient.clear();
	server.disconnect();
	await once(server, "exit");
});

const shapeOf = path => path.replace(/:\w+/g, ":id");
const paramsIn = path => path.match(/(?<=:)\w+/g) ?? [];

/** The strings outside any Text, which a browser renders and React Native does not. */
function findRawStrings(node) {
	if (typeof node === "string") return [node];
	return node.type === "Text" ? [] : (node.children ?? []).flatMap(findRawStrings);
}

describe.each(Object.keys(SCREENS))("a %s", role => {
	const screens = Object.entries(SCREENS[role]);

	test("has every screen in the catalog", () => {
		expect(Object.keys(catalog[role]).map(shapeOf).sort()).toEqual(
			screens.map(([, { path }]) => shapeOf(path)).sort(),
		);
	});

	test("sees each screen with its data", async () => {
		const { token = null, user = null } = carrier[role] ?? {};
		await Promise.all([sessionStore.update({ token, user }), primerStore.update({ seen: true })]);
		const App = createApp({ ...quietServices, location, network, apiUrl: carrier.driver.url });
		render(<App />);
		await screen.findAllByRole("heading", {}, WAIT_OPTIONS);

		for (const [address, words] of Object.entries(catalog[role])) {
			const [name, { path, tab }] = screens.find(
				([, candidate]) => shapeOf(candidate.path) === shapeOf(address),
			);
			const params = Object.fromEntries(
				paramsIn(path).map((param, index) => [param, carrier.ids[paramsIn(address)[index]]]),
			);
			const route = tab ? { name: "Home", params: { screen: name } } : { name, params };
			await act(async () => navigationRef.reset({ routes: [route] }));
			expect(await screen.findAllByText(words, { exact: false }, WAIT_OPTIONS)).not.toHaveLength(0);
			expect([screen.toJSON()].flat().flatMap(findRawStrings)).toEqual([]);
		}
	});
});
