import sharp from "sharp";
import { readPhoto } from "../documents/photoFiles.js";

// Base64 and its line ends add 37%, so this much leaves room for the pages in a 10 MB mail.
const ALL_PHOTOS_BYTES = 6_600_000;

// About 160 dots to the inch on a letter page, at which a BOL's small print still reads.
const FIRST_SIDE_PX = 1600;
const QUALITY = 65;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

async function shrink(jpeg, maxBytes, side = FIRST_SIDE_PX) {
	const small = await sharp(jpeg)
		.resize(side, side, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality: QUALITY })
		.toBuffer();
	if (small.length <= maxBytes) return small;
	// A JPEG's size goes roughly with its area.
	return shrink(jpeg, maxBytes, Math.floor(side * Math.min(0.95, Math.sqrt(maxBytes / small.length))));
}

/** Each document's photo, small enough to mail. They are read one at a time, since each may be 8 MB. */
export async function packetPhotos(documents) {
	const photos = [];
	for (const { storageKey } of documents) {
		photos.push(await shrink(await readPhoto(storageKey), ALL_PHOTOS_BYTES / documents.length));
	}
	return photos;
}
