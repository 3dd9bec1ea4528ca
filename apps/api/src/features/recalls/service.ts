import type { Recall } from "@car-auction/contract/lots";
import { after, DAY, MINUTE } from "@car-auction/rules/time";
import { and, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { type Context, perServer } from "../../platform/context";
import { lookUpRecalls, type Vehicle } from "./nhtsa-lookup";
import { sampleRecalls } from "./samples";
import { cachedRecalls } from "./tables";

const FRESH_FOR = 7 * DAY;

/** An empty list is "none found": NHTSA answers a misspelt model the same way. */
export interface RecallCheck {
  recalls: Recall[];
  checkedAt: Date;
}

/** Shares one lookup among callers, and keeps a failure from being retried at once. */
const lookupsOf = perServer(
  () => new LRUCache<string, Promise<RecallCheck | null>>({ max: 1000, ttl: MINUTE }),
);

/** What is already known, with no outside call. Null when the model was never checked. */
export async function knownRecalls(
  ctx: Context,
  vehicle: Vehicle & { isSample?: boolean },
): Promise<RecallCheck | null> {
  if (vehicle.isSample && !ctx.config.RECALLS_URL) {
    return { recalls: sampleRecalls(vehicle), checkedAt: ctx.clock.now() };
  }
  const { make, model, year } = vehicle;
  const [known] = await ctx.db
    .select({ recalls: cachedRecalls.recalls, checkedAt: cachedRecalls.checkedAt })
    .from(cachedRecalls)
    .where(
      and(
        eq(cachedRecalls.make, make),
        eq(cachedRecalls.model, model),
        eq(cachedRecalls.year, year),
      ),
    );
  return known ?? null;
}

async function refresh(
  ctx: Context,
  baseUrl: string,
  { make, model, year }: Vehicle,
): Promise<RecallCheck | null> {
  try {
    const check = {
      recalls: await lookUpRecalls(baseUrl, { make, model, year }),
      checkedAt: ctx.clock.now(),
    };
    await ctx.db
      .insert(cachedRecalls)
      .values({ make, model, year, ...check })
      .onConflictDoUpdate({
        target: [cachedRecalls.make, cachedRecalls.model, cachedRecalls.year],
        set: check,
      });
    return check;
  } catch (err) {
    ctx.log.warn({ err }, "recall lookup failed");
    return null;
  }
}

/** May wait for NHTSA, so call it outside transactions. Null when it could not be checked. */
export async function recallsFor(
  ctx: Context,
  vehicle: Vehicle & { isSample?: boolean },
): Promise<RecallCheck | null> {
  const known = await knownRecalls(ctx, vehicle);
  const baseUrl = ctx.config.RECALLS_URL;
  if (!baseUrl || (known && after(known.checkedAt, FRESH_FOR) > ctx.clock.now())) return known;

  const key = JSON.stringify([vehicle.make, vehicle.model, vehicle.year]);
  const lookup = lookupsOf(ctx).get(key) ?? refresh(ctx, baseUrl, vehicle);
  lookupsOf(ctx).set(key, lookup, { noUpdateTTL: true });
  return (await lookup) ?? known;
}
