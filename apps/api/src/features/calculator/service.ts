import type { RateVersion } from "@car-auction/contract/rates";
import { type QuoteLine, quoteFor, type Shipment } from "@car-auction/rules/pricing";
import type { Rates } from "@car-auction/rules/rates";
import { desc, eq } from "drizzle-orm";
import { announce, EVERYONE } from "../../platform/changes";
import { defineChannel, onMissedMessages } from "../../platform/channels";
import { type Context, perServer, type Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found, refusal } from "../../platform/errors";
import type { Waiting } from "../../platform/waiting";
import { shippedRates } from "./shipped-rates";
import { type RateVersionRow, rateVersions } from "./tables";

/** The id of a version that became current. In a listener, `currentRates` already gives it. */
export const ratesChanged = defineChannel<number>("rates");

/** Replaced whole on a change, so that a read from before the change cannot fill the new one. */
const cacheOf = perServer((): { slot: { current?: RateVersion } } => ({ slot: {} }));

function toRateVersion({ id, rates, isSample, publishedAt }: RateVersionRow): RateVersion {
  return { ...rates, id, isSample, publishedAt: publishedAt.toISOString() };
}

/** Reads the database, where `currentRates` may be a moment behind another server. */
export async function latestRates(ctx: Context): Promise<RateVersion> {
  return toRateVersion(
    only(await ctx.db.select().from(rateVersions).orderBy(desc(rateVersions.id)).limit(1)),
  );
}

export async function currentRates(ctx: Context): Promise<RateVersion> {
  const { slot } = cacheOf(ctx);
  slot.current ??= await latestRates(ctx);
  return slot.current;
}

export async function getRateVersion(ctx: Context, id: number): Promise<RateVersion> {
  const [row] = await ctx.db.select().from(rateVersions).where(eq(rateVersions.id, id));
  return toRateVersion(found(row));
}

/** Adds a version. Null if another one has taken its id, as when two people publish at once. */
export async function addRateVersion(
  tx: Tx,
  version: Omit<RateVersionRow, "publishedAt">,
): Promise<RateVersion | null> {
  const [row] = await tx.db
    .insert(rateVersions)
    .values({ ...version, publishedAt: tx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!row) return null;
  ratesChanged.send(tx, row.id);
  announce(tx, EVERYONE, "calculator", "search");
  return toRateVersion(row);
}

/** Gives a new installation the shipped rates, and keeps this server's copy current. */
export async function startRates(ctx: Context): Promise<void> {
  const forget = (): void => {
    cacheOf(ctx).slot = {};
  };
  ratesChanged.listen(ctx, forget);
  onMissedMessages(ctx, forget);
  if ((await ctx.db.$count(rateVersions)) === 0) await installShippedRates(ctx);
  if (ctx.config.mode === "live" && (await currentRates(ctx)).shipping.length === 0) {
    ctx.log.warn("There is no shipping tariff, so buyers get no quotes. Add it at /staff/rates.");
  }
}

async function installShippedRates(ctx: Context): Promise<void> {
  await ctx.db
    .insert(rateVersions)
    .values({
      id: 1,
      rates: await shippedRates(),
      isSample: false,
      note: "",
      publishedAt: ctx.clock.now(),
    })
    .onConflictDoNothing();
}

/** A quote that has a total, or the refusal that names the missing rate. */
export function requireQuote(
  rates: Rates,
  shipment: Shipment,
  bid: number,
): { lines: QuoteLine[]; total: number } {
  const { lines, total, missing } = quoteFor(rates, shipment, bid);
  if (missing === null) return { lines, total };
  const { usState, vehicleType } = shipment;
  throw refusal("NO_QUOTE", { missing, usState, vehicleType });
}

/** What staff must still enter before buyers get whole quotes: the tariff and the lari rate. */
export async function countRatesWaiting(ctx: Context): Promise<Waiting> {
  const { shipping, lari, publishedAt } = await currentRates(ctx);
  const count = Number(shipping.length === 0) + Number(lari === null);
  return { count, oldestAt: count > 0 ? new Date(publishedAt) : null };
}

export interface InvoiceLines {
  lines: QuoteLine[];
  /** That version had no shipping rate, so the lines are price and fee and staff add the rest. */
  needsShipping: boolean;
}

/** The quote's lines at the winning price, under the rates that the bid was placed under. */
export async function invoiceLinesFor(
  ctx: Context,
  win: { rateVersionId: number; lot: Shipment; price: number },
): Promise<InvoiceLines> {
  const rates = await getRateVersion(ctx, win.rateVersionId);
  const { lines, missing } = quoteFor(rates, win.lot, win.price);
  return { lines, needsShipping: missing !== null };
}
