import { createRequire } from "node:module";
import anyAscii from "any-ascii";
import { openSync } from "fontkit";

const resolveFontPath = weight =>
	createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

// The fonts built into PDF readers lack "Ł" and Cyrillic.
export const FONT_PATHS = { regular: resolveFontPath("400Regular"), bold: resolveFontPath("700Bold") };

const font = openSync(FONT_PATHS.regular);

function toPrintableCharacter(character) {
	if (font.hasGlyphForCodePoint(character.codePointAt(0))) return character;
	return /\p{Emoji}/u.test(character) ? "" : anyAscii(character);
}

/** `text` on one line. Characters that the font lacks are transliterated to ASCII, and emoji are removed. */
export const toPrintableText = text =>
	text
		.normalize()
		.replace(/[^\s\p{Cc}]/gu, toPrintableCharacter)
		.replace(/[\s\p{Cc}]+/gu, " ");
