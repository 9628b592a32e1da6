import { MAX } from "@docktally/rules/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";

const JPEG_QUALITY = 0.8;

const chosenUri = result => result?.assets?.[0].uri ?? null;

/** The part of the photo service that a phone and a browser share. */
export const photoPicker = {
	/** Asks for the camera, and resolves to whether it may be used. The library needs no permission. */
	requestPermission: async () => (await requestCameraPermissionsAsync()).granted,

	/** Opens the "camera" or the "library". Resolves to the photo's URI, or to null if none was chosen. */
	async pick(source) {
		const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
		return chosenUri(await launch({ mediaTypes: ["images"] }));
	},

	/** The photo whose `pick` never resolved, because Android closed the app behind the camera. */
	interruptedPick: async () => chosenUri(await getPendingResultAsync()),
};

/** Re-encodes any image, HEIC included, and resolves to the URI of a temporary JPEG within the size limit. */
export async function toJpeg(uri) {
	const context = ImageManipulator.manipulate(uri);
	const held = [context];
	try {
		// The picker's own width and height can be 0, or swapped for a photo taken upright.
		held.push(await context.renderAsync());
		const { width, height } = held.at(-1);
		if (Math.max(width, height) > MAX.photoSidePx) {
			context.resize({ [width > height ? "width" : "height"]: MAX.photoSidePx });
			held.push(await context.renderAsync());
		}
		return (await held.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
	} finally {
		held.forEach(native => native.release());
	}
}

export function checkSize(bytes) {
	if (!bytes || bytes > MAX.photoBytes) throw new Error(`A photo of ${bytes} bytes can't be sent`);
}
