import { create } from "axios";
import { checkSize, photoPicker, toJpeg } from "./photoPicker";

const client = create({ responseType: "text", validateStatus: null });

// A browser keeps an unsent photo for as long as the page is open.
const kept = new Map();

export const photos = {
	...photoPicker,

	async keep(id, picked) {
		const uri = await toJpeg(picked);
		const blob = await (await fetch(uri)).blob();
		checkSize(blob.size);
		kept.set(id, { uri, blob });
	},

	uriOf: id => kept.get(id)?.uri ?? null,

	async upload(id, { url, headers, fields, signal, onProgress }) {
		const { status, data } = await client.postForm(
			url,
			{ ...fields, photo: kept.get(id).blob },
			{ headers, signal, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
		);
		return { status, body: data };
	},

	async discard(id) {
		URL.revokeObjectURL(kept.get(id)?.uri);
		kept.delete(id);
	},
};
