import { setImmediate as nextTurn } from "node:timers/promises";
import { gt, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../../platform/context";
import { only } from "../../../platform/database/orm";
import { lots } from "../../lots/tables";
import type { IndexedLot } from "./lot-index";

const LOTS_PER_READ = 10_000;
const FIELDS = [
  "id",
  "source",
  "vin",
  "year",
  "make",
  "model",
  "modelGroup",
  "trim",
  "odometer",
  "odometerBrand",
  "damage",
  "secondaryDamage",
  "titleType",
  "titleFlags",
  "usState",
  "city",
  "saleAt",
  "saleTerms",
  "currentBid",
  "status",
  "vehicleType",
  "vehicleTypeGuessed",
  "engineCc",
  "fuel",
  "drive",
  "transmission",
  "color",
  "runCondition",
  "hasKeys",
  "photoCount",
  "isSample",
  "listedAt",
  "cachedAt",
] as const satisfies (keyof IndexedLot)[];
const TIMES: string[] = ["saleAt", "listedAt", "cachedAt"];

type Columns = { [Field in keyof IndexedLot]: IndexedLot[Field][] };

/** One JSON array a field, which the embedded database sends about twice as fast as rows. */
const AS_COLUMNS = sql.join(
  FIELDS.map((field) => {
    const column = lots[field];
    const value = TIMES.includes(field) ? sql`round(date_part('epoch', ${column}) * 1000)` : column;
    return sql`coalesce(json_agg(${value}), '[]') AS ${sql.identifier(field)}`;
  }),
  sql`, `,
);

async function readColumns(ctx: Context, which: SQL): Promise<Columns> {
  const { rows } = await ctx.db.execute<Columns>(
    sql`SELECT ${AS_COLUMNS} FROM (SELECT * FROM ${lots} WHERE ${which} ORDER BY id LIMIT ${LOTS_PER_READ}) ${lots}`,
  );
  return only(rows);
}

/** Spelled out, because an object filled in by a loop over `FIELDS` is slow to make and to read. */
function toLots(columns: Columns): IndexedLot[] {
  return columns.id.map(
    (id, at) =>
      ({
        id,
        source: columns.source[at],
        vin: columns.vin[at],
        year: columns.year[at],
        make: columns.make[at],
        model: columns.model[at],
        modelGroup: columns.modelGroup[at],
        trim: columns.trim[at],
        odometer: columns.odometer[at],
        odometerBrand: columns.odometerBrand[at],
        damage: columns.damage[at],
        secondaryDamage: columns.secondaryDamage[at],
        titleType: columns.titleType[at],
        titleFlags: columns.titleFlags[at],
        usState: columns.usState[at],
        city: columns.city[at],
        saleAt: columns.saleAt[at],
        saleTerms: columns.saleTerms[at],
        currentBid: columns.currentBid[at],
        status: columns.status[at],
        vehicleType: columns.vehicleType[at],
        vehicleTypeGuessed: columns.vehicleTypeGuessed[at],
        engineCc: columns.engineCc[at],
        fuel: columns.fuel[at],
        drive: columns.drive[at],
        transmission: columns.transmission[at],
        color: columns.color[at],
        runCondition: columns.runCondition[at],
        hasKeys: columns.hasKeys[at],
        photoCount: columns.photoCount[at],
        isSample: columns.isSample[at],
        listedAt: columns.listedAt[at],
        cachedAt: columns.cachedAt[at],
      }) as IndexedLot,
  );
}

/** Up to 10,000 lots. */
export async function readLots(ctx: Context, ids: string[]): Promise<IndexedLot[]> {
  return toLots(await readColumns(ctx, sql`id = ANY(${sql.param(ids)})`));
}

/** Hands over every lot, a batch at a time, while the database works on the next batch. */
export async function readEveryLot(
  ctx: Context,
  take: (batch: IndexedLot[]) => Promise<void>,
): Promise<void> {
  let columns = await readColumns(ctx, sql`true`);
  for (let lastId = columns.id.at(-1); lastId; lastId = columns.id.at(-1)) {
    const batch = columns;
    [columns] = await Promise.all([
      readColumns(ctx, gt(lots.id, lastId)),
      nextTurn().then(() => take(toLots(batch))),
    ]);
  }
}
