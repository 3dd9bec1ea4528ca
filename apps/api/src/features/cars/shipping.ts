import type { carEventSchema } from "@car-auction/contract/cars-staff";
import { CAR_LIMITS, isShippingStage, type TitleStatus } from "@car-auction/rules/cars";
import { after, MINUTE } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import type { Tx } from "../../platform/context";
import { found, refusal } from "../../platform/errors";
import { logStaffAction, type StaffAction } from "../audit/service";
import { type Notice, notify } from "../notifications/service";
import { announceCar, followEvents, listEvents, lockCar, requireLiveCar } from "./records";
import { type CarRow, cars, locationEvents } from "./tables";

/** How far ahead of the server a staff member's clock may run. */
const CLOCK_SLACK = 5 * MINUTE;

export function logCarAction(
  tx: Tx,
  staffId: string,
  car: CarRow,
  action: StaffAction["action"],
  details: Record<string, unknown> = {},
): Promise<void> {
  const subject = { subjectId: car.id, buyerId: car.userId };
  return logStaffAction(tx, {
    staffId,
    action,
    ...subject,
    details: { car: car.name, ...details },
  });
}

export function tellOwner(
  tx: Tx,
  car: CarRow,
  notice: Notice["notice"],
  params: Notice["params"] = {},
): Promise<void> {
  return notify(tx, {
    userId: car.userId,
    type: "carUpdate",
    notice,
    params: { car: car.name, ...params },
    link: `/cars/${car.id}`,
  });
}

/** Adds the event to every car or, if one of them refuses it, to none. */
export async function addShippingEvent(
  tx: Tx,
  staffId: string,
  carIds: string[],
  { stage, place, note, at }: z.infer<typeof carEventSchema>,
): Promise<void> {
  const event = { stage, place, note: note || null, at: at ? new Date(at) : tx.clock.now() };
  if (event.at > after(tx.clock.now(), CLOCK_SLACK)) throw refusal("CAR_EVENT_IN_FUTURE");

  // In order of id, so that two containers that share cars cannot wait on each other.
  for (const carId of [...new Set(carIds)].sort()) {
    const car = requireLiveCar(await lockCar(tx, carId));
    const earlier = await listEvents(tx, carId);
    if (earlier.length >= CAR_LIMITS.events) {
      throw refusal("CAR_RECORD_FULL", { car: car.name, limit: CAR_LIMITS.events });
    }
    await tx.db.insert(locationEvents).values({ carId, ...event });
    const progress = await followEvents(tx, car, [...earlier, event]);
    await logCarAction(tx, staffId, car, "staff.cars.actions.eventAdded", { place });
    // An event entered late for an earlier stage is history, not news.
    if (progress.stage === stage) await tellOwner(tx, car, `carStage.${stage}`, { place });
  }
}

export async function removeShippingEvent(
  tx: Tx,
  staffId: string,
  carId: string,
  eventId: string,
): Promise<void> {
  const car = await lockCar(tx, carId);
  const events = await listEvents(tx, carId);
  const mistake = found(events.find((event) => event.id === eventId));
  if (!isShippingStage(mistake.stage)) throw refusal("CAR_EVENT_FIXED");

  await tx.db.delete(locationEvents).where(eq(locationEvents.id, eventId));
  await followEvents(
    tx,
    car,
    events.filter((event) => event !== mistake),
  );
  await logCarAction(tx, staffId, car, "staff.cars.actions.eventRemoved", { place: mistake.place });
}

export async function setTitleStatus(
  tx: Tx,
  staffId: string,
  carId: string,
  titleStatus: TitleStatus,
): Promise<void> {
  const car = requireLiveCar(await lockCar(tx, carId));
  if (car.titleStatus === titleStatus) return;
  await tx.db.update(cars).set({ titleStatus }).where(eq(cars.id, carId));
  announceCar(tx, car);
  await logCarAction(tx, staffId, car, `staff.cars.actions.title.${titleStatus}`);
  if (titleStatus !== "pending") await tellOwner(tx, car, `carTitle.${titleStatus}`);
}
