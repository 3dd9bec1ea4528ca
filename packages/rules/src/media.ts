import { DAY, type Moment, toMillis } from "./time";

/** The longest side of a stored picture, in pixels. Phones shrink to it before they upload. */
export const PHOTO_SIDE = 2000;
export const THUMBNAIL_SIDE = 480;
export const UPLOAD_QUOTA_BYTES = 1024 ** 3;
export const UNATTACHED_KEPT_FOR = 30 * DAY;

export type MediaKind = "photo" | "pdf";

const MEDIA_PATH = /\/api\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\?|$)/;

export function mediaPath(mediaId: string): string {
  return `/api/media/${mediaId}`;
}

/** The file that a media URL names, whether it is relative or absolute, fresh or expired. */
export function mediaIdOf(url: string): string | null {
  return MEDIA_PATH.exec(url)?.[1] ?? null;
}

export function thumbnailOf(url: string): string {
  return `${url}${url.includes("?") ? "&" : "?"}size=thumb`;
}

/** A URL with no signature never expires. */
export function hasExpired(url: string, now: Moment): boolean {
  const expires = /[?&]expires=(\d+)/.exec(url)?.[1];
  return expires !== undefined && Number(expires) <= toMillis(now);
}
