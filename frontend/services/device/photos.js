import { File, Paths, UploadType } from "expo-file-system";
import { getCameraPermissionsAsync } from "expo-image-picker";
import { checkSize, photoPicker, toJpeg } from "./photoPicker";

// Worked out afresh each time, since an update moves the document folder on iOS.
const fileOf = id => new File(Paths.document, `${id}.jpg`);

export const photos = {
	...photoPicker,

	isRefused: async () => (await getCameraPermissionsAsync()).status === "denied",

	/** Keeps a picked photo under this id as a JPEG, outside the cache, which the system may empty. */
	async keep(id, uri) {
		const file = new File(await toJpeg(uri));
		checkSize(file.size);
		await file.move(fileOf(id));
	},

	/** Where a kept photo is, or null if it is gone. */
	uriOf: id => (fileOf(id).exists ? fileOf(id).uri : null),

	/** Posts a kept photo as multipart. Resolves to `{status, body}` for any answer, with the body as text. */
	upload: (id, { url, headers, fields, signal, onProgress }) =>
		fileOf(id).upload(url, {
			uploadType: UploadType.MULTIPART,
			fieldName: "photo",
			mimeType: "image/jpeg",
			parameters: fields,
			headers,
			signal,
			onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
		}),

	async discard(id) {
		if (fileOf(id).exists) fileOf(id).delete();
	},
};
