import type { Car, CarDetail } from "@car-auction/contract/car";
import { PHOTO_GROUPS } from "@car-auction/rules/cars";
import { and, inArray, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { users } from "../account/tables";
import { mediaUrl } from "../media/service";
import { listEvents } from "./records";
import { type CarRow, carDocuments, carPhotos, cars } from "./tables";

type Describe = (row: CarRow) => Car & Pick<CarDetail, "photoGroups">;

/** Reads the files of all these cars at once, and returns what describes any one of them. */
export async function carDescriber(ctx: Context, rows: CarRow[]): Promise<Describe> {
  const ids = rows.map((row) => row.id);
  const photos = await ctx.db
    .select()
    .from(carPhotos)
    .where(inArray(carPhotos.carId, ids))
    .orderBy(carPhotos.sequence);
  const documents = await ctx.db
    .select()
    .from(carDocuments)
    .where(inArray(carDocuments.carId, ids))
    .orderBy(carDocuments.sequence);

  return (row) => {
    const photoGroups = PHOTO_GROUPS.map((group) => {
      const kept = photos
        .filter((photo) => photo.carId === row.id && photo.group === group)
        .map((photo) => mediaUrl(ctx, photo.mediaId));
      // Until the auction's photos are copied, the listing's own stand in.
      return {
        group,
        photos: group === "auction" && kept.length === 0 ? row.listing.photos : kept,
      };
    }).filter((group) => group.photos.length > 0);
    return {
      ...row,
      photoGroups,
      photos: photoGroups.flatMap((group) => group.photos),
      documents: documents
        .filter((document) => document.carId === row.id)
        .map((document) => ({ ...document, url: mediaUrl(ctx, document.mediaId) })),
      stageAt: row.stageAt.toISOString(),
      wonAt: row.wonAt.toISOString(),
      cancelledAt: row.cancelledAt?.toISOString() ?? null,
    };
  };
}

export async function describeCar(ctx: Context, row: CarRow): Promise<CarDetail> {
  const describe = await carDescriber(ctx, [row]);
  const events = await listEvents(ctx, row.id);
  return {
    ...describe(row),
    listing: row.listing,
    events: events.map((event) => ({ ...event, at: event.at.toISOString() })),
  };
}

/** For cars joined to their buyers: every word is in the car's name, VIN or lot, or the buyer's. */
export function carSearch(query: string, ...alsoIn: SQL[]): SQL | undefined {
  const fields = [cars.name, cars.vin, cars.lotId, users.name, users.email, ...alsoIn];
  const text = sql`lower(concat_ws(' ', ${sql.join(fields, sql`, `)}))`;
  const words = query.split(/\s+/).filter(Boolean);
  return and(...words.map((word) => sql`strpos(${text}, lower(${word})) > 0`));
}
