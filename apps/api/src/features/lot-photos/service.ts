import { LIMITS } from "@car-auction/rules/limits";
import { HOUR } from "@car-auction/rules/time";
import { LRUCache } from "lru-cache";
import sharp from "sharp";
import { fetchFromAuction, fetchPhotoList, mayFetch } from "../../outside/auction-photos";
import { type Context, perServer } from "../../platform/context";
import type { LotRow } from "../lots/tables";
import { cachedPhoto } from "./disk-cache";
import { type Drawing, drawVehicle, VIEWS } from "./drawing";

export const PHOTO_WIDTHS = { thumb: 320, card: 800, full: 1600 } as const;
export type PhotoSize = keyof typeof PHOTO_WIDTHS;
export const DRAWN_PHOTO_COUNT = VIEWS.length;

type Jpeg = Buffer<ArrayBuffer>;

const photoListsOf = perServer(
  (ctx) =>
    new LRUCache<string, string[]>({
      max: 5000,
      ttl: HOUR,
      fetchMethod: (listUrl) => fetchPhotoList(ctx, listUrl),
    }),
);

/** The auction's full list, or the photos that the lot file named. Throws if the list fails. */
async function listedUrls(ctx: Context, lot: LotRow): Promise<string[]> {
  if (lot.photoSource?.kind !== "auction") return [];
  const { urls, listUrl } = lot.photoSource;
  const listed = listUrl && mayFetch(ctx, listUrl) ? await photoListsOf(ctx).fetch(listUrl) : [];
  return listed?.length ? listed : urls;
}

const namedUrls = ({ photoSource }: LotRow): string[] =>
  photoSource?.kind === "auction" ? photoSource.urls : [];

const auctionUrls = (ctx: Context, lot: LotRow): Promise<string[]> =>
  listedUrls(ctx, lot).catch(() => namedUrls(lot));

export async function countLotPhotos(ctx: Context, lot: LotRow): Promise<number> {
  const fetchable = (await auctionUrls(ctx, lot)).filter((url) => mayFetch(ctx, url));
  return lot.photoSource?.kind === "drawn" ? lot.photoCount : Math.max(1, fetchable.length);
}

function render(ctx: Context, drawing: Drawing, size: PhotoSize): Promise<Jpeg> {
  const svg = drawVehicle(drawing);
  const density = (72 * PHOTO_WIDTHS[size]) / PHOTO_WIDTHS.card;
  return cachedPhoto(
    ctx,
    `${size} ${svg}`,
    () => sharp(Buffer.from(svg), { density }).jpeg({ quality: 78 }).toBuffer() as Promise<Jpeg>,
  );
}

export function placeholderFor(ctx: Context, lot: LotRow, size: PhotoSize): Promise<Jpeg> {
  return render(
    ctx,
    { vehicleType: lot.vehicleType, view: "left", color: null, damage: null, backdrop: 0 },
    size,
  );
}

/** Null when the lot has no such photo or its host is not allowed. Throws when the auction fails. */
export async function readLotPhoto(
  ctx: Context,
  lot: LotRow,
  position: number,
  size: PhotoSize,
): Promise<Jpeg | null> {
  if (lot.photoSource?.kind === "drawn") {
    const { vehicleType, damage } = lot;
    const view = VIEWS[position];
    const backdrop = lot.lotNumber.charCodeAt(lot.lotNumber.length - 1) % 4;
    return view
      ? render(ctx, { vehicleType, view, color: lot.color ?? "other", damage, backdrop }, size)
      : null;
  }

  // A list of results needs only first photos, which must not each cost a call for the full list.
  const named = position === 0 && size !== "full" ? lot.photoSource?.urls[0] : undefined;
  const url = named ?? (await auctionUrls(ctx, lot))[position];
  if (!url || !mayFetch(ctx, url)) return null;
  return cachedPhoto(
    ctx,
    `${size} ${url}`,
    async () =>
      sharp(await fetchFromAuction(ctx, url), { limitInputPixels: LIMITS.photoPixels })
        .rotate()
        .resize({ width: PHOTO_WIDTHS[size], withoutEnlargement: true })
        .jpeg({ quality: 80 })
        .toBuffer() as Promise<Jpeg>,
  );
}

/** A lot's photos as JPEGs, with no placeholder, and whether the auction failed to give any. */
export async function readLotPhotos(
  ctx: Context,
  lot: LotRow,
  size: PhotoSize = "full",
): Promise<{ photos: Jpeg[]; complete: boolean }> {
  const read = { photos: [] as Jpeg[], complete: true };
  const noteFailure = (err: unknown): null => {
    ctx.log.debug({ err }, "could not fetch a lot photo");
    read.complete = false;
    return null;
  };
  const urls = (await listedUrls(ctx, lot).catch(noteFailure)) ?? namedUrls(lot);
  const count = lot.photoSource?.kind === "drawn" ? lot.photoCount : urls.length;
  for (let position = 0; position < count; position++) {
    const photo = await readLotPhoto(ctx, lot, position, size).catch(noteFailure);
    if (photo) read.photos.push(photo);
  }
  return read;
}
