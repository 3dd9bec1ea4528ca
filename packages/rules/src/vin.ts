export const VIN_LENGTH = 17;

const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its position here, modulo 10 (49 CFR 565.15).
const VALUES = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";

export function tidyVin(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .toUpperCase();
}

export function isVin(text: string): boolean {
  return VIN_PATTERN.test(text);
}

/** The character that belongs in position 9. */
export function vinCheckDigit(vin: string): string {
  const sum = WEIGHTS.reduce(
    (total, weight, position) => total + weight * (VALUES.indexOf(vin.charAt(position)) % 10),
    0,
  );
  return "0123456789X".charAt(sum % 11);
}

export function hasValidCheckDigit(vin: string): boolean {
  return vin.charAt(8) === vinCheckDigit(vin);
}

export type VinProblem = "empty" | "characters" | "length" | "lookAlike";

/** Why tidied text is not a VIN, or null if it is one. */
export function vinProblem(text: string): VinProblem | null {
  if (text === "") return "empty";
  if (/[^A-Z0-9]/.test(text)) return "characters";
  if (text.length !== VIN_LENGTH) return "length";
  return isVin(text) ? null : "lookAlike";
}

/** The VIN that was probably meant by text with an I, O or Q in it. */
export function likelyVin(text: string): string | null {
  if (vinProblem(text) !== "lookAlike") return null;
  return text.replaceAll("I", "1").replace(/[OQ]/g, "0");
}

// A Russian keyboard gives these for the Latin letters that they look the same as.
const CYRILLIC_TWINS = "АВСЕНКМОРТХУ";
const LATIN_TWINS = "ABCEHKMOPTXY";

/** Tidies a VIN as people paste it: from `VIN: 1hg-cm8…`, in quotes, or with a full stop after. */
export function tidyTypedVin(typed: string): string {
  const text = tidyVin(typed)
    .replace(/[А-Я]/g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter)
    .replace(/^\p{P}+|\p{P}+$/gu, "");
  return text.length > VIN_LENGTH ? text.replace(/^VIN\p{P}*/u, "") : text;
}
