import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { loadStores } from "../stores/persistedStore";
import { FONT_FILES } from "../theme/type";

/** Whether the fonts and what the phone has stored are loaded. The splash screen stays until then. */
export function useLaunch() {
	const [launched, setLaunched] = useState(false);
	useEffect(() => {
		Promise.allSettled([loadAsync({ ...FONT_FILES, ...Ionicons.font }), loadStores()]).then(() =>
			setLaunched(true),
		);
	}, []);
	return launched;
}
