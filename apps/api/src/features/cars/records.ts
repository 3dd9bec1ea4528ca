import { type JourneyStep, type Progress, progressOf } from "@car-auction/rules/cars";
import { and, desc, eq } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { found, refusal } from "../../platform/errors";
import { type CarRow, cars, type LocationEventRow, locationEvents } from "./tables";

/** A claim shows its car's photos and timeline, so it is refetched too. */
export function announceCar(tx: Tx, car: CarRow): void {
  announce(tx, [car.userId, STAFF], "cars", "claims");
}

const selectCar = (ctx: Context, carId: string, ownerId?: string) =>
  ctx.db
    .select()
    .from(cars)
    .where(and(eq(cars.id, carId), ownerId ? eq(cars.userId, ownerId) : undefined));

/** With `ownerId`, someone else's car is not found. */
export async function getCar(ctx: Context, carId: string, ownerId?: string): Promise<CarRow> {
  const [car] = await selectCar(ctx, carId, ownerId);
  return found(car, "CAR_NOT_FOUND");
}

export async function lockCar(tx: Tx, carId: string, ownerId?: string): Promise<CarRow> {
  const [car] = await selectCar(tx, carId, ownerId).for("no key update");
  return found(car, "CAR_NOT_FOUND");
}

export function requireLiveCar(car: CarRow): CarRow {
  if (car.cancelledAt) throw refusal("CAR_CANCELLED", { car: car.name });
  return car;
}

/** Newest first. */
export function listEvents(ctx: Context, carId: string): Promise<LocationEventRow[]> {
  return ctx.db
    .select()
    .from(locationEvents)
    .where(eq(locationEvents.carId, carId))
    .orderBy(desc(locationEvents.at), desc(locationEvents.sequence));
}

/** Brings a locked car's stage and place in line with all of its events. */
export async function followEvents(tx: Tx, car: CarRow, events: JourneyStep[]): Promise<Progress> {
  const progress = progressOf(events);
  await tx.db.update(cars).set(progress).where(eq(cars.id, car.id));
  announceCar(tx, car);
  return progress;
}
