import { IMPORT_MAX } from "@docktally/rules/importFields";
import { getDocumentAsync } from "expo-document-picker";

export const files = {
	/** The file that the user chooses, if any, as `{name, size, part}`. The part goes into a FormData. */
	async pick() {
		const [asset] =
			(await getDocumentAsync({ type: [".csv", ".tsv", ".txt", ".xlsx"], base64: false })).assets ?? [];
		if (!asset) return undefined;
		// A browser won't send a file that was saved again after it was chosen, so this is a copy.
		const bytes = await asset.file.slice(0, IMPORT_MAX.bytes + 1).arrayBuffer();
		return { name: asset.name, size: asset.size, part: new Blob([bytes]) };
	},

	/** Text as a file, in the shape that `pick` gives. */
	async fromText(name, text) {
		const part = new Blob([text]);
		return { name, size: part.size, part };
	},

	/** Hands a file to the user, as a download. */
	async save({ name, type, bytes }) {
		const href = URL.createObjectURL(new Blob([bytes], { type }));
		Object.assign(document.createElement("a"), { href, download: name }).click();
		URL.revokeObjectURL(href);
	},
};
