import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { sessionStore } from "../stores/sessionStore";

export const queryClient = new QueryClient({
	defaultOptions: {
		// A device's word on being offline is unreliable, so a request is always tried.
		queries: { networkMode: "always", retry: (failures, error) => !error.status && failures < 1 },
		mutations: { networkMode: "always" },
	},
});

AppState.addEventListener("change", state => focusManager.setFocused(state === "active"));

sessionStore.subscribe((now, before) => now.user?.id !== before.user?.id && queryClient.clear());
