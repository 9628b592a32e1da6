import { MAX } from "@docktally/rules/limits";
import { at, makeLoad, makeStop } from "@docktally/rules/tests/loadFixtures";
import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PaperworkBanners } from "../../screens/driver/PaperworkBanners";
import { StopActions } from "../../screens/driver/StopActions";

const FACILITY = { name: "Magnolia" };

const createStop = (type, fields) =>
	makeStop(type, { type, facility: FACILITY, status: "arrived", arrivedAt: at("08:00"), ...fields });

async function renderWithNavigation(element) {
	const navigation = { navigate: jest.fn() };
	render(<NavigationContext value={navigation}>{element}</NavigationContext>);
	// The icon font loads asynchronously.
	await act(async () => {});
	return navigation;
}

function renderStopActions(waitCount, stopFields) {
	const stop = createStop("pickup", stopFields);
	const events = Array(waitCount).fill({ stopId: stop.id, kind: "waitOffSite" });
	return renderWithNavigation(<StopActions load={makeLoad({ stops: [stop], events })} stop={stop} />);
}

test("the missing-paperwork banner preselects its own stop after the truck reaches the next", async () => {
	const pickup = createStop("pickup", { status: "departed", departedAt: at("09:00") });
	const load = makeLoad({ stops: [pickup, createStop("delivery", { arrivedAt: at("12:00") })] });
	const navigation = await renderWithNavigation(<PaperworkBanners loads={[load]} />);
	fireEvent.press(screen.getByText("Add photo"));
	expect(navigation.navigate).toHaveBeenCalledWith("AddDocument", { loadId: load.id, stopId: pickup.id });
});

test("a wait off site is offered below the limit", async () => {
	await renderStopActions(MAX.offSiteWaitsPerStop - 1);
	expect(screen.getByText(/off site/i)).toBeVisible();
});

test("a wait off site is not offered at the limit", async () => {
	await renderStopActions(MAX.offSiteWaitsPerStop);
	expect(screen.queryByText(/off site/i)).toBeNull();
});

test("the last allowed wait off site can be ended", async () => {
	await renderStopActions(MAX.offSiteWaitsPerStop, { offSiteAt: at("09:00") });
	expect(screen.getByText("Back on site")).toBeVisible();
});
