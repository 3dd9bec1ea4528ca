import { isVin, tidyVin } from "@car-auction/rules/vin";
import type { Source, VehicleType } from "@car-auction/rules/vocabulary";
import type { LotRow, PhotoSource } from "../../lots/tables";
import { plainDigits, readWhole, remembered, Skip } from "./cells";
import {
  matching,
  readColor,
  readDamage,
  readDrive,
  readFuel,
  readOdometerBrand,
  readRunCondition,
  readSaleTerms,
  readSource,
  readState,
  readTitle,
  readTransmission,
  readYesOrNo,
} from "./codes";
import type { LotCells } from "./columns";
import { placeName, readCarName } from "./names";

type AlwaysStated = "year" | "make" | "model" | "usState" | "vehicleType" | "vehicleTypeGuessed";
type NotInFiles = "id" | "source" | "lotNumber" | "status" | "isSample" | "listedAt" | "cachedAt";

/** What a row says of the car. What it leaves blank is absent, and the lot keeps what it had. */
export type LotFacts = Pick<LotRow, AlwaysStated> &
  Partial<Omit<LotRow, AlwaysStated | NotInFiles | "saleAt" | "currentBid" | "priceAt">>;

export interface Listing {
  facts: LotFacts;
  /** Null is unscheduled; absent when the file has no such column. */
  saleAt?: string | null;
  currentBid?: number;
}

const KM_PER_MILE = 1.609344;
const MAX_PHOTOS = 40;
const MAX_URL_LENGTH = 1000;
const UNITED_STATES = /^(?:u\.?s\.?a?\.?|united states.*)?$/i;
const NOT_STATED = /^(?:-|n\/?a|null|unknown)?$/i;
const UNKNOWN_MILEAGE = /^(?:tmu|exempt|not actual)$/i;
const NOT_A_CAR =
  /trailer|boat|jet ?ski|watercraft|snowmobile|equipment|industrial|motor ?home|recreational|heavy|\b(?:rv|atv|bus)(?:e?s)?\b/i;
const TYPE_BY_COPART_CODE: Record<string, VehicleType> = {
  K: "van",
  C: "motorcycle",
  D: "motorcycle",
};

const readBody = matching<VehicleType>({
  motorcycle: /motorcycle|scooter/i,
  van: /van|box truck/i,
  pickup: /pick.?up|truck|\bcab\b|crew/i,
  suv: /suv|utility|crossover|4dr spor/i,
  sedan: /sedan|coupe|hatch|convertib|cabrio|roadster|liftback|fastback/i,
});

/** Null for a car whose body the row does not give. */
function readVehicleType({ vehicleType, body }: LotCells): VehicleType | null | Skip {
  const code = vehicleType.toUpperCase();
  if (code === "V") return readBody(body);
  if (code.length === 1) {
    return TYPE_BY_COPART_CODE[code] ?? new Skip("vehicleType", body || vehicleType);
  }
  const other = [vehicleType, body].find((text) => NOT_A_CAR.test(text));
  return other ? new Skip("vehicleType", other) : (readBody(vehicleType) ?? readBody(body));
}

/** Miles. Null is the auctions' 0, which means unknown. */
function readOdometer({ odometer, odometerUnit }: LotCells): number | null | undefined | Skip {
  if (NOT_STATED.test(odometer)) return undefined;
  if (UNKNOWN_MILEAGE.test(odometer)) return null;
  const [, digits = "", unit] = /^(.*?)(km|mi|miles)?$/i.exec(odometer) ?? [];
  const reading = readWhole(digits.trim());
  if (reading === null) return new Skip("odometer", odometer);
  const isMetric = /^k/i.test(unit ?? odometerUnit);
  return Math.round(isMetric ? reading / KM_PER_MILE : reading) || null;
}

const readEngineCc = remembered((text): number | null => {
  const litres = /^(\d{1,2}(?:[.,]\d{1,2})?)\s*(?:L|$)/i.exec(text)?.[1];
  const cc = litres
    ? Math.round(Number(litres.replace(",", ".")) * 1000)
    : readWhole(text.replace(/\s*cc\b.*/i, ""));
  return cc && cc >= 49 && cc <= 16_000 ? cc : null;
});

function toHttps(address: string): string[] {
  const url = `https://${address.replace(/^(?:https?:)?\/\//i, "")}`;
  return url.length <= MAX_URL_LENGTH && /^https:\/\/[\w-]+\.[\w.:-]+\/[!-~]+$/.test(url)
    ? [url]
    : [];
}

function readPhotos({ thumbnail, photos }: LotCells): PhotoSource | null {
  const given = /[\s|;",]/.test(photos)
    ? photos.split(/[\s|;"[\]]+|,(?=\s|https?:)/).flatMap(toHttps)
    : toHttps(photos);
  const listUrl = given.find((url) => url.includes("/lotImages/"));
  const urls = [
    ...toHttps(thumbnail.replace(/_thb(?=\.jpg$)/i, "_ful")),
    ...given.filter((url) => url !== listUrl),
  ].slice(0, MAX_PHOTOS);
  return urls.length > 0 || listUrl ? { kind: "auction", urls, ...(listUrl && { listUrl }) } : null;
}

export function readLotNumber(text: string): string | null {
  const lotNumber = plainDigits(text).toUpperCase();
  return /^(?=.*\d)[A-Z\d-]{1,20}$/.test(lotNumber) ? lotNumber : null;
}

/** The facts that a row may leave out. None of them is worth skipping a lot for. */
function readDetails(cells: LotCells): Partial<LotFacts> {
  const vin = tidyVin(cells.vin);
  const photoSource = readPhotos(cells);
  const details: Partial<LotFacts> = {
    vin: isVin(vin) ? vin : undefined,
    city: placeName(cells.city) || undefined,
    saleTerms: readSaleTerms(cells.saleTerms) ?? undefined,
    engineCc: readEngineCc(cells.engine) ?? undefined,
    fuel: readFuel(cells.fuel) ?? undefined,
    drive: readDrive(cells.drive) ?? undefined,
    transmission: readTransmission(cells.transmission) ?? undefined,
    color: readColor(cells.color) ?? undefined,
  };
  if (cells.odometerBrand)
    details.odometerBrand = readOdometerBrand(cells.odometerBrand) ?? "unknown";
  if (cells.runCondition) details.runCondition = readRunCondition(cells.runCondition) ?? "unstated";
  if (cells.hasKeys) {
    const answer = readYesOrNo(cells.hasKeys);
    details.hasKeys = answer && answer === "yes";
  }
  if (cells.damage) {
    const secondary = readDamage(cells.secondaryDamage);
    details.damage = readDamage(cells.damage) ?? "unknown";
    details.secondaryDamage = secondary === "none" || secondary === "unknown" ? null : secondary;
  }
  if (cells.title || cells.titleBrand)
    Object.assign(details, readTitle(cells.title, cells.titleBrand));
  if (photoSource?.kind === "auction") {
    details.photoSource = photoSource;
    details.photoCount = Math.max(1, photoSource.urls.length);
  }
  return details;
}

const nameOf = remembered((cells) => {
  const [make = "", model = "", modelGroup = "", trim = ""] = cells.split("\0");
  return readCarName({ make, model, modelGroup, trim });
});

/** Everything in a row but its lot number and dates, or the first reason to leave it out. */
export function readListing(cells: LotCells, source: Source, latestYear: number): Listing | Skip {
  if (cells.source && readSource(cells.source) === (source === "A" ? "B" : "A")) {
    return new Skip("otherSource", cells.source);
  }
  if (!UNITED_STATES.test(cells.country)) return new Skip("country", cells.country);
  const statedType = readVehicleType(cells);
  if (statedType instanceof Skip) return statedType;
  const usState = readState(cells.usState);
  if (!usState) return new Skip("state", cells.usState);
  const year = Number(plainDigits(cells.year));
  if (!Number.isInteger(year) || year < 1900 || year > latestYear)
    return new Skip("year", cells.year);
  const { make, model, modelGroup, trim, usualType } = nameOf(
    `${cells.make}\0${cells.model}\0${cells.modelGroup}\0${cells.trim}`,
  );
  if (!make) return new Skip("make", "");
  const odometer = readOdometer(cells);
  if (odometer instanceof Skip) return odometer;
  const currentBid = NOT_STATED.test(cells.currentBid) ? undefined : readWhole(cells.currentBid);
  if (currentBid === null) return new Skip("price", cells.currentBid);

  const facts: LotFacts = {
    year,
    make,
    model,
    modelGroup,
    trim: trim ?? undefined,
    usState,
    odometer,
    vehicleType: statedType ?? usualType ?? "sedan",
    vehicleTypeGuessed: statedType === null,
  };
  return { facts: Object.assign(facts, readDetails(cells)), currentBid };
}
