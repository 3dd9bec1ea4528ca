import { randomUUID } from "node:crypto";
import { createCar } from "../features/cars/service";
import type { CarRow } from "../features/cars/tables";
import type { LotRow } from "../features/lots/tables";
import type { Context } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";
import { addLot } from "./lots";

/** A car that the buyer has just won on a new lot, with no bid or invoice behind it. */
export async function addCar(
  ctx: Context,
  userId: string,
  { price = 5000, ...listing }: Partial<LotRow> & { price?: number } = {},
): Promise<CarRow> {
  const lot = await addLot(ctx, { status: "closed", currentBid: price, photoCount: 0, ...listing });
  return inTransaction(ctx, (tx) => createCar(tx, { userId, bidId: randomUUID(), lot, price }));
}
