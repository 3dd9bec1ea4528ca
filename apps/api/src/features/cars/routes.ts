import { and, desc, eq, isNull, type SQL } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { signedIn } from "../account/guard";
import { getUser } from "../account/service";
import { users } from "../account/tables";
import { addCarDocument, addCarPhotos, removeCarFile } from "./files";
import { getCar } from "./records";
import { addShippingEvent, removeShippingEvent, setTitleStatus } from "./shipping";
import { cars } from "./tables";
import { carDescriber, carSearch, describeCar } from "./views";

const MAX_NAMES = 2000;

const carsOf = (userId: string): SQL | undefined =>
  and(eq(cars.userId, userId), isNull(cars.cancelledAt));

async function commit(ctx: Context, work: (tx: Tx) => Promise<void>): Promise<{ ok: true }> {
  await inTransaction(ctx, work);
  return { ok: true };
}

export const carRoutes = {
  list: signedIn.cars.list.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db.select().from(cars).where(carsOf(user.id)).orderBy(desc(cars.wonAt), cars.id),
      input.page,
    );
    return { items: items.map(await carDescriber(ctx, items)), hasMore };
  }),

  names: signedIn.cars.names.handler(async ({ context: { ctx, user } }) => ({
    items: await ctx.db
      .select({ id: cars.id, name: cars.name, vin: cars.vin, lotId: cars.lotId })
      .from(cars)
      .where(carsOf(user.id))
      .orderBy(desc(cars.wonAt))
      .limit(MAX_NAMES),
  })),

  get: signedIn.cars.get.handler(async ({ context: { ctx, user }, input }) =>
    describeCar(ctx, await getCar(ctx, input.id, user.id)),
  ),
};

const staff = signedIn.staff.cars;

export const carStaffRoutes = {
  list: staff.list.handler(async ({ context: { ctx }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select({ car: cars, buyer: users })
        .from(cars)
        .innerJoin(users, eq(users.id, cars.userId))
        .where(
          and(
            isNull(cars.cancelledAt),
            input.stage && eq(cars.stage, input.stage),
            input.buyerId ? eq(cars.userId, input.buyerId) : undefined,
            carSearch(input.query ?? ""),
          ),
        )
        .orderBy(desc(cars.wonAt), cars.id),
      input.page,
    );
    const describe = await carDescriber(
      ctx,
      items.map(({ car }) => car),
    );
    return { items: items.map(({ car, buyer }) => ({ ...describe(car), buyer })), hasMore };
  }),

  get: staff.get.handler(async ({ context: { ctx }, input }) => {
    const car = await getCar(ctx, input.id);
    return { ...(await describeCar(ctx, car)), buyer: await getUser(ctx, car.userId) };
  }),

  addEvent: staff.addEvent.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => addShippingEvent(tx, user.id, input.carIds, input)),
  ),
  removeEvent: staff.removeEvent.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => removeShippingEvent(tx, user.id, input.id, input.eventId)),
  ),
  setTitleStatus: staff.setTitleStatus.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => setTitleStatus(tx, user.id, input.id, input.titleStatus)),
  ),
  addPhotos: staff.addPhotos.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => addCarPhotos(tx, user.id, input)),
  ),
  addDocument: staff.addDocument.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => addCarDocument(tx, user.id, input)),
  ),
  removeFile: staff.removeFile.handler(({ context: { ctx, user }, input }) =>
    commit(ctx, (tx) => removeCarFile(tx, user.id, input)),
  ),
};
