import type { Appearance, Headline, Provider } from "@car-auction/contract/vehicle-history";
import { findingsOf } from "@car-auction/rules/findings";
import type { Finding, Verdict } from "@car-auction/rules/history";
import { lotName } from "@car-auction/rules/lot";
import { decodeVin, type VinFacts } from "@car-auction/rules/vin-facts";
import { and, desc, eq, getViewSelectedFields, inArray } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { type AppearanceRow, appearances } from "../appearances/tables";
import { photoPaths } from "../lots/service";
import { lots } from "../lots/tables";

const MAX_APPEARANCES_PER_VIN = 100;
const MAX_PHOTOS = 4;

/** What we hold on one VIN, and what follows from it. */
export interface Assessment {
  appearances: Appearance[];
  findings: Finding[];
  vinFacts: VinFacts;
  headline: Headline;
}

interface Sighting {
  row: AppearanceRow;
  photoCount: number | null;
}

function toAppearance({ row, photoCount }: Sighting, ofSameVin: Sighting[]): Appearance {
  const { vin: _vin, listedAt, currentBid, runCondition: _condition, city: _city, ...facts } = row;
  // A listing that was replaced before its sale date would otherwise sort after its replacement.
  const replaced =
    row.status !== "listed" &&
    ofSameVin.some(
      ({ row: other }) => other.listedAt > listedAt && row.saleAt && other.listedAt < row.saleAt,
    );
  const saleAt = replaced ? null : row.saleAt;
  return {
    ...facts,
    saleAt: saleAt?.toISOString() ?? null,
    at: (saleAt ?? listedAt).toISOString(),
    lastBid: currentBid || null,
    photos: photoPaths(row.lotId, Math.min(photoCount ?? 0, MAX_PHOTOS)),
  };
}

/** Each VIN's appearances, oldest first, in one query. */
export async function appearancesOf(
  ctx: Context,
  vins: string[],
): Promise<Map<string, Appearance[]>> {
  if (vins.length === 0) return new Map();
  const sightings = await ctx.db
    .select({ row: getViewSelectedFields(appearances), photoCount: lots.photoCount })
    .from(appearances)
    // A lot keeps only the photos of its latest listing.
    .leftJoin(lots, and(eq(lots.id, appearances.lotId), eq(lots.listedAt, appearances.listedAt)))
    .where(inArray(appearances.vin, vins))
    .orderBy(desc(appearances.listedAt))
    .limit(vins.length * MAX_APPEARANCES_PER_VIN);
  return new Map(
    vins.map((vin) => {
      const own = sightings.filter(({ row }) => row.vin === vin).reverse();
      const listed = own.map((sighting) => toAppearance(sighting, own));
      return [vin, listed.sort((a, b) => a.at.localeCompare(b.at))];
    }),
  );
}

function verdictOf(findings: Finding[], listed: Appearance[], provider: Provider | null): Verdict {
  if (findings.length > 0) return "found";
  if (provider && !provider.facts) return "unread";
  return listed.length > 0 || provider ? "nothing" : "noRecords";
}

function nameFromVin({ makes, modelYear }: VinFacts): string | null {
  return makes.length > 0 ? `${modelYear ?? ""} ${makes.join(" / ")}`.trim() : null;
}

export function assess(
  ctx: Context,
  vin: string,
  listed: Appearance[] = [],
  provider: Provider | null = null,
): Assessment {
  const now = ctx.clock.now();
  const latest = listed.at(-1);
  const decoded = decodeVin(vin, now.getUTCFullYear(), latest?.year);
  // Up to six makes share one maker code; the listing says which of them this is.
  const makes = latest && decoded.makes.includes(latest.make) ? [latest.make] : decoded.makes;
  const vinFacts = { ...decoded, makes };
  const findings = findingsOf({ vin, listings: listed, provider: provider?.facts ?? null, now });
  const [worst] = findings;
  return {
    appearances: listed,
    findings,
    vinFacts,
    headline: {
      car: latest ? lotName(latest) : nameFromVin(vinFacts),
      photo: listed.findLast(({ photos }) => photos.length > 0)?.photos[0] ?? null,
      verdict: verdictOf(findings, listed, provider),
      worstFinding: worst ? { kind: worst.kind, severity: worst.severity } : null,
    },
  };
}

export async function assessVin(
  ctx: Context,
  vin: string,
  provider: Provider | null = null,
): Promise<Assessment> {
  return assess(ctx, vin, (await appearancesOf(ctx, [vin])).get(vin), provider);
}
