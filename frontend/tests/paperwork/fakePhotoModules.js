import { setImmediate } from "node:timers/promises";

const MULTIPART = 1;

/** expo-file-system over `phone.files`, a Map from URI to `{format, width, height}`. */
export function fakeFileSystem(phone, server) {
	class File {
		constructor(...parts) {
			this.uri = parts.join("/");
		}
		get exists() {
			return phone.files.has(this.uri);
		}
		get size() {
			const { width = 0, height = 0 } = phone.files.get(this.uri) ?? {};
			return (width * height) / 4;
		}
		async move(target) {
			await setImmediate();
			phone.files.set(target.uri, phone.files.get(this.uri));
			this.delete();
		}
		delete() {
			if (!phone.files.delete(this.uri)) throw new Error("No such file");
		}
		/** Resolves on 4xx and 5xx too, with the body as text. */
		async upload(url, { uploadType, fieldName, parameters, headers }) {
			if (!this.exists) throw new Error("No such file");
			const form = uploadType === MULTIPART ? { ...parameters, [fieldName]: phone.files.get(this.uri) } : {};
			const { status, data } = await server.handleRequest({
				url: new URL(url).pathname,
				headers,
				data: form,
			});
			return { status, body: typeof data === "string" ? data : JSON.stringify(data) };
		}
	}
	return { File, Paths: { document: phone.documentFolder }, UploadType: { MULTIPART } };
}

function cached(phone, image) {
	const uri = `file:///cache/${phone.newId()}.${image.format}`;
	phone.files.set(uri, image);
	return uri;
}

/** Gives `phone.nextPhoto` unchanged. With `closesBehindCamera`, only the next launch gets it. */
export function fakeImagePicker(phone) {
	async function launch() {
		if (!phone.nextPhoto) return { canceled: true, assets: null };
		const result = { canceled: false, assets: [{ uri: cached(phone, phone.nextPhoto) }] };
		if (!phone.closesBehindCamera) return result;
		phone.pendingResult = result;
		return new Promise(() => {});
	}
	async function getPendingResultAsync() {
		const { pendingResult = null } = phone;
		delete phone.pendingResult;
		return pendingResult;
	}
	return { launchCameraAsync: launch, launchImageLibraryAsync: launch, getPendingResultAsync };
}

/** Enlarges as readily as it shrinks, saves to the cache, and counts what was not released. */
export function fakeImageManipulator(phone) {
	function held(object) {
		phone.unreleased++;
		return { ...object, release: () => phone.unreleased-- };
	}
	function manipulate(uri) {
		let size = phone.files.get(uri);
		return held({
			resize({ width, height }) {
				size = {
					width: width ?? Math.round((size.width * height) / size.height),
					height: height ?? Math.round((size.height * width) / size.width),
				};
			},
			async renderAsync() {
				const { width, height } = size;
				const saveAsync = async ({ format }) => ({ uri: cached(phone, { format, width, height }) });
				return held({ width, height, saveAsync });
			},
		});
	}
	return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
}
