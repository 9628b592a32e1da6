import { requiredDocumentType } from "@docktally/rules/paperwork";
import sharp from "sharp";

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

/** The body of POST /documents, by default for the document that the stop needs. `photo` is the file's bytes. */
export async function photoForm(stop, { photo, type = requiredDocumentType(stop), ...fields } = {}) {
	const takenAt = stop.departedAt ?? new Date().toISOString();
	const form = new FormData();
	for (const entry of Object.entries({ stopId: stop.id, type, takenAt, ...fields })) form.append(...entry);
	const bytes = photo ?? (await paperSheet().jpeg().toBuffer());
	form.append("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
	return form;
}

export const addPhoto = async (driver, stop, type, fields) =>
	driver.post("/documents", await photoForm(stop, { type, ...fields }));
