import { lotIdOf } from "@car-auction/rules/lot";
import { after, DAY } from "@car-auction/rules/time";
import { announceLots } from "../features/lots/service";
import { type LotRow, lots } from "../features/lots/tables";
import type { Context } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";

let nextLotNumber = 70_000_001;

/** A listed Camry in Georgia (the state) that sells in three days, unless overridden. */
export function lotRow(now: Date, overrides: Partial<LotRow> = {}): LotRow {
  const { source = "A", lotNumber = String(nextLotNumber++) } = overrides;
  return {
    id: lotIdOf(source, lotNumber),
    source,
    lotNumber,
    vin: `4T1B11HK0K${lotNumber.slice(-7)}`,
    year: 2021,
    make: "Toyota",
    model: "Camry",
    modelGroup: null,
    trim: null,
    odometer: 42_000,
    odometerBrand: "actual",
    damage: "front",
    secondaryDamage: null,
    titleType: "salvage",
    titleFlags: [],
    usState: "GA",
    city: null,
    saleAt: after(now, 3 * DAY),
    saleTerms: "minimum_bid",
    currentBid: 1000,
    priceAt: now,
    status: "listed",
    vehicleType: "sedan",
    vehicleTypeGuessed: false,
    engineCc: 2500,
    fuel: "petrol",
    drive: "front",
    transmission: "automatic",
    color: "blue",
    runCondition: "runs_and_drives",
    hasKeys: true,
    photoSource: { kind: "drawn" },
    photoCount: 4,
    isSample: false,
    listedAt: now,
    cachedAt: now,
    ...overrides,
  };
}

export async function addLot(ctx: Context, overrides: Partial<LotRow> = {}): Promise<LotRow> {
  const row = lotRow(ctx.clock.now(), overrides);
  await inTransaction(ctx, async (tx) => {
    await tx.db.insert(lots).values(row);
    announceLots(tx, [row.id]);
  });
  return row;
}
