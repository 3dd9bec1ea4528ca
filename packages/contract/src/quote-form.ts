import { STEERINGS } from "@car-auction/rules/customs";
import { readEngineSize } from "@car-auction/rules/engine-size";
import { FUELS } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { typedAmount } from "./amount-field";
import { moment } from "./base";
import { engineSize, modelYear, type QuotedCarInput, shipmentSchema } from "./calculator";

function blankOr(read: (typed: string) => number | null, field: z.ZodType<number, number>) {
  return z
    .string()
    .transform((typed) => (typed.trim() === "" ? null : (read(typed) ?? Number.NaN)))
    .pipe(field.nullable());
}

/** The calculator's form. Its values are also the parameters of a shared link. */
export const quoteFormSchema = shipmentSchema.extend({
  from: z.enum(["bid", "budget"]),
  bid: typedAmount,
  budget: typedAmount,
  budgetFor: z.enum(["total", "withCustoms"]),
  year: blankOr(Number, modelYear),
  engineCc: blankOr(readEngineSize, engineSize),
  fuel: z.enum(FUELS),
  steering: z.enum(STEERINGS),
  van: z.enum(["cargo", "passenger"]),
  saleAt: moment.or(z.literal("")),
});
export type QuoteForm = z.input<typeof quoteFormSchema>;

const BLANK_FORM: QuoteForm = {
  from: "bid",
  bid: "",
  budget: "",
  budgetFor: "total",
  source: "A",
  vehicleType: "sedan",
  usState: "NJ",
  year: "",
  engineCc: "",
  fuel: "petrol",
  steering: "left",
  van: "cargo",
  saleAt: "",
};

type FormCar = Omit<QuotedCarInput, "steering" | "passengerVan"> & Partial<QuotedCarInput>;

/** The form filled in from a lot or a saved quote's car. */
export function formFor(car: FormCar, bid: number): QuoteForm {
  return {
    ...BLANK_FORM,
    bid: String(bid),
    source: car.source,
    vehicleType: car.vehicleType,
    usState: car.usState,
    year: String(car.year ?? ""),
    engineCc: String(car.engineCc ?? ""),
    fuel: car.fuel ?? BLANK_FORM.fuel,
    steering: car.steering ?? BLANK_FORM.steering,
    van: car.passengerVan ? "passenger" : "cargo",
    saleAt: car.saleAt ?? "",
  };
}

/** The car as far as the form can be read: a half-typed year or engine counts as unknown. */
export function carIn(form: QuoteForm): QuotedCarInput {
  const { source, vehicleType, usState, fuel, steering } = form;
  return {
    source,
    vehicleType,
    usState,
    fuel,
    steering,
    year: quoteFormSchema.shape.year.safeParse(form.year).data ?? null,
    engineCc: quoteFormSchema.shape.engineCc.safeParse(form.engineCc).data ?? null,
    passengerVan: form.van === "passenger",
    saleAt: form.saleAt || null,
  };
}

/** A link's parameters over `base`. Any that is missing or not valid keeps its value in `base`. */
export function formFromLink(
  params: Record<string, unknown>,
  base: QuoteForm = BLANK_FORM,
): QuoteForm {
  const valid = Object.entries(quoteFormSchema.shape)
    .filter(([name, field]) => field.safeParse(params[name]).success)
    .map(([name]) => [name, params[name]]);
  return { ...base, ...Object.fromEntries(valid) };
}

/** The parameters that reopen a quote. A buyer's budget is never among them. */
export function linkParamsFor(car: QuotedCarInput, bid: number): Record<string, string> {
  const { from: _from, budgetFor: _budgetFor, ...form } = formFor(car, bid);
  return Object.fromEntries(Object.entries(form).filter(([, value]) => value !== ""));
}
