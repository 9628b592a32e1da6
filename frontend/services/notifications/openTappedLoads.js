import { navigationRef } from "../../navigation/navigationRef";
import { sessionStore } from "../../stores/sessionStore";
import { device } from "../device";
import { markShown } from "./notifyOnce";

/** Makes a tapped notification open its load. A tap that launched the app waits for the screens. */
export function openTappedLoads() {
	let loadId;

	function open() {
		if (!loadId || !navigationRef.isReady()) return;
		if (sessionStore.getState().user) navigationRef.navigate("Load", { loadId });
		loadId = undefined;
	}

	navigationRef.addListener("ready", open);
	device.push.onOpen(({ data }) => {
		// A tapped push leaves the tray, so nothing else would tell that it was shown.
		if (data.key) markShown(data.key);
		loadId = data.loadId;
		open();
	});
}
