import { readFileSync } from "node:fs";
import { join } from "node:path";
import { create, type Font } from "fontkit";
import { paths } from "../paths";

const readFont = (name: string): Buffer => readFileSync(join(paths.fonts, `FiraGO-${name}.ttf`));

export const FONT_FILES = { regular: readFont("Regular"), bold: readFont("SemiBold") };

const typeface = create(FONT_FILES.regular) as Font;

const canDraw = (text: string): boolean =>
  [...text].every((character) => typeface.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

function nearestDrawable(character: string): string {
  const unaccented = character.normalize("NFKD").replace(/\p{M}/gu, "");
  // The font has Georgian in its ordinary form only, which is the lower case of Mtavruli.
  return [character, unaccented, character.toLowerCase()].find(canDraw) ?? "?";
}

/** The text in characters that the font can draw: `Š` becomes `S`, and an emoji `?`. */
export function printable(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replaceAll("\t", " ")
    .replace(/(?!\n)[\p{Cc}\p{Cf}]/gu, "")
    .replace(/[^\n -~]/gu, nearestDrawable);
}
