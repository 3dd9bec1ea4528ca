import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { ratesSchema } from "@car-auction/contract/rates";
import type { Rates } from "@car-auction/rules/rates";
import { paths } from "../../platform/paths";
import { readFeeSheet, readShippingSheet } from "./read-sheet";

const read = (name: string): Promise<string> => readFile(join(paths.data, "rates", name), "utf8");

/** The auctions' fees and Georgia's customs rules. Shipping and the lari rate are the operator's. */
export async function shippedRates(): Promise<Rates> {
  const fees = await readFeeSheet(new Blob([await read("fees.csv")]), { part: "buyer" });
  return ratesSchema.parse({
    ...JSON.parse(await read("rules.json")),
    fees,
    shipping: [],
    lari: null,
  });
}

/** The shipped rates with the demo's tariff and lari rate. */
export async function sampleRates(): Promise<Rates> {
  const rates = await shippedRates();
  const { oceanExtra, lari } = JSON.parse(await read("sample-rules.json"));
  const shipping = await readShippingSheet(new Blob([await read("sample-shipping.csv")]));
  return ratesSchema.parse({ ...rates, shipping, lari, terms: { ...rates.terms, oceanExtra } });
}
