import type { Source } from "@car-auction/rules/vocabulary";
import { headerKey, type TableLayout } from "../../../platform/tables-in/layout";

/** The data model's names, Copart's and IAA's. Where a file has two of a field's, the first wins. */
const COLUMNS = {
  lotNumber: ["lotNumber", "stockNumber", "Lot", "Stock"],
  source: ["source"],
  vin: ["vin"],
  year: ["year"],
  make: ["make"],
  model: ["model", "Model Detail"],
  modelGroup: ["modelGroup"],
  trim: ["trim", "series"],
  vehicleType: ["vehicleType"],
  body: ["vehicleClass", "Body Style"],
  odometer: ["odometer", "mileage"],
  odometerUnit: ["odometerUnit"],
  odometerBrand: ["odometerBrand"],
  damage: ["damage", "primaryDamage", "Damage Description"],
  secondaryDamage: ["secondaryDamage"],
  title: ["titleCode", "Sale Title Type", "titleType"],
  titleBrand: ["titleBrand"],
  usState: ["usState", "locationState", "State"],
  city: ["city", "locationCity"],
  country: ["country", "locationCountry"],
  saleAt: ["saleAt", "auctionDateTime", "Sale Date M/D/CY", "Sale Date"],
  saleTime: ["Sale time (HHMM)", "Sale time"],
  timeZone: ["timeZone"],
  saleTerms: ["saleTerms", "Sale Status"],
  currentBid: ["currentBid", "High Bid =non-vix,Sealed=Vix", "High Bid"],
  engine: ["engineCc", "engine"],
  fuel: ["fuel", "fuelType"],
  drive: ["drive", "drivetrain"],
  transmission: ["transmission"],
  color: ["color", "exteriorColor"],
  runCondition: ["runCondition", "runAndDrive", "Runs/Drives"],
  hasKeys: ["hasKeys", "Has Keys-Yes or No"],
  thumbnail: ["Image Thumbnail"],
  photos: ["photos", "imageUrl"],
  updatedAt: ["Last Updated Time", "updatedAt", "cachedAt"],
} as const;

export type LotField = keyof typeof COLUMNS;
export type LotCells = Record<LotField, string>;

export const LOT_TABLE: TableLayout<LotField> = {
  columns: COLUMNS,
  required: ["lotNumber", "year", "make", "model", "usState"],
};

/** The auction that a header can only have come from. */
export function sourceOfHeader(header: string[]): Source | null {
  const keys = header.map(headerKey);
  if (keys.includes("yardnumber") || keys.includes("saledatemdcy")) return "A";
  return keys.includes("stocknumber") ? "B" : null;
}
