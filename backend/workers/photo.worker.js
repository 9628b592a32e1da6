import { MAX } from "@docktally/rules/limits";
import sharp from "sharp";

const THUMBNAIL_SIDE_PX = 400;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const NOT_A_JPEG = { unreadable: "The photo must be a whole JPEG file." };

// A progressive JPEG is decoded all at once, at up to 8 bytes of memory a pixel.
const MOST_PROGRESSIVE_PIXELS = MAX.photoPixels / 4;

sharp.cache(false);

// sharp writes no metadata unless asked to.
const shrunk = (bytes, side, quality) =>
	sharp(bytes, { autoOrient: true, failOn: "error" })
		.resize(side, side, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality })
		.toBuffer();

async function prepare(bytes) {
	const { width, height, isProgressive, xmp, iptc } = await sharp(bytes, {
		limitInputPixels: false,
	}).metadata();
	const mostPixels = isProgressive ? MOST_PROGRESSIVE_PIXELS : MAX.photoPixels;
	if (width * height > mostPixels) return { oversized: `The photo is over ${mostPixels / 1e6} megapixels.` };

	// Searched for in the whole file, since cameras append further images with EXIF of their own.
	const mayHoldPosition = bytes.includes("Exif\0") || xmp || iptc;
	const isFit = !mayHoldPosition && Math.max(width, height) <= MAX.photoSidePx;
	const photo = isFit ? bytes : await shrunk(bytes, MAX.photoSidePx, 85);
	return { files: { photo, thumbnail: await shrunk(photo, THUMBNAIL_SIDE_PX, 70) } };
}

/** `{files: {photo, thumbnail}}` with no position in them, or else why the upload is `unreadable` or `oversized`. */
export default function preparePhoto({ buffer, byteOffset, length }) {
	const bytes = Buffer.from(buffer, byteOffset, length);
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) return NOT_A_JPEG;
	return prepare(bytes).catch(() => NOT_A_JPEG);
}
