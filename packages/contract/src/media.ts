import { z } from "zod";
import { id, route } from "./base";

/** A URL that `POST /media` answered with. Its signature may have expired since. */
export const uploadUrl = z.string().max(500, "tooLong");

export const linkSchema = z.object({
  /** A path on this server, good for 10 to 20 minutes. Add `&size=thumb` for a small picture. */
  url: z.string(),
});

export const mediaContract = {
  upload: route("POST", "/media", "Store a private picture or PDF", { unwrapped: true })
    .input(z.object({ file: z.file("required") }))
    .output(linkSchema),
  link: route("GET", "/media/{id}/link", "A fresh URL for a private file")
    .input(z.object({ id }))
    .output(linkSchema),
};

export const mediaStaffContract = {};

export const mediaErrors = {
  FILE_EMPTY: 400,
  FILE_DAMAGED: 400,
  FILE_NOT_PHOTO: 415,
  FILE_NOT_PDF: 415,
  PHOTO_IS_HEIC: 415,
  PHOTO_TOO_LARGE: 413,
  PHOTO_TOO_MANY_PIXELS: 413,
  PDF_TOO_LARGE: 413,
  UPLOAD_QUOTA_FULL: 413,
  UPLOAD_NOT_FOUND: 404,
} as const;
