import { Platform } from "react-native";
import { backgroundRefresh } from "./backgroundRefresh";
import { files } from "./files";
import { location } from "./location";
import { network } from "./network";
import { photos } from "./photos";
import { push } from "./push";

export const realDevice = {
	// The web app is served by its own server.
	apiUrl: Platform.OS === "web" ? window.location.origin : process.env.EXPO_PUBLIC_API_URL,
	backgroundRefresh,
	files,
	location,
	network,
	photos,
	push,
};
