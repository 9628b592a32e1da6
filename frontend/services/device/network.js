import { addNetworkStateListener } from "expo-network";

export const network = {
	/** A cue to try again, never a gate: the listener can stick on "offline". Returns a way to stop. */
	onChange(listener) {
		const subscription = addNetworkStateListener(listener);
		return () => subscription.remove();
	},
};
