import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { MAX } from "@docktally/rules/limits";
import sharp from "sharp";

const THUMBNAIL_SIDE_PX = 400;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const NOT_A_JPEG = { unreadable: "The photo must be a whole JPEG file." };

// A progressive JPEG is decoded all at once, at up to 8 bytes of memory a pixel. Cameras don't write them.
const MOST_PROGRESSIVE_PIXELS = MAX.photoSidePx ** 2;

sharp.cache(false);

// sharp writes no metadata unless asked to.
const shrunk = (image, side, quality) =>
	sharp(image, { autoOrient: true, failOn: "error" })
		.resize(side, side, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality })
		.toBuffer();

async function fitAsItIs(path, { width, height, xmp, iptc }) {
	if (Math.max(width, height) > MAX.photoSidePx || xmp || iptc) return null;
	const bytes = await readFile(path);
	// Searched for in the whole file, since cameras append further images with EXIF of their own.
	return bytes.includes("Exif\0") ? null : bytes;
}

async function prepare(path) {
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!JPEG_START.equals(await buffer(createReadStream(path, { end: JPEG_START.length - 1 }))))
		return NOT_A_JPEG;
	const header = await sharp(path, { limitInputPixels: false }).metadata();
	const [kind, mostPixels] = header.isProgressive
		? ["progressive JPEG", MOST_PROGRESSIVE_PIXELS]
		: ["photo", MAX.photoPixels];
	if (header.width * header.height > mostPixels)
		return { oversized: `The ${kind} is over ${mostPixels / 1e6} megapixels.` };

	const photo = (await fitAsItIs(path, header)) ?? (await shrunk(path, MAX.photoSidePx, 85));
	return { files: { photo, thumbnail: await shrunk(photo, THUMBNAIL_SIDE_PX, 70) } };
}

/** `{files: {photo, thumbnail}}` with no position in them, or else why the upload is `unreadable` or `oversized`. */
export default path => prepare(path).catch(() => NOT_A_JPEG);
