import { useState } from "react";
import { RefreshControl } from "react-native";
import { useColors } from "../context/ThemeContext";

/** A scroll view's `refreshControl`, which spins only for a pull and not for a refresh in the background. */
export function usePullToRefresh(refresh) {
	const [pulled, setPulled] = useState(false);
	const { muted } = useColors();

	function pull() {
		setPulled(true);
		refresh().finally(() => setPulled(false));
	}

	return refresh && <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={muted} />;
}
