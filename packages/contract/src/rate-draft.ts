import { readAmount } from "@car-auction/rules/amount";
import { type RuleName, rulesOf } from "@car-auction/rules/rate-changes";
import {
  findBandProblems,
  findRateProblems,
  findRepeatedRoutes,
  type RateProblem,
  type RateTable,
} from "@car-auction/rules/rate-checks";
import type { FeeBand, Rates, ShippingRate } from "@car-auction/rules/rates";
import { z } from "zod";
import { feeBandSchema, ratesSchema, shippingRateSchema } from "./rates";

/** Rates as text, the way they stand in the back office's tables and in a sheet's cells. */
export interface RateDraft {
  fees: Cells<FeeBand>[];
  shipping: Cells<ShippingRate>[];
  rules: Record<RuleName, string>;
}
export type Cells<Row> = Record<keyof Row, string>;
export type Reading<Value> =
  { value: Value; problems: [] } | { value: null; problems: RateProblem[] };

const NEGATIVE = /^(?:\$\s*)?[-−–]\s*(?<signed>.+)$|^\((?<bracketed>.+)\)$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
const DECIMAL = /^(?<number>-?\d*[.,]?\d+)\s*(?:%|₾|gel)?$/i;

function cell<Value>(read: (text: string) => Value | { reason: string }) {
  return z.string().transform((typed, context): Value | null => {
    const text = typed
      .trim()
      .replace(EXPONENT, (number) => String(Number(number.replace(",", "."))));
    const value = text === "" ? null : read(text);
    if (!value || typeof value !== "object" || !("reason" in value)) return value;
    context.addIssue({ code: "custom", message: value.reason });
    return z.NEVER;
  });
}

const words = cell((text) => text);

// The sign is read here so that the schema, not "unreadable", is what refuses a negative.
const whole = cell<number>((text) => {
  const { signed, bracketed } = NEGATIVE.exec(text)?.groups ?? {};
  const size = signed ?? bracketed;
  const reading = readAmount(size ?? text.replace(/^\+/, ""));
  if ("problem" in reading) return { reason: `amount.${reading.problem}` };
  return size === undefined ? reading.amount : 0 - reading.amount;
});

// No decimal rate reaches 1,000, so a comma in one can only be the decimal point.
const decimal = cell<number>((text) => {
  const number = DECIMAL.exec(text)?.groups?.number;
  return number ? Number(number.replace(",", ".")) : { reason: "rates.notANumber" };
});

function filled<Value>(field: z.ZodType<Value | null, string>) {
  return field.transform((value, context): Value => {
    if (value === null) context.addIssue({ code: "custom", message: "required" });
    return value as Value;
  });
}

const feeCells = z
  .object({
    source: z.string(),
    part: z.string(),
    bidFrom: filled(whole),
    bidTo: whole,
    auctionFee: whole,
    percent: decimal,
  })
  .refine((band) => band.auctionFee !== null || band.percent !== null, {
    path: ["auctionFee"],
    message: "required",
  })
  .transform((band): unknown => ({
    ...band,
    auctionFee: band.auctionFee ?? 0,
    percent: band.percent ?? 0,
  }))
  .pipe(feeBandSchema);

const shippingCells = z
  .object({
    usState: z.string(),
    vehicleType: words,
    port: z.string(),
    inland: whole,
    ocean: whole,
  })
  .transform((rate): unknown => rate)
  .pipe(shippingRateSchema);

const { terms, customs, lari } = ratesSchema.shape;
const oceanExtra = whole.transform((extra) => extra ?? 0).pipe(terms.shape.oceanExtra.valueType);

const ruleFields = {
  lariPerDollar: decimal.pipe(lari.unwrap().shape.perDollar.nullable()),
  lariDate: words.pipe(lari.unwrap().shape.asOf.nullable()),
  bufferPercent: filled(decimal).pipe(terms.shape.bufferPercent),
  fastestWeeks: filled(whole).pipe(terms.shape.fastestWeeks),
  slowestWeeks: filled(whole).pipe(terms.shape.slowestWeeks),
  sedanOceanExtra: oceanExtra,
  suvOceanExtra: oceanExtra,
  pickupOceanExtra: oceanExtra,
  vanOceanExtra: oceanExtra,
  motorcycleOceanExtra: oceanExtra,
  lowerExcisePerCc: filled(decimal).pipe(customs.shape.lowerExcisePerCc),
  higherExcisePerCc: filled(decimal).pipe(customs.shape.higherExcisePerCc),
  lowerExciseUpToAge: filled(whole).pipe(customs.shape.lowerExciseUpToAge),
  hybridDiscountPercent: filled(decimal).pipe(customs.shape.hybridDiscountPercent),
  rightHandMultiplier: filled(decimal).pipe(customs.shape.rightHandMultiplier),
  rightHandElectricExcise: filled(whole).pipe(customs.shape.rightHandElectricExcise),
  dutyPerCc: filled(decimal).pipe(customs.shape.dutyPerCc),
  dutyPercentPerYear: filled(decimal).pipe(customs.shape.dutyPercentPerYear),
  fixedFees: filled(whole).pipe(customs.shape.fixedFees),
  oldestRegistrableYear: filled(whole).pipe(customs.shape.oldestRegistrableYear),
} satisfies Record<RuleName, z.ZodType>;

export const RULE_NAMES = Object.keys(ruleFields) as RuleName[];

const ruleCells = z
  .object(ruleFields)
  .refine((rules) => rules.lariPerDollar === null || rules.lariDate !== null, {
    path: ["lariDate"],
    message: "rates.lariUndated",
  })
  .transform(
    (rules): Omit<Rates, "fees" | "shipping"> => ({
      terms: terms.parse({
        ...rules,
        oceanExtra: {
          sedan: rules.sedanOceanExtra,
          suv: rules.suvOceanExtra,
          pickup: rules.pickupOceanExtra,
          van: rules.vanOceanExtra,
          motorcycle: rules.motorcycleOceanExtra,
        },
      }),
      customs: customs.parse(rules),
      lari:
        rules.lariPerDollar && rules.lariDate
          ? { perDollar: rules.lariPerDollar, asOf: rules.lariDate }
          : null,
    }),
  );

function checked<Value>(value: Value, problems: RateProblem[]): Reading<Value> {
  return problems.length > 0 ? { value: null, problems } : { value, problems: [] };
}

function read<Value>(
  table: RateTable,
  schema: z.ZodType<Value>,
  cells: unknown,
  check: (value: Value) => RateProblem[] = () => [],
): Reading<Value> {
  const result = schema.safeParse(cells);
  if (result.success) return checked(result.data, check(result.data));
  const problems = result.error.issues.map(({ path, message }) => ({
    table,
    row: typeof path[0] === "number" ? path[0] : null,
    field: String(path.at(-1)),
    reason: message,
  }));
  return { value: null, problems };
}

export const readFeeCells = (rows: RateDraft["fees"]): Reading<FeeBand[]> =>
  read("fees", z.array(feeCells), rows, findBandProblems);

export const readShippingCells = (rows: RateDraft["shipping"]): Reading<ShippingRate[]> =>
  read("shipping", z.array(shippingCells), rows, findRepeatedRoutes);

export const readRuleCells = (
  rules: RateDraft["rules"],
): Reading<Omit<Rates, "fees" | "shipping">> => read("rules", ruleCells, rules);

export function readDraft(draft: RateDraft): Reading<Rates> {
  const fees = readFeeCells(draft.fees);
  const shipping = readShippingCells(draft.shipping);
  const rules = readRuleCells(draft.rules);
  if (!fees.value || !shipping.value || !rules.value) {
    return { value: null, problems: [...fees.problems, ...shipping.problems, ...rules.problems] };
  }
  const rates = { fees: fees.value, shipping: shipping.value, ...rules.value };
  return checked(rates, findRateProblems(rates));
}

export function cellsOf<Row extends object>(row: Row): Cells<Row> {
  const entries = Object.entries(row).map(([field, value]) => [field, String(value ?? "")]);
  return Object.fromEntries(entries);
}

export function draftOf(rates: Rates): RateDraft {
  return {
    fees: rates.fees.map(cellsOf),
    shipping: rates.shipping.map(cellsOf),
    rules: cellsOf(rulesOf(rates)),
  };
}
