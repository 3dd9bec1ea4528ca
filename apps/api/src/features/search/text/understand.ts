import type { Understood } from "@car-auction/contract/search";
import type { Fuel, VehicleType } from "@car-auction/rules/vocabulary";
import type { LotIndex } from "../lot-index/lot-index";
import { type Identified, identifyWhole, identifyWord } from "./identifiers";
import { partsOf } from "./lexicon";
import { type NameMatch, NameMatcher } from "./match-name";
import { FILLERS, FUEL_WORDS, TYPE_WORDS } from "./words";

/** What a query asks for. Every part that is set must hold, and an unknown word matches nothing. */
export interface Reading {
  understood: Understood[];
  /** Lots named by VIN or lot number, which are found even after their sale. */
  slots?: number[];
  variants?: number[];
  years?: { from: number; to: number };
  fuel?: Fuel;
  vehicleType?: VehicleType;
  unknown: string[];
  /** The query without its unknown words. */
  known: string[];
}

const YEAR = String.raw`(?:19[3-9]\d|20[0-4]\d)`;
const YEARS = new RegExp(
  String.raw`(?<!\d)(${YEAR})(?:\s*(?:\p{Pd}|\.\.|to|до|по)\s*(${YEAR}|\d\d)|\s*(\+))?(?!\d)`,
  "gu",
);
const LINK = /^(?:https?:\/\/|www\.)/i;
const ANY_LATER_YEAR = 9999;
/** Words past this many are not corrected, which bounds the work that one query can ask for. */
const MOST_GUESSES = 6;

function takeIdentified(reading: Reading, { understood, slots }: Identified): void {
  reading.understood.push(understood);
  reading.slots = [...(reading.slots ?? []), ...slots];
  reading.known.push(understood.value);
}

function takeUnknown(reading: Reading, word: string): void {
  reading.unknown.push(word);
  reading.understood.push({ kind: "unknown", value: word });
}

/** Sets the years that the text names, and returns the rest of it. */
function takeYears(reading: Reading, text: string): string {
  const years: number[] = [];
  const rest = text.replace(YEARS, (_, first: string, last?: string, orLater?: string) => {
    years.push(Number(first));
    if (last) years.push(Number(last.length === 2 ? first.slice(0, 2) + last : last));
    if (orLater) years.push(ANY_LATER_YEAR);
    return " ";
  });
  if (years.length > 0) reading.years = { from: Math.min(...years), to: Math.max(...years) };
  return rest;
}

export function describeYears({ from, to }: { from: number; to: number }): string {
  if (to === ANY_LATER_YEAR) return `${from}+`;
  return from === to ? String(from) : `${from}–${to}`;
}

function takeKeyword(reading: Reading, part: string): boolean {
  const fuel = FUEL_WORDS.get(part);
  const vehicleType = TYPE_WORDS.get(part);
  if (fuel) {
    reading.fuel = fuel;
    reading.understood.push({ kind: "fuel", value: fuel });
  } else if (vehicleType) {
    reading.vehicleType = vehicleType;
    reading.understood.push({ kind: "vehicleType", value: vehicleType });
  }
  return Boolean(fuel ?? vehicleType) || FILLERS.has(part);
}

function takeNames(reading: Reading, matcher: NameMatcher, parts: string[]): void {
  let guesses = 0;
  const guess = (part: string): NameMatch | null =>
    guesses++ < MOST_GUESSES ? (matcher.byBeginning(part) ?? matcher.nearly(part)) : null;

  let lastName: Understood | undefined;
  for (let at = 0; at < parts.length; ) {
    const part = parts[at] as string;
    const exact = matcher.exactly(parts.slice(at));
    // `г` alone follows a year, but begins a name in `г 63`.
    if ((!exact || exact.length === 1) && takeKeyword(reading, part)) {
      reading.known.push(part);
      at++;
      continue;
    }
    const match = exact ?? guess(part);
    if (!match) {
      takeUnknown(reading, part);
      at++;
      continue;
    }
    // `grand cheroke` reaches one name in two steps, and shows it once.
    const repeated = match.label.split(" / ").find((label) => lastName?.value.includes(label));
    if (lastName && repeated && repeated.length > 1) lastName.value = repeated;
    // The `i` of `530i` is a trim to the index, and part of the model's name to people.
    else if (lastName && /^\d+ [a-z]{1,2}$/i.test(`${lastName.value} ${match.label}`))
      lastName.value += match.label;
    else {
      lastName = { kind: "name", value: match.label };
      reading.understood.push(lastName);
    }
    matcher.accept(match);
    reading.known.push(...parts.slice(at, at + match.length));
    at += match.length;
  }
  reading.variants = matcher.variants ?? undefined;
}

export function understand(index: LotIndex, query = ""): Reading {
  const reading: Reading = { understood: [], unknown: [], known: [] };
  if (query.trim() === "") return reading;

  const whole = identifyWhole(index, query);
  if (whole) {
    takeIdentified(reading, whole);
    return reading;
  }
  const words = query.split(/\s+/).filter((word) => {
    const identified = identifyWord(index, word);
    if (identified) takeIdentified(reading, identified);
    else if (LINK.test(word)) takeUnknown(reading, word);
    else return true;
    return false;
  });

  const parts = partsOf(takeYears(reading, words.join(" ")));
  const matcher = new NameMatcher(index.catalogue);
  takeNames(
    reading,
    matcher,
    parts.flatMap((part) => matcher.apart(part)),
  );
  if (reading.years) {
    reading.understood.push({ kind: "year", value: describeYears(reading.years) });
    reading.known.push(describeYears(reading.years));
  }
  return reading;
}
