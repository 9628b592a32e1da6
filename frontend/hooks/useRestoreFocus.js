import { useEffect, useState } from "react";
import { Platform } from "react-native";

/**
 * In a browser, returns keyboard focus on unmount to the element that had it before the first render.
 * react-native-web's Modal records that element after a child's `autoFocus` has already replaced it.
 */
export function useRestoreFocus() {
	const [element] = useState(() => (Platform.OS === "web" ? document.activeElement : null));
	useEffect(() => () => element?.focus(), [element]);
}
