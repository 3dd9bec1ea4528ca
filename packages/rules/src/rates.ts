import type { Source, UsState, VehicleType } from "./vocabulary";

/** The auction fee is the sum of these. A fixed fee is a part with one band. */
export const FEE_PARTS = [
  "buyer",
  "internet",
  "gate",
  "service",
  "environmental",
  "title",
  "other",
] as const;
export type FeePart = (typeof FEE_PARTS)[number];

export interface FeeBand {
  source: Source;
  part: FeePart;
  bidFrom: number;
  /** Inclusive. Null in the last band, which has no end. */
  bidTo: number | null;
  auctionFee: number;
  /** Of the whole bid, on top of `auctionFee`. */
  percent: number;
}

export interface ShippingRate {
  usState: UsState;
  /** Null for the state's general rate, which serves every type that has no row of its own. */
  vehicleType: VehicleType | null;
  port: string;
  inland: number | null;
  ocean: number | null;
}

export interface ShippingTerms {
  bufferPercent: number;
  fastestWeeks: number;
  slowestWeeks: number;
  /** Added to the ocean price of a general rate. */
  oceanExtra: Record<VehicleType, number>;
}

/** Amounts are in lari. */
export interface CustomsRules {
  lowerExcisePerCc: number;
  higherExcisePerCc: number;
  /** The last age that pays the lower excise and earns the hybrid discount. */
  lowerExciseUpToAge: number;
  hybridDiscountPercent: number;
  rightHandMultiplier: number;
  rightHandElectricExcise: number;
  dutyPerCc: number;
  dutyPercentPerYear: number;
  fixedFees: number;
  oldestRegistrableYear: number;
}

export interface LariRate {
  perDollar: number;
  /** A calendar day. */
  asOf: string;
}

/** Every figure that a price depends on. Never change one in place: lookups are cached by it. */
export interface Rates {
  fees: FeeBand[];
  shipping: ShippingRate[];
  terms: ShippingTerms;
  customs: CustomsRules;
  lari: LariRate | null;
}

/** Half up. The nudge keeps an exact half from falling short as a binary fraction. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + 1e-7);
}

export function toLari(lari: LariRate, dollars: number): number {
  return roundHalfUp(dollars * lari.perDollar);
}

export function toDollars(lari: LariRate, amount: number): number {
  return roundHalfUp(amount / lari.perDollar);
}
