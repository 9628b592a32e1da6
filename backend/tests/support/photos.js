import sharp from "sharp";
import { requiredDocumentType } from "@docktally/rules/paperwork";

const RULES = Array.from({ length: 12 }, (_, line) => `M8 ${30 + line * 5}h${59 - ((line * 17) % 30)}`).join(
	"",
);

/** A drawn sheet of paperwork, as a sharp image. */
export const paperSheet = (width = 600, height = 800) =>
	sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 75 100" preserveAspectRatio="none">
				<path d="M0 0h75v100H0z" fill="#f4f1e8"/><path d="M8 9h32v6H8z" fill="#333"/><path d="${RULES}" stroke="#888"/>
			</svg>`,
		),
	);

/** The multipart body of POST /documents. */
export function photoForm(fields, bytes) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, value);
	form.append("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
	return form;
}

/** Uploads a document, by default the one that the stop needs. `photo` is a JPEG's bytes. */
export async function addPhoto(driver, stop, type = requiredDocumentType(stop), { photo, ...fields } = {}) {
	const takenAt = stop.departedAt ?? new Date().toISOString();
	const bytes = photo ?? (await paperSheet().jpeg().toBuffer());
	return driver.post("/documents", photoForm({ stopId: stop.id, type, takenAt, ...fields }, bytes));
}
