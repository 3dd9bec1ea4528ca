import { CAR_LIMITS, type DocumentKind, type PhotoGroup } from "@car-auction/rules/cars";
import { and, eq, isNull } from "drizzle-orm";
import type { Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found, refusal } from "../../platform/errors";
import { attachUploads, releaseFile } from "../media/service";
import { media } from "../media/tables";
import { announceCar, lockCar, requireLiveCar } from "./records";
import { logCarAction, tellOwner } from "./shipping";
import { type CarRow, carDocuments, carPhotos } from "./tables";

type FileTable = typeof carPhotos | typeof carDocuments;

async function requireWithin(tx: Tx, car: CarRow, table: FileTable, limit: number): Promise<void> {
  const count = await tx.db.$count(table, eq(table.carId, car.id));
  if (count > limit) throw refusal("CAR_RECORD_FULL", { car: car.name, limit });
}

export async function addCarPhotos(
  tx: Tx,
  staffId: string,
  { id, group, photos }: { id: string; group: PhotoGroup; photos: string[] },
): Promise<void> {
  const car = requireLiveCar(await lockCar(tx, id));
  const mediaIds = await attachUploads(tx, staffId, photos, { ownerId: car.userId });
  await tx.db
    .insert(carPhotos)
    .values(mediaIds.map((mediaId) => ({ carId: id, mediaId, group })))
    .onConflictDoNothing();
  await requireWithin(tx, car, carPhotos, CAR_LIMITS.photos);
  announceCar(tx, car);
  await logCarAction(tx, staffId, car, "staff.cars.actions.photosAdded");
  await tellOwner(tx, car, "carPhotos");
}

export async function addCarDocument(
  tx: Tx,
  staffId: string,
  { id, url, name, kind }: { id: string; url: string; name: string; kind: DocumentKind },
): Promise<void> {
  const car = requireLiveCar(await lockCar(tx, id));
  const mediaId = only(
    await attachUploads(tx, staffId, [url], { ownerId: car.userId, accept: "pdf" }),
  );
  await tx.db.insert(carDocuments).values({ carId: id, mediaId, name, kind }).onConflictDoNothing();
  await requireWithin(tx, car, carDocuments, CAR_LIMITS.documents);
  announceCar(tx, car);
  await logCarAction(tx, staffId, car, "staff.cars.actions.documentAdded", { name });
  await tellOwner(tx, car, "carDocument", { name });
}

export async function removeCarFile(
  tx: Tx,
  staffId: string,
  { id, mediaId }: { id: string; mediaId: string },
): Promise<void> {
  const car = await lockCar(tx, id);
  const removeFrom = (table: FileTable): Promise<{ id: string }[]> =>
    tx.db
      .delete(table)
      .where(and(eq(table.carId, id), eq(table.mediaId, mediaId)))
      .returning({ id: table.id });
  found([...(await removeFrom(carPhotos)), ...(await removeFrom(carDocuments))][0]);
  const isCopy = await tx.db.$count(media, and(eq(media.id, mediaId), isNull(media.uploaderId)));
  if (isCopy) throw refusal("CAR_PHOTO_FIXED");
  await releaseFile(tx, mediaId);
  announceCar(tx, car);
  await logCarAction(tx, staffId, car, "staff.cars.actions.fileRemoved");
}
