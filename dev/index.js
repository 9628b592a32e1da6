import { createApp } from "@docktally/frontend/App";
import { realDevice } from "@docktally/frontend/services/device/realDevice";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { DevPanel } from "./app/DevPanel";
import { pretendLocation } from "./app/pretendTruck";
import { inboxPush } from "./app/pushInbox";

const server = new URL(process.env.EXPO_PUBLIC_API_URL);
if (Platform.OS === "web") server.hostname = window.location.hostname;

const App = createApp({ ...realDevice, apiUrl: server.origin, location: pretendLocation, push: inboxPush });

registerRootComponent(() => (
	<App>
		<DevPanel />
	</App>
));
