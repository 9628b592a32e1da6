import { extractText } from "unpdf";

/** The words on each page of a PDF, with every line break as a space. */
export async function pdfPages(bytes) {
	const { text } = await extractText(new Uint8Array(bytes));
	return text.map(page => page.replace(/\s+/g, " "));
}
