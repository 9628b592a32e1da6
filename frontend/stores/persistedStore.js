import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const stores = [];

/**
 * A zustand store kept on disk. `read()` and `update(change)` wait until it has loaded, since an
 * earlier write would lose data, and `update` resolves once the change is on disk.
 * With `isCache`, a failed read gives the initial state. With `isPerTab`, other browser tabs' writes are ignored.
 */
export function createPersistedStore(key, initial, { isCache, isPerTab } = {}) {
	const name = `docktally.${key}`;
	let readError;
	let loading;
	const store = createStore(
		persist(() => initial, {
			name,
			version: 1,
			storage: createJSONStorage(() => AsyncStorage),
			skipHydration: true,
			onRehydrateStorage: () => (state, error) => (readError = error),
		}),
	);

	async function loadState() {
		await store.persist.rehydrate();
		if (!readError || isCache) return;
		if (!(readError instanceof SyntaxError)) {
			loading = undefined;
			throw readError;
		}
		// Corrupt data is backed up before the next write replaces it.
		await AsyncStorage.setItem(`${name}.unreadable`, await AsyncStorage.getItem(name));
	}

	// A tab with stale state would overwrite what another tab has stored.
	if (Platform.OS === "web" && !isPerTab) {
		window.addEventListener("storage", event => {
			if (event.key === name) store.persist.rehydrate();
		});
	}

	store.read = () => (loading ??= loadState()).then(store.getState);
	store.update = change => store.read().then(() => store.setState(change));
	store.reset = () => store.update(initial);
	stores.push(store);
	return store;
}

export const loadStores = () => Promise.all(stores.map(store => store.read()));
