import {
  damagesOf,
  type Evidence,
  type Fact,
  FINDING_KINDS,
  type Finding,
  type FindingKind,
  type Listing,
  type Origin,
  odometerReadings,
  originOf,
  type ProviderFacts,
  SEVERITIES,
  type Severity,
  type TitleBrand,
} from "./history";
import { isHardToExport } from "./lot";
import { DAY, type Moment, toMillis } from "./time";
import { contradictsMake, decodeVin } from "./vin-facts";
import type { Damage, TitleType } from "./vocabulary";

export interface Records {
  vin: string;
  listings: Listing[];
  provider: ProviderFacts | null;
  now: Moment;
}

/** A check gets the listings oldest first. With no evidence, nothing was found. */
type Check = (records: Records) => { severity: Severity; evidence: Evidence[] };

const PROVIDER: Origin = { source: "provider", lotNumber: null, at: null };
const VIN: Origin = { source: "vin", lotNumber: null, at: null };
const RELISTED_FROM = 3;
const RECENT = 30 * DAY;

const cite = (origin: Origin, fact: Fact): Evidence => ({ ...originOf(origin), fact });
const citeTitle = (listing: Listing): Evidence =>
  cite(listing, { type: "title", title: listing.titleType });
const citeDamage = (listing: Listing, damages = damagesOf(listing)): Evidence =>
  cite(listing, { type: "damage", damages });

const citeBrands = ({ provider }: Records, brands: TitleBrand[]): Evidence[] =>
  brands
    .filter((brand) => provider?.titleBrands.includes(brand))
    .map((brand) => cite(PROVIDER, { type: "titleBrand", brand }));

const citeListingsWith = ({ listings }: Records, wanted: Damage[]): Evidence[] =>
  listings.flatMap((listing) => {
    const damages = damagesOf(listing).filter((damage) => wanted.includes(damage));
    return damages.length > 0 ? citeDamage(listing, damages) : [];
  });

function disaster(flag: "flood" | "fire", damages: Damage[]): Check {
  return (records) => ({
    severity: "serious",
    evidence: [
      ...citeListingsWith(records, damages),
      ...records.listings
        .filter((listing) => listing.titleFlags.includes(flag))
        .map((listing) => cite(listing, { type: "titleFlag", flag })),
      ...citeBrands(records, [flag]),
    ],
  });
}

// Salvage to rebuilt is missing on purpose: that is the lawful way back, through an inspection.
const CLEANER_THAN: Partial<Record<TitleType, TitleType[]>> = {
  salvage: ["clean"],
  rebuilt: ["clean"],
  non_repairable: ["clean", "rebuilt", "salvage"],
};

const titleWashed: Check = (records) => {
  const { listings, now } = records;
  for (const [position, earlier] of listings.entries()) {
    const later = listings
      .slice(position + 1)
      .findLast(({ titleType }) => CLEANER_THAN[earlier.titleType]?.includes(titleType));
    if (later) return { severity: "serious", evidence: [citeTitle(earlier), citeTitle(later)] };
  }
  // A provider's brands have no dates, so they contradict a clean title only if it is recent.
  const latest = listings.at(-1);
  const brands = citeBrands(records, ["junk", "salvage", "rebuilt"]);
  const cleanNow = latest?.titleType === "clean" && toMillis(now) - toMillis(latest.at) < RECENT;
  return {
    severity: "serious",
    evidence: cleanNow && brands.length > 0 ? [...brands, citeTitle(latest)] : [],
  };
};

const BURNS: Damage[] = ["burn", "burn_engine", "burn_interior"];
const LASTING_DAMAGES: Damage[] = [...BURNS, "flood", "frame", "rollover", "biohazard"];
const BODY_DAMAGES: Damage[] = [
  "front",
  "rear",
  "front_and_rear",
  "side",
  "roof",
  "undercarriage",
  "all_over",
  "stripped",
];

/** Whether a later listing's damages could be the same damage under another name. */
function accountsFor(later: Damage[], damage: Damage): boolean {
  const has = (...names: Damage[]): boolean => names.some((name) => later.includes(name));
  if (has(damage) || later[0] === "unknown") return true;
  if (BURNS.includes(damage)) return has(...BURNS);
  if (damage === "rollover") return has("all_over");
  if (LASTING_DAMAGES.includes(damage)) return false;
  if (has("all_over", "rollover", "partial_repair", "rejected_repair")) return true;
  if (damage === "front_and_rear") return has("front") && has("rear");
  return (damage === "front" || damage === "rear") && has("front_and_rear");
}

const damageVanished: Check = ({ listings }) => {
  const latest = listings.at(-1);
  if (!latest) return { severity: "caution", evidence: [] };
  const vanished = listings
    .map((listing) => ({
      listing,
      damages: damagesOf(listing)
        .filter((damage) => [...LASTING_DAMAGES, ...BODY_DAMAGES].includes(damage))
        .filter((damage) => !accountsFor(damagesOf(latest), damage)),
    }))
    .filter(({ damages }) => damages.length > 0);
  const lasting = vanished.some(({ damages }) => damages.some((d) => LASTING_DAMAGES.includes(d)));
  const earlier = vanished.map(({ listing, damages }) => citeDamage(listing, damages));
  return {
    severity: lasting ? "serious" : "caution",
    evidence: earlier.length > 0 ? [...earlier, citeDamage(latest)] : [],
  };
};

const odometerRollback: Check = ({ listings, provider }) => {
  const readings = odometerReadings(listings, provider);
  const [worst] = readings
    .flatMap((reading) => (reading.below ? { higher: reading.below, lower: reading } : []))
    .sort((a, b) => b.higher.miles - b.lower.miles - (a.higher.miles - a.lower.miles));
  return {
    severity: "serious",
    evidence: (worst ? [worst.higher, worst.lower] : []).map((reading) =>
      cite(reading, { type: "odometer", miles: reading.miles }),
    ),
  };
};

const odometerNotActual: Check = (records) => ({
  severity: "caution",
  evidence: [
    ...records.listings
      .filter(
        ({ odometerBrand }) => odometerBrand === "not_actual" || odometerBrand === "over_limit",
      )
      .map((listing) => cite(listing, { type: "odometerBrand", brand: listing.odometerBrand })),
    ...citeBrands(records, ["not_actual"]),
  ],
});

const vinFactsFor = ({ vin, now }: Records, listing: Listing) =>
  decodeVin(vin, new Date(now).getUTCFullYear(), listing.year);

const vinYear: Check = (records) => {
  const evidence = records.listings.flatMap((listing) => {
    const { modelYear } = vinFactsFor(records, listing);
    if (modelYear === null || modelYear === listing.year) return [];
    return [
      cite(VIN, { type: "year", year: modelYear }),
      cite(listing, { type: "year", year: listing.year }),
    ];
  });
  return { severity: "caution", evidence: evidence.slice(-2) };
};

const vinMake: Check = (records) => {
  const evidence = records.listings.flatMap((listing) => {
    const facts = vinFactsFor(records, listing);
    if (!contradictsMake(facts, listing.make)) return [];
    return [
      cite(VIN, { type: "make", makes: facts.makes }),
      cite(listing, { type: "make", makes: [listing.make] }),
    ];
  });
  return { severity: "serious", evidence: evidence.slice(-2) };
};

const hardToExport: Check = (records) => {
  const latest = records.listings.at(-1);
  const junk = citeBrands(records, ["junk"]);
  return {
    severity: latest?.titleType === "non_repairable" || junk.length > 0 ? "serious" : "caution",
    evidence: [...(latest && isHardToExport(latest.titleType) ? [citeTitle(latest)] : []), ...junk],
  };
};

const CHECKS: Record<FindingKind, Check> = {
  flood: disaster("flood", ["flood"]),
  fire: disaster("fire", BURNS),
  odometer_rollback: odometerRollback,
  title_washed: titleWashed,
  vin_altered: (records) => ({
    severity: "serious",
    evidence: citeListingsWith(records, ["vin_altered", "vin_replaced"]),
  }),
  vin_make: vinMake,
  hard_to_export: hardToExport,
  damage_vanished: damageVanished,
  odometer_not_actual: odometerNotActual,
  vin_year: vinYear,
  relisted: ({ listings }) => ({
    severity: "caution",
    evidence: listings.length >= RELISTED_FROM ? listings.map((one) => citeDamage(one)) : [],
  }),
  accidents: ({ provider }) => ({
    severity: "caution",
    evidence: provider?.accidents
      ? [cite(PROVIDER, { type: "accidents", count: provider.accidents })]
      : [],
  }),
};

/** What is wrong with a car and how we know, worst first. */
export function findingsOf(records: Records): Finding[] {
  const listings = [...records.listings].sort((a, b) => a.at.localeCompare(b.at));
  return FINDING_KINDS.map((kind) => ({ kind, ...CHECKS[kind]({ ...records, listings }) }))
    .filter((finding) => finding.evidence.length > 0)
    .sort((a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity));
}
