import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import type { TestUser } from "./server";

let picturesDrawn = 0;

/** A JPEG in one colour, different from the ones before it. */
export function samplePhoto(width = 640, height = 480): Promise<Buffer> {
  const shade = ++picturesDrawn;
  const background = { r: (shade * 53) % 256, g: (shade * 97) % 251, b: (shade * 29) % 241 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function samplePdf(text = "Sample document"): Promise<Buffer> {
  const document = new PDFDocument();
  document.text(text).end();
  return buffer(document);
}

export function fileOf(bytes: Uint8Array | string, name = "upload"): File {
  return new File([typeof bytes === "string" ? bytes : new Uint8Array(bytes)], name);
}

/** Sends the bytes, or a new sample photo, to `POST /media` and returns the URL. */
export async function upload(user: Pick<TestUser, "api">, bytes?: Uint8Array): Promise<string> {
  const { url } = await user.api.media.upload({ file: fileOf(bytes ?? (await samplePhoto())) });
  return url;
}

/** Twelve megapixels of detail and sensor noise, about as heavy as a phone camera's file. */
export async function cameraPhoto(): Promise<Buffer> {
  const noise = (width: number, height: number, sigma: number) =>
    sharp({
      create: {
        width,
        height,
        channels: 3,
        background: "gray",
        noise: { type: "gaussian", mean: 128, sigma },
      },
    });
  const grain = await noise(504, 504, 12).png().toBuffer();
  return sharp(await noise(336, 252, 50).png().toBuffer())
    .resize(4032, 3024)
    .composite([{ input: grain, tile: true, blend: "overlay" }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
}
