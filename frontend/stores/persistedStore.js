import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const stores = [];

/**
 * A zustand store kept on disk. `read()` and `update(change)` wait until it has loaded, since an
 * earlier write would lose data, and `update` resolves once the change is on disk.
 */
export function persistedStore(key, initial, options) {
	const name = `docktally.${key}`;
	let failure;
	let loading;
	const store = createStore(
		persist(() => initial, {
			name,
			version: 1,
			storage: createJSONStorage(() => AsyncStorage),
			skipHydration: true,
			onRehydrateStorage: () => (state, error) => (failure = error),
			...options,
		}),
	);

	async function load() {
		await store.persist.rehydrate();
		if (failure instanceof SyntaxError) {
			// Damaged data is set aside rather than written over.
			await AsyncStorage.setItem(`${name}.unreadable`, await AsyncStorage.getItem(name));
		} else if (failure) {
			loading = undefined;
			throw failure;
		}
	}

	store.read = () => (loading ??= load()).then(store.getState);
	store.update = change => store.read().then(() => store.setState(change));
	store.reset = () => store.update(initial);
	stores.push(store);
	return store;
}

export const loadStores = () => Promise.all(stores.map(store => store.read()));
