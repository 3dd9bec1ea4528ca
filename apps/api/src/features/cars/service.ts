import { progressOf } from "@car-auction/rules/cars";
import { lotName } from "@car-auction/rules/lot";
import { and, eq, isNull } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found } from "../../platform/errors";
import { toLot } from "../lots/service";
import type { LotRow } from "../lots/tables";
import { type CarRow, cars, locationEvents } from "./tables";

export interface Win {
  userId: string;
  bidId: string;
  lot: LotRow;
  price: number;
}

export async function createCar(tx: Tx, { userId, bidId, lot, price }: Win): Promise<CarRow> {
  const place = [lot.city, lot.usState].filter(Boolean).join(", ");
  const won = { stage: "won" as const, place, at: tx.clock.now() };
  const car = only(
    await tx.db
      .insert(cars)
      .values({
        userId,
        bidId,
        lotId: lot.id,
        vin: lot.vin,
        name: lotName(lot),
        purchasePrice: price,
        listing: toLot(lot),
        wonAt: won.at,
        ...progressOf([won]),
      })
      .returning(),
  );
  await tx.db.insert(locationEvents).values({ carId: car.id, ...won });
  announce(tx, [userId, STAFF], "cars");
  return car;
}

export async function getCar(ctx: Context, carId: string): Promise<CarRow> {
  const [car] = await ctx.db.select().from(cars).where(eq(cars.id, carId));
  return found(car);
}

/** The car that a bid won, unless the win was reversed. */
export async function findCarOfBid(ctx: Context, bidId: string): Promise<CarRow | null> {
  const [car] = await ctx.db
    .select()
    .from(cars)
    .where(and(eq(cars.bidId, bidId), isNull(cars.cancelledAt)));
  return car ?? null;
}

/** Adds the payment to the timeline, once. A car that is already further on keeps its stage. */
export async function markCarPaid(tx: Tx, carId: string): Promise<void> {
  const [locked] = await tx.db.select().from(cars).where(eq(cars.id, carId)).for("no key update");
  const events = await tx.db.select().from(locationEvents).where(eq(locationEvents.carId, carId));
  if (events.some((event) => event.stage === "paid")) return;

  const paid = { stage: "paid" as const, place: "", at: tx.clock.now() };
  await tx.db.insert(locationEvents).values({ carId, ...paid });
  await tx.db
    .update(cars)
    .set(progressOf([...events, paid]))
    .where(eq(cars.id, carId));
  announce(tx, [found(locked).userId, STAFF], "cars");
}

/** Takes the car of a reversed win off the lists. Its record stays, for invoices and claims. */
export async function cancelCar(tx: Tx, carId: string): Promise<void> {
  const [car] = await tx.db
    .update(cars)
    .set({ cancelledAt: tx.clock.now() })
    .where(and(eq(cars.id, carId), isNull(cars.cancelledAt)))
    .returning();
  if (car) announce(tx, [car.userId, STAFF], "cars");
}
