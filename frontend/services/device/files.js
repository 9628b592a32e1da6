import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// The API client sends forms through XMLHttpRequest, which reads a part like this from disk. `fetch` would not.
const formPart = uri => ({ uri, name: "upload", type: "application/octet-stream" });

export const files = {
	/** The file that the user chooses, if any, as `{name, size, part}`. The part goes into a FormData. */
	async pick() {
		// Phones disagree on a CSV file's type, so any filter would hide some.
		const [asset] = (await getDocumentAsync()).assets ?? [];
		return asset && { name: asset.name, size: asset.size, part: formPart(asset.uri) };
	},

	/** Text as a file, in the shape that `pick` gives. */
	async fromText(name, text) {
		const file = new File(Paths.cache, "pasted.txt");
		await file.write(text);
		return { name, size: file.size, part: formPart(file.uri) };
	},

	/** Hands a file to the user, through the share sheet. */
	async save({ name, type, bytes }) {
		const file = new File(Paths.cache, name);
		await file.write(bytes);
		await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
	},
};
