import { isUtf8 } from "node:buffer";
import chardet from "chardet";
import iconv from "iconv-lite";
import { badField } from "../../../errors.js";
import { shortened } from "../RowFault.js";

const SAMPLE_BYTES = 32 * 1024;
const ADVICE = "Save the file as “CSV UTF-8” or XLSX.";

// What the accented letters of Mac Roman, MS-DOS and other code pages become under Windows-1252.
const MOJIBAKE =
	/[\uFFFD‚ƒ„†‡ˆ‰Š‹ŒŽ˜›œŸ¤¥]|[a-z][–—¡¢£][a-z]|[a-z][¡¢£À-Ö]|\w[a-z]’(?![stdn]\b|ll|[rv]e)[a-z]|[À-ÿ][¡-¿]|[À-ÿ]{3}|[A-Z][à-ÿ][A-Z]|Õ[A-Z]?[a-z]/;

/** Returns `{text, isLegacyEncoding}`. Text that is not Unicode is read in Excel's US code page. */
export function decodeText(bytes) {
	const isValidUtf8 = isUtf8(bytes);
	const detected = isValidUtf8 ? "UTF-8" : chardet.detect(bytes.subarray(0, SAMPLE_BYTES));
	const text = iconv.decode(bytes, /^UTF/.test(detected) ? detected : "windows-1252");
	if (/\0.\0.\0/.test(text.slice(0, 10)))
		throw badField("file", `This is not text that can be read. ${ADVICE}`);
	if (isValidUtf8 || /^UTF-(16|32)/.test(detected)) return { text };
	// The á and ü of MS-DOS become invisible characters, which would otherwise be normalized to spaces.
	return {
		text: text.replace(/(?<=[a-z])\u00A0(?=[a-z])|[\u0080-\u009F]/g, "\uFFFD"),
		isLegacyEncoding: true,
	};
}

/** Throws a 400 if a mapped column has mojibake. chardet cannot identify a code page from a few names. */
export function checkAccents(columns, rows) {
	for (const { number, cells } of rows) {
		const index = cells.findIndex((cell, column) => columns[column]?.field && MOJIBAKE.test(cell));
		if (index < 0) continue;
		const location = `Row ${number}, ${columns[index].heading}: “${shortened(cells[index])}”`;
		throw badField("file", `${location} has an accented letter that can't be read. ${ADVICE}`);
	}
}
