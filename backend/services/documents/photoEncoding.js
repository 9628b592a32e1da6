import { MAX } from "@docktally/rules/limits";
import sharp from "sharp";
import { badField, tooLarge } from "../../errors.js";

const PHOTO_FORMAT = { sidePx: MAX.photoSidePx, quality: 85 };
const THUMBNAIL_FORMAT = { sidePx: 400, quality: 70 };
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function rejectPhoto() {
	throw badField("photo", "The photo must be a whole JPEG file.");
}

/** Returns `jpeg` upright, within `sidePx` and without metadata. */
const resizeJpeg = (jpeg, { sidePx, quality }) =>
	sharp(jpeg, { autoOrient: true, failOn: "error" })
		.resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality })
		.toBuffer()
		.catch(rejectPhoto);

async function normalizeJpeg(jpeg) {
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) rejectPhoto();
	const { width, height, isProgressive, xmp, iptc } = await sharp(jpeg, { limitInputPixels: false })
		.metadata()
		.catch(rejectPhoto);
	const maxPixels = isProgressive ? MAX.progressivePhotoPixels : MAX.photoPixels;
	if (width * height > maxPixels) throw tooLarge(`The photo is over ${maxPixels / 1e6} megapixels.`);

	// The whole file is searched, since cameras append further images with EXIF of their own.
	const hasMetadata = xmp || iptc || jpeg.includes("Exif\0");
	if (!hasMetadata && Math.max(width, height) <= MAX.photoSidePx) return jpeg;
	return resizeJpeg(jpeg, PHOTO_FORMAT);
}

/** Resolves to `{photo, thumbnail}` without location metadata, for the JPEG in `bytes`. */
export async function encodePhoto(bytes) {
	const photo = await normalizeJpeg(Buffer.from(bytes));
	return { photo, thumbnail: await resizeJpeg(photo, THUMBNAIL_FORMAT) };
}
