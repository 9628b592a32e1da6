import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
	/** Hands a file to the user, through the share sheet. */
	async save({ name, type, bytes }) {
		const file = new File(Paths.cache, name);
		await file.write(bytes);
		await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
	},
};
