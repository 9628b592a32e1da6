import { addDocument, findPhoto, withdrawDocument } from "../services/documents/documentService.js";

const sendJpeg =
	size =>
	async ({ scope, id, res }) => {
		const bytes = await findPhoto(scope, id, size);
		res.type("jpeg").send(bytes);
	};

export const add = ({ scope, body, req }) => addDocument(scope, body, req.file);
export const photo = sendJpeg("photo");
export const thumbnail = sendJpeg("thumbnail");
export const withdraw = ({ scope, id }) => withdrawDocument(scope, id);
