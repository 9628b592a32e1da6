import sharp from "sharp";

// About 160 dpi on a letter page, at which a BOL's small print is still legible.
const INITIAL_SIDE_PX = 1600;
const QUALITY = 65;

/** Re-encodes `jpeg` at the largest size that fits in `maxBytes`. */
export async function shrinkPhoto({ jpeg, maxBytes, sidePx = INITIAL_SIDE_PX }) {
	const output = await sharp(jpeg)
		.resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality: QUALITY })
		.toBuffer();
	if (output.length <= maxBytes) return output;
	// A JPEG's byte count is roughly proportional to its area.
	const scale = Math.min(0.95, Math.sqrt(maxBytes / output.length));
	return shrinkPhoto({ jpeg, maxBytes, sidePx: Math.floor(sidePx * scale) });
}
