import { type CustomsRules, type Rates, roundHalfUp, toDollars } from "./rates";
import { DAY, MINUTE, type Moment, TBILISI_OFFSET_MINUTES, toMillis } from "./time";
import type { Fuel, VehicleType } from "./vocabulary";

export const STEERINGS = ["left", "right"] as const;
export type Steering = (typeof STEERINGS)[number];

export interface CustomsCar {
  vehicleType: VehicleType;
  year?: number | null;
  engineCc?: number | null;
  /** An unknown fuel is taxed as petrol, which earns no discount. */
  fuel?: Fuel | null;
  /** Left unless stated. */
  steering?: Steering;
  /** A van counts as a cargo van unless it is known to be built for passengers. */
  passengerVan?: boolean;
}

export interface CustomsEstimate {
  age: number;
  exciseGel: number;
  dutyGel: number;
  feesGel: number;
  totalGel: number;
  /** Null until staff enter a lari rate. */
  totalUsd: number | null;
}

export interface AgeEdge {
  /** `mayBeOlder`: built before its model year, or late. `agesAtSea`: a year younger when it left. */
  cause: "mayBeOlder" | "agesAtSea";
  estimate: CustomsEstimate;
}

export type CustomsObstacle = "otherRules" | "needsYear" | "needsEngine";

export type Customs =
  | { estimate: CustomsEstimate; edge: AgeEdge | null; obstacle: null }
  | { estimate: null; edge: null; obstacle: CustomsObstacle };

const WEEK = 7 * DAY;

function yearInTbilisi(millis: number): number {
  return new Date(millis + TBILISI_OFFSET_MINUTES * MINUTE).getUTCFullYear();
}

/** In milliseconds, from the sale date or else today. */
export function expectedArrival(rates: Rates, departure: Moment): number {
  return toMillis(departure) + rates.terms.slowestWeeks * WEEK;
}

export function isTooOldToRegister(rates: Rates, { vehicleType, year }: CustomsCar): boolean {
  return vehicleType !== "motorcycle" && !!year && year < rates.customs.oldestRegistrableYear;
}

/** What sets a combustion car's excise: lari per cm³, and the multiplier or discount on it. */
export function exciseTerms(
  rules: CustomsRules,
  car: CustomsCar,
  age: number,
): { perCc: number; adjustment: "rightHand" | "hybrid" | null } {
  const young = age <= rules.lowerExciseUpToAge;
  const perCc = young ? rules.lowerExcisePerCc : rules.higherExcisePerCc;
  if (car.steering === "right") return { perCc, adjustment: "rightHand" };
  return { perCc, adjustment: young && car.fuel === "hybrid" ? "hybrid" : null };
}

function exciseOf(rules: CustomsRules, car: CustomsCar, engineCc: number, age: number): number {
  if (car.fuel === "electric") return car.steering === "right" ? rules.rightHandElectricExcise : 0;
  const { perCc, adjustment } = exciseTerms(rules, car, age);
  const full = engineCc * perCc;
  if (adjustment === "rightHand") return full * rules.rightHandMultiplier;
  return adjustment === "hybrid" ? (full * (100 - rules.hybridDiscountPercent)) / 100 : full;
}

function estimateAt({ customs, lari }: Rates, car: CustomsCar, age: number): CustomsEstimate {
  const engineCc = car.fuel === "electric" ? 0 : (car.engineCc ?? 0);
  const exciseGel = roundHalfUp(exciseOf(customs, car, engineCc, age));
  const dutyGel = roundHalfUp(
    (engineCc * customs.dutyPerCc * (100 + customs.dutyPercentPerYear * Math.max(age, 1))) / 100,
  );
  const feesGel = customs.fixedFees;
  const totalGel = exciseGel + dutyGel + feesGel;
  return {
    age,
    exciseGel,
    dutyGel,
    feesGel,
    totalGel,
    totalUsd: lari && toDollars(lari, totalGel),
  };
}

function obstacleFor(car: CustomsCar): CustomsObstacle | null {
  const type = car.vehicleType;
  if (type === "pickup" || type === "motorcycle" || (type === "van" && !car.passengerVan)) {
    return "otherRules";
  }
  if (car.fuel === "electric") return null;
  if (!car.engineCc) return "needsEngine";
  return car.year ? null : "needsYear";
}

function edgeOf(rates: Rates, car: CustomsCar, age: number, arrival: number): AgeEdge | null {
  if (car.fuel === "electric") return null;
  const limit = rates.customs.lowerExciseUpToAge;
  if (age === limit) return { cause: "mayBeOlder", estimate: estimateAt(rates, car, limit + 1) };
  if (age !== limit + 1) return null;
  const departure = arrival - rates.terms.slowestWeeks * WEEK;
  return yearInTbilisi(departure) < yearInTbilisi(arrival)
    ? { cause: "agesAtSea", estimate: estimateAt(rates, car, limit) }
    : null;
}

/** Georgian customs on a passenger car, at its age on arrival. */
export function estimateCustoms(rates: Rates, car: CustomsCar, arrival: Moment): Customs {
  const obstacle = obstacleFor(car);
  if (obstacle) return { estimate: null, edge: null, obstacle };
  const arrivesAt = toMillis(arrival);
  const age = car.year ? Math.max(0, yearInTbilisi(arrivesAt) - car.year) : 0;
  return {
    estimate: estimateAt(rates, car, age),
    edge: edgeOf(rates, car, age, arrivesAt),
    obstacle: null,
  };
}
