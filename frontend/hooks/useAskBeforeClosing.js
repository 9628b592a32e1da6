import { useEffect } from "react";
import { Platform } from "react-native";

/** While `atRisk`, a browser asks before it closes or reloads the page. */
export function useAskBeforeClosing(atRisk) {
	useEffect(() => {
		if (!atRisk || Platform.OS !== "web") return;
		const ask = event => event.preventDefault();
		window.addEventListener("beforeunload", ask);
		return () => window.removeEventListener("beforeunload", ask);
	}, [atRisk]);
}
