import { availableParallelism } from "node:os";
import { LIMITS } from "@car-auction/rules/limits";
import { type MediaKind, PHOTO_SIDE, THUMBNAIL_SIDE } from "@car-auction/rules/media";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { refusal } from "../../platform/errors";

/** A checked file, as it will be stored. */
export interface PreparedFile {
  kind: MediaKind;
  content: Uint8Array;
  thumbnail: Uint8Array | null;
}

// Only these reach the decoder, which would also open SVG and other formats that run code.
// biome-ignore lint/suspicious/noControlCharactersInRegex: these are the formats' signatures
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF....WEBP)/s;
const HEIC_SIGNATURE = /^....ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;
// Readers accept a PDF whose markers are within this many bytes of its ends.
const PDF_MARGIN = 1024;

// Node has four worker threads, which also read files: one stays free, and so does a core.
const inTurn = pLimit(availableParallelism() >= 4 ? 3 : 2);

const asText = (bytes: Uint8Array): string => Buffer.from(bytes).toString("latin1");

export function looksLikePdf(bytes: Uint8Array): boolean {
  const head = asText(bytes.subarray(0, PDF_MARGIN));
  return head.includes("%PDF-") && !PHOTO_SIGNATURE.test(head);
}

export function preparePdf(bytes: Uint8Array): PreparedFile {
  if (bytes.length === 0) throw refusal("FILE_EMPTY");
  if (!looksLikePdf(bytes)) throw refusal("FILE_NOT_PDF");
  if (bytes.length > LIMITS.pdfBytes) throw refusal("PDF_TOO_LARGE", { limit: LIMITS.pdfBytes });
  if (!asText(bytes.subarray(-PDF_MARGIN)).includes("%%EOF")) throw refusal("FILE_DAMAGED");
  return { kind: "pdf", content: bytes, thumbnail: null };
}

function toJpeg(picture: Sharp, side: number): Promise<Buffer> {
  return picture
    .resize(side, side, { fit: "inside", withoutEnlargement: true, kernel: "cubic" })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function refuseAsDamaged(): never {
  throw refusal("FILE_DAMAGED");
}

/** Re-encodes a picture upright. Nothing of its metadata, such as the location, is carried over. */
export async function preparePhoto(bytes: Uint8Array): Promise<PreparedFile> {
  const head = asText(bytes.subarray(0, 16));
  if (bytes.length === 0) throw refusal("FILE_EMPTY");
  if (HEIC_SIGNATURE.test(head)) throw refusal("PHOTO_IS_HEIC");
  if (!PHOTO_SIGNATURE.test(head)) throw refusal("FILE_NOT_PHOTO");
  if (bytes.length > LIMITS.photoBytes) {
    throw refusal("PHOTO_TOO_LARGE", { limit: LIMITS.photoBytes });
  }

  // The default, `warning`, also refuses the harmless faults that some phone cameras write.
  const picture = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw refusal("PHOTO_TOO_MANY_PIXELS", { megapixels: LIMITS.photoPixels / 1e6 });
  }
  return inTurn(async () => {
    const content = await toJpeg(picture, PHOTO_SIDE).catch(refuseAsDamaged);
    return { kind: "photo", content, thumbnail: await toJpeg(sharp(content), THUMBNAIL_SIDE) };
  });
}
