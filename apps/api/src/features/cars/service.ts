import { progressOf } from "@car-auction/rules/cars";
import { lotName } from "@car-auction/rules/lot";
import { and, eq, isNull } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { enqueue } from "../../platform/jobs";
import { toLot } from "../lots/service";
import type { LotRow } from "../lots/tables";
import { copyAuctionPhotos } from "./auction-photos";
import { announceCar, followEvents, listEvents, lockCar } from "./records";
import { type CarRow, cars, locationEvents } from "./tables";

export { getCar, listEvents, lockCar, requireLiveCar } from "./records";
export { carSearch, describeCar } from "./views";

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
  await enqueue(tx, copyAuctionPhotos, { carId: car.id });
  announceCar(tx, car);
  return car;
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
  const car = await lockCar(tx, carId);
  const events = await listEvents(tx, carId);
  if (events.some((event) => event.stage === "paid")) return;

  const paid = { stage: "paid" as const, place: "", at: tx.clock.now() };
  await tx.db.insert(locationEvents).values({ carId, ...paid });
  await followEvents(tx, car, [...events, paid]);
}

/** Takes the car of a reversed win off the lists. Its record stays, for invoices and claims. */
export async function cancelCar(tx: Tx, carId: string): Promise<void> {
  const [car] = await tx.db
    .update(cars)
    .set({ cancelledAt: tx.clock.now() })
    .where(and(eq(cars.id, carId), isNull(cars.cancelledAt)))
    .returning();
  if (car) announceCar(tx, car);
}
