import type { VinCountry } from "./history";
import { hasValidCheckDigit } from "./vin";
import { MAKER_CODES } from "./vin-makers";

export interface VinFacts {
  /** Every make that uses the VIN's maker code. Empty for a code that we do not know. */
  makes: string[];
  country: VinCountry | null;
  modelYear: number | null;
  checkDigitValid: boolean;
}

// ISO 3780 gives each country a range of first two characters.
const COUNTRY_PREFIXES: [VinCountry, RegExp][] = [
  ["US", /^([145]|7[F-Z0-9])/],
  ["CA", /^2/],
  ["MX", /^3[A-W]/],
  ["BR", /^9[A-E3-9]/],
  ["JP", /^J/],
  ["KR", /^K[L-R]/],
  ["CN", /^L/],
  ["IN", /^M[A-E]/],
  ["TH", /^M[L-R]/],
  ["TR", /^N[L-R]/],
  ["GB", /^S[A-M]/],
  ["HU", /^T[R-V]/],
  ["FR", /^V[F-R]/],
  ["DE", /^W/],
  ["SE", /^Y[S-W]/],
  ["IT", /^Z[A-R]/],
];

const YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789";
const FIRST_CODED_YEAR = 1980;

// Auctions list one car under either name, so neither contradicts the other.
const SIBLING_MAKES = [
  ["Dodge", "Ram"],
  ["Dodge", "Mercedes-Benz"],
  ["Hyundai", "Genesis"],
];

const spelling = (make: string): string => make.toLowerCase().replace(/[^a-z]/g, "");
const MAKES = Object.keys(MAKER_CODES);
const MAKES_BY_SPELLING = new Map(MAKES.map((make) => [spelling(make), make]));

const makesOf = (vin: string): string[] => {
  const code = vin.slice(0, 3);
  return MAKES.filter((make) => MAKER_CODES[make]?.includes(code));
};

/** The years that position 10 can mean: its codes repeat every 30 years. */
function possibleYears(vin: string): number[] {
  const step = YEAR_CODES.indexOf(vin.charAt(9));
  // Only North American VINs must carry the year, and those have a valid check digit.
  if (step < 0 || !hasValidCheckDigit(vin)) return [];
  return [FIRST_CODED_YEAR + step, FIRST_CODED_YEAR + YEAR_CODES.length + step];
}

/** What the VIN itself says. `listedYear` only settles which 30-year cycle is meant. */
export function decodeVin(vin: string, thisYear: number, listedYear?: number): VinFacts {
  const years = possibleYears(vin).filter((year) => year <= thisYear + 2);
  // On cars, a letter in position 7 means 2010 or later (49 CFR 565.15). Motorcycles ignore this.
  const byPositionSeven = /\d/.test(vin.charAt(6)) ? years[0] : years.at(-1);
  const nearListed = years.find((year) => Math.abs(year - (listedYear ?? 0)) < 15);
  return {
    makes: makesOf(vin),
    country: COUNTRY_PREFIXES.find(([, prefix]) => prefix.test(vin))?.[0] ?? null,
    modelYear: nearListed ?? byPositionSeven ?? null,
    checkDigitValid: hasValidCheckDigit(vin),
  };
}

/** True only when both the make and the VIN's code are known, and they do not go together. */
export function contradictsMake({ makes }: VinFacts, listedMake: string): boolean {
  const listed = MAKES_BY_SPELLING.get(spelling(listedMake));
  if (!listed || makes.length === 0) return false;
  const names = [listed, ...SIBLING_MAKES.filter((pair) => pair.includes(listed)).flat()];
  return !names.some((name) => makes.includes(name));
}
