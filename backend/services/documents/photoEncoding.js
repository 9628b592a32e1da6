import { MAX } from "@docktally/rules/limits";
import sharp from "sharp";
import { badField, tooLarge } from "../../errors.js";
import { resizeJpeg, resizeJpegInChildProcess } from "./resizeJpeg.js";

const THUMBNAIL_SIDE_PX = 400;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function rejectPhoto() {
	throw badField("photo", "The photo must be a whole JPEG file.");
}

async function normalizeJpeg(jpeg) {
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) rejectPhoto();
	const { width, height, isProgressive, xmp, iptc } = await sharp(jpeg, { limitInputPixels: false })
		.metadata()
		.catch(rejectPhoto);
	if (width * height > MAX.photoPixels)
		throw tooLarge(`The photo is over ${MAX.photoPixels / 1e6} megapixels.`);

	// The whole file is searched, since cameras append further images with EXIF of their own.
	const hasMetadata = xmp || iptc || jpeg.includes("Exif\0");
	if (!hasMetadata && Math.max(width, height) <= MAX.photoSidePx) return jpeg;
	// A progressive JPEG is decoded whole, at 3 to 8 bytes a pixel, and a baseline one a few lines at a time.
	const resize = isProgressive ? resizeJpegInChildProcess : resizeJpeg;
	return (await resize(jpeg, MAX.photoSidePx, 85)) ?? rejectPhoto();
}

/** Resolves to `{photo, thumbnail}` without location metadata, for the JPEG that `upload.read()` returns. */
export async function encodePhoto(upload) {
	const photo = await normalizeJpeg(await upload.read().catch(rejectPhoto));
	return { photo, thumbnail: (await resizeJpeg(photo, THUMBNAIL_SIDE_PX, 70)) ?? rejectPhoto() };
}
