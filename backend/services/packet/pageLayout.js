import PDFDocument from "pdfkit";
import { FONT_PATHS, toPrintableText } from "./packetFonts.js";

export const MARGIN = 44;
export const WIDTH = 612 - 2 * MARGIN;
const GUTTER = 10;

const COLORS = { text: "#1B1916", muted: "#5E554C", blue: "#155BDB", line: "#D9D3CB", tint: "#EDF3FE" };

const createTextStyle =
	(font, size, color = "text") =>
	text =>
		text && { font, size, color, text: toPrintableText(text) };

/** Each makes one paragraph for a cell, or nothing where there are no words. */
export const figure = createTextStyle("bold", 26, "blue");
export const title = createTextStyle("bold", 15);
export const heading = createTextStyle("bold", 11);
export const strong = createTextStyle("bold", 9);
export const body = createTextStyle("regular", 9);
export const small = createTextStyle("regular", 8, "muted");
export const label = words => createTextStyle("bold", 7, "muted")(words.toUpperCase());

export function newDocument(info) {
	const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 8 };
	return new PDFDocument({ size: "LETTER", margins, info, lang: "en-US", font: null, bufferPages: true })
		.registerFont("regular", FONT_PATHS.regular)
		.registerFont("bold", FONT_PATHS.bold);
}

const pen = (doc, { font, size, color }) => doc.font(font).fontSize(size).fillColor(COLORS[color]);

/** Starts a new page unless this many points are left on this one. */
export function keepRoom(doc, height) {
	if (doc.y + height > doc.page.maxY()) doc.addPage();
}

/**
 * Draws cells side by side, all on one page. A cell is a paragraph or a list of them. `shares` divide the
 * width, and cells from `rightFrom` on are set to the right.
 */
export function row(
	doc,
	cells,
	{ shares = cells.map(() => 1), rightFrom = Infinity, tinted, after = 4 } = {},
) {
	const inset = tinted ? 12 : 0;
	const unit = (WIDTH - 2 * inset - GUTTER * (cells.length - 1)) / shares.reduce((sum, share) => sum + share);
	const columns = cells.map((cell, index) => ({
		paragraphs: [cell].flat().filter(Boolean),
		options: { width: shares[index] * unit, align: index < rightFrom ? "left" : "right", lineGap: 1.5 },
	}));
	const heightOf = ({ paragraphs, options }) =>
		paragraphs.reduce(
			(sum, paragraph) => sum + pen(doc, paragraph).heightOfString(paragraph.text, options),
			0,
		);
	const height = Math.max(...columns.map(heightOf)) + 2 * inset;

	keepRoom(doc, height + after);
	const top = doc.y;
	if (tinted) doc.roundedRect(MARGIN, top, WIDTH, height, 8).fill(COLORS.tint);
	let left = MARGIN + inset;
	for (const { paragraphs, options } of columns) {
		doc.y = top + inset;
		for (const paragraph of paragraphs) pen(doc, paragraph).text(paragraph.text, left, doc.y, options);
		left += options.width + GUTTER;
	}
	doc.y = top + height + after;
}

export function rule(doc) {
	doc.rect(MARGIN, doc.y, WIDTH, 0.5).fill(COLORS.line);
	doc.y += 5;
}

/** A small heading, kept with the first lines under it. */
export function section(doc, name) {
	doc.y += 6;
	keepRoom(doc, 50);
	row(doc, [label(name)], { after: 2 });
}

/** Writes these words and the page's number at the foot of every page. */
export function numberPages(doc, words) {
	const { count } = doc.bufferedPageRange();
	for (let index = 0; index < count; index++) {
		doc.switchToPage(index);
		doc.page.margins = { ...doc.page.margins, bottom: 0 };
		doc.y = doc.page.height - MARGIN + 6;
		row(doc, [small(words), small(`Page ${index + 1} of ${count}`)], { shares: [6, 1], rightFrom: 1 });
	}
}
