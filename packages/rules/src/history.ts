import type { Damage, OdometerBrand, Source, TitleFlag, TitleType } from "./vocabulary";

/** Worst first. */
export const SEVERITIES = ["serious", "caution"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** In the order shown, within one severity. */
export const FINDING_KINDS = [
  "flood",
  "fire",
  "odometer_rollback",
  "title_washed",
  "vin_altered",
  "vin_make",
  "hard_to_export",
  "damage_vanished",
  "odometer_not_actual",
  "vin_year",
  "relisted",
  "accidents",
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** Marks that a history provider reports from state title records. */
export const TITLE_BRANDS = [
  "salvage",
  "rebuilt",
  "junk",
  "flood",
  "fire",
  "hail",
  "lemon",
  "theft",
  "not_actual",
] as const;
export type TitleBrand = (typeof TITLE_BRANDS)[number];

export const VIN_COUNTRIES = [
  "US",
  "CA",
  "MX",
  "BR",
  "JP",
  "KR",
  "CN",
  "IN",
  "TH",
  "TR",
  "GB",
  "HU",
  "FR",
  "DE",
  "SE",
  "IT",
] as const;
export type VinCountry = (typeof VIN_COUNTRIES)[number];

/** `unread`: a provider's PDF is attached, but none of its facts were entered. */
export const VERDICTS = ["found", "nothing", "noRecords", "unread"] as const;
export type Verdict = (typeof VERDICTS)[number];

export const CHECKED_SOURCES = ["A", "B", "vin", "recalls", "provider"] as const;
export const CHECK_STATES = [
  "checked",
  "no_records",
  "pending",
  "unavailable",
  "model_unknown",
  "not_checked",
] as const;

export interface SourceCheck {
  source: (typeof CHECKED_SOURCES)[number];
  state: (typeof CHECK_STATES)[number];
  at: string | null;
}

/** One listing of a car at an auction. */
export interface Listing {
  source: Source;
  lotNumber: string;
  /** ISO time of the sale, or of when it was first seen if it had no sale date. */
  at: string;
  year: number;
  make: string;
  odometer: number | null;
  odometerBrand: OdometerBrand;
  damage: Damage;
  secondaryDamage: Damage | null;
  titleType: TitleType;
  titleFlags: TitleFlag[];
}

/** What staff copied from a provider's report. */
export interface ProviderFacts {
  titleBrands: TitleBrand[];
  accidents: number | null;
  owners: number | null;
  odometerReadings: { date: string; miles: number }[];
}

/** Where a fact comes from. */
export interface Origin {
  source: Source | "provider" | "vin";
  lotNumber: string | null;
  /** An ISO time or a calendar day. */
  at: string | null;
}

export type Fact =
  | { type: "odometer"; miles: number }
  | { type: "odometerBrand"; brand: OdometerBrand }
  | { type: "title"; title: TitleType }
  | { type: "titleFlag"; flag: TitleFlag }
  | { type: "titleBrand"; brand: TitleBrand }
  | { type: "damage"; damages: Damage[] }
  | { type: "year"; year: number }
  | { type: "make"; makes: string[] }
  | { type: "accidents"; count: number };

export interface Evidence extends Origin {
  fact: Fact;
}

export interface Finding {
  kind: FindingKind;
  severity: Severity;
  evidence: Evidence[];
}

export interface Reading extends Origin {
  at: string;
  miles: number;
  /** False where the auction says that the number is not the car's true mileage. */
  trusted: boolean;
  /** The earlier, higher reading that this one contradicts. */
  below: Omit<Reading, "below"> | null;
}

export const originOf = ({ source, lotNumber, at }: Origin): Origin => ({ source, lotNumber, at });

export const damagesOf = ({ damage, secondaryDamage }: Listing): Damage[] =>
  secondaryDamage && secondaryDamage !== damage ? [damage, secondaryDamage] : [damage];

// Clerks round and mistype the last digits, and enter 1 for a dial that they cannot read.
const ROUNDING_MILES = 500;
const PLACEHOLDER_MILES = 10;

/** A provider gives only the day, so within one day the order is unknown. */
function cameBefore(a: Omit<Reading, "below">, b: Omit<Reading, "below">): boolean {
  const timed = a.source !== "provider" && b.source !== "provider";
  return timed ? a.at < b.at : a.at.slice(0, 10) < b.at.slice(0, 10);
}

/** Every odometer reading from auctions and the provider, oldest first. */
export function odometerReadings(listings: Listing[], provider: ProviderFacts | null): Reading[] {
  const fromAuctions = listings.flatMap(({ source, lotNumber, at, odometer, odometerBrand }) => {
    if (odometer === null || odometerBrand === "over_limit") return [];
    if (odometer < PLACEHOLDER_MILES && odometerBrand !== "actual") return [];
    return { source, lotNumber, at, miles: odometer, trusted: odometerBrand !== "not_actual" };
  });
  const fromProvider = (provider?.odometerReadings ?? []).map(({ date, miles }) => ({
    source: "provider" as const,
    lotNumber: null,
    at: date,
    miles,
    trusted: true,
  }));
  const readings = [...fromAuctions, ...fromProvider].sort((a, b) => a.at.localeCompare(b.at));
  return readings.map((reading) => {
    const [highest] = readings
      .filter((other) => other.trusted && cameBefore(other, reading))
      .sort((a, b) => b.miles - a.miles);
    const dropped = highest && highest.miles - reading.miles > ROUNDING_MILES;
    return { ...reading, below: dropped ? highest : null };
  });
}
