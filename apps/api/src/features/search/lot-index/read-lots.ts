import type { Context } from "../../../platform/context";
import type { IndexedLot } from "./lot-index";

const LOTS_PER_READ = 10_000;

const millis = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;

const SELECT = `SELECT id, source, vin, year, make, model, model_group AS "modelGroup", trim,
  odometer, odometer_brand AS "odometerBrand", damage, secondary_damage AS "secondaryDamage",
  title_type AS "titleType", title_flags AS "titleFlags", us_state AS "usState", city,
  ${millis("sale_at")} AS "saleAt", sale_terms AS "saleTerms", current_bid AS "currentBid", status,
  vehicle_type AS "vehicleType", vehicle_type_guessed AS "vehicleTypeGuessed",
  engine_cc AS "engineCc", fuel, drive, transmission, color, run_condition AS "runCondition",
  has_keys AS "hasKeys", photo_count AS "photoCount", is_sample AS "isSample",
  ${millis("listed_at")} AS "listedAt", ${millis("cached_at")} AS "cachedAt" FROM lots`;

export async function readLots(ctx: Context, ids: string[]): Promise<IndexedLot[]> {
  return (await ctx.connection.query<IndexedLot>(`${SELECT} WHERE id = ANY($1)`, [ids])).rows;
}

export async function* readEveryLot(ctx: Context): AsyncGenerator<IndexedLot[]> {
  const readAfter = async (id: string): Promise<IndexedLot[]> =>
    (
      await ctx.connection.query<IndexedLot>(
        `${SELECT} WHERE id > $1 ORDER BY id LIMIT ${LOTS_PER_READ}`,
        [id],
      )
    ).rows;
  for (let lots = await readAfter(""); lots.length > 0; ) {
    yield lots;
    lots = await readAfter(lots.at(-1)?.id ?? "");
  }
}
