import { isDeepStrictEqual } from "node:util";
import { lotIdOf } from "@car-auction/rules/lot";
import { DAY } from "@car-auction/rules/time";
import type { Source } from "@car-auction/rules/vocabulary";
import type { LotRow } from "../lots/tables";
import type { LotFacts } from "./reading/listing";
import type { StagedLot } from "./reading/staged-file";
import type { ListingRow } from "./tables";

export interface FileMoment {
  source: Source;
  /** The newest moment that the file can speak for. */
  asOf: Date;
  now: Date;
}

const MAX_VIN_TYPOS = 2;

const isOpen = ({ status }: LotRow): boolean => status === "listed" || status === "unlisted";
const sameMoment = (a: Date | null, b: Date | null): boolean => a?.getTime() === b?.getTime();
const dateOrNull = (moment: string | null | undefined): Date | null =>
  moment ? new Date(moment) : null;

export function toListingRow(source: Source, staged: StagedLot, last?: ListingRow): ListingRow {
  const { lotNumber, fingerprint, listing } = staged;
  return {
    source,
    lotNumber,
    fingerprint,
    saleAt: listing.saleAt === undefined ? (last?.saleAt ?? null) : dateOrNull(listing.saleAt),
    currentBid: listing.currentBid ?? last?.currentBid ?? null,
    updatedAt: dateOrNull(staged.updatedAt) ?? last?.updatedAt ?? null,
  };
}

export function newLot(
  { lotNumber, listing }: StagedLot,
  { source, asOf, now }: FileMoment,
): LotRow {
  const { year, make, model, usState, vehicleType, vehicleTypeGuessed } = listing.facts;
  const unstated: LotRow = {
    id: lotIdOf(source, lotNumber),
    source,
    lotNumber,
    year,
    make,
    model,
    usState,
    vehicleType,
    vehicleTypeGuessed,
    vin: null,
    modelGroup: null,
    trim: null,
    odometer: null,
    odometerBrand: "unknown",
    damage: "unknown",
    secondaryDamage: null,
    titleType: "other",
    titleFlags: [],
    city: null,
    saleTerms: null,
    engineCc: null,
    fuel: null,
    drive: null,
    transmission: null,
    color: null,
    runCondition: "unstated",
    hasKeys: null,
    photoSource: null,
    photoCount: 1,
    saleAt: dateOrNull(listing.saleAt),
    currentBid: listing.currentBid ?? 0,
    priceAt: asOf,
    status: "listed",
    isSample: false,
    listedAt: now,
    cachedAt: now,
  };
  // Spreading two objects this wide takes V8's slow path, which costs seconds over a whole file.
  return Object.assign(unstated, listing.facts);
}

/** The auction has given this lot's number to another car. A VIN with a typo mended is the same. */
export function isAnotherCar(lot: LotRow, { vin, make, year }: LotFacts): boolean {
  if (!lot.vin || !vin) return make !== lot.make && year !== lot.year;
  return [...vin].filter((character, at) => character !== lot.vin?.[at]).length > MAX_VIN_TYPOS;
}

export function isOutdated({ updatedAt }: StagedLot, last: ListingRow | undefined): boolean {
  return Boolean(updatedAt && last?.updatedAt && new Date(updatedAt) < last.updatedAt);
}

/** The file decides the date only when its own has changed, and never unschedules the desk's. */
function saleAtAfter(lot: LotRow, filed: Date | null, last: ListingRow | undefined): Date | null {
  if (last && sameMoment(filed, last.saleAt)) return lot.saleAt;
  const isDeskDate = !last || !sameMoment(lot.saleAt, last.saleAt);
  return filed ?? (isDeskDate ? lot.saleAt : null);
}

/** The lot's sale is over, and the file offers it again. */
function isOfferedAgain(lot: LotRow, saleAt: Date | null, { asOf, now }: FileMoment): boolean {
  if (!lot.saleAt) return false;
  const isLater = saleAt !== null && saleAt.getTime() - lot.saleAt.getTime() > DAY / 2;
  if (isLater && saleAt > now) return lot.saleAt <= now;
  // A recorded result or a withdrawal gives way only to a sale that is still to come.
  return isOpen(lot) && lot.saleAt <= asOf && (isLater || saleAt === null);
}

function takesPrice(lot: LotRow, filed: number, last: ListingRow | undefined, asOf: Date): boolean {
  if (filed === last?.currentBid) return false;
  const isNewer = asOf >= lot.priceAt;
  const isHigher = filed > lot.currentBid;
  // Bids only rise during a sale: that vouches for a file, and against one that undercuts the desk.
  return lot.currentBid === last?.currentBid ? isNewer || isHigher : isNewer && isHigher;
}

/** The lot after a file's row, or the same object if nothing changes. */
export function mergeLot(
  lot: LotRow,
  staged: StagedLot,
  last: ListingRow | undefined,
  file: FileMoment,
): LotRow {
  const { facts, saleAt: filedDate, currentBid } = staged.listing;
  const merged: LotRow = { ...lot, ...facts };
  if (facts.vehicleTypeGuessed && !lot.vehicleTypeGuessed) {
    merged.vehicleType = lot.vehicleType;
    merged.vehicleTypeGuessed = false;
  }

  const saleAt =
    filedDate === undefined ? lot.saleAt : saleAtAfter(lot, dateOrNull(filedDate), last);
  if (isOfferedAgain(lot, saleAt, file)) {
    const price = { currentBid: currentBid ?? 0, priceAt: file.asOf };
    return {
      ...merged,
      ...price,
      saleAt,
      status: "listed",
      listedAt: file.now,
      cachedAt: file.now,
    };
  }
  if (isOpen(lot)) {
    merged.status = "listed";
    merged.saleAt = saleAt;
    if (currentBid !== undefined && takesPrice(lot, currentBid, last, file.asOf)) {
      merged.currentBid = currentBid;
      merged.priceAt = file.asOf;
    }
  }
  return isDeepStrictEqual(merged, lot) ? lot : { ...merged, cachedAt: file.now };
}
