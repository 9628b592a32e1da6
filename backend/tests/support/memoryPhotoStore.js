/** A photo store in memory. Set `full` to make it fail as a full disk does. */
export function memoryPhotoStore() {
	const fail = code => Promise.reject(Object.assign(new Error(code), { code }));
	const store = {
		full: false,
		files: new Map(),
		write: async (key, bytes) =>
			store.full ? fail("ENOSPC") : void store.files.set(key, Buffer.from(bytes)),
		read: async key => store.files.get(key) ?? fail("ENOENT"),
		remove: async key => void store.files.delete(key),
	};
	return store;
}
