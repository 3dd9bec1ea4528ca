import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { ratesSchema } from "@car-auction/contract/rates";
import type { Rates } from "@car-auction/rules/rates";
import { parse } from "csv-parse/sync";
import { paths } from "../../platform/paths";

const read = (name: string): Promise<string> => readFile(join(paths.data, "rates", name), "utf8");
const rowsOf = async (name: string): Promise<Record<string, unknown>[]> =>
  parse(await read(name), { columns: true, cast: true });

/** The auctions' fees and Georgia's customs rules. Shipping and the lari rate are the operator's. */
export async function shippedRates(): Promise<Rates> {
  const fees = (await rowsOf("fees.csv")).map((row) => ({
    source: row.source === "IAA" ? "B" : "A",
    part: row.part,
    bidFrom: row.bid_from,
    bidTo: row.bid_to || null,
    auctionFee: row.fee_usd,
    percent: row.fee_percent,
  }));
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
  const shipping = (await rowsOf("sample-shipping.csv")).map((row) => ({
    usState: row.us_state,
    vehicleType: null,
    port: row.port,
    inland: row.inland_usd,
    ocean: row.ocean_usd,
  }));
  return ratesSchema.parse({ ...rates, shipping, lari, terms: { ...rates.terms, oceanExtra } });
}
