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
