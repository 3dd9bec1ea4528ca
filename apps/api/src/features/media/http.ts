import { pipeline } from "node:stream/promises";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { LIMITS } from "@car-auction/rules/limits";
import busboy from "busboy";
import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { found, refusal } from "../../platform/errors";
import { requireSignedUrl } from "../../platform/signed-urls";
import { authorize } from "../account/guard";
import { looksLikePdf } from "./prepare";
import { mediaUrl, readMedia } from "./service";
import { storeUpload } from "./uploads";

/** Fast connections would otherwise deliver megabytes each in one turn of the event loop. */
async function* inTurns(body: Request["body"]): AsyncGenerator<Uint8Array> {
  for await (const chunk of body ?? []) {
    yield chunk;
    await letOthersRun();
  }
}

/** The form's `file`. It stops one byte past the largest limit, which is enough to refuse it. */
function receiveFile({ headers, body }: Request): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const parser = busboy({
      headers: { "content-type": headers.get("content-type") ?? "" },
      limits: { fileSize: LIMITS.pdfBytes + 1, files: 1, fields: 0 },
    });
    const chunks: Buffer[] = [];
    const finish = (): void => resolve(Buffer.concat(chunks));
    parser.on("file", (name, file) => {
      file.on("data", (chunk) => name === "file" && chunks.push(chunk));
      file.on("limit", finish).on("error", reject);
    });
    pipeline(inTurns(body), parser).then(finish, reject);
  });
}

export function serveMedia(app: Hono, ctx: Context): void {
  // Ahead of the contract's handler, which reads a whole form before it asks who sent it, and
  // parses it in one step that holds up every other request.
  app.post("/media", async (c, next) => {
    if (!c.req.header("content-type")?.startsWith("multipart/form-data")) return next();
    const { user } = await authorize(ctx, c.req.raw.headers, { staff: false });
    const bytes = await receiveFile(c.req.raw).catch(() => {
      throw refusal("FILE_DAMAGED");
    });
    return c.json({ url: mediaUrl(ctx, await storeUpload(ctx, user, bytes)) });
  });

  app.get("/media/:id{[0-9a-f-]+}", async (c) => {
    requireSignedUrl(ctx, c.req.url);
    const size = c.req.query("size") === "thumb" ? "thumb" : "full";
    const bytes = found(await readMedia(ctx, c.req.param("id"), size));
    return c.body(bytes, 200, {
      "content-type": looksLikePdf(bytes) ? "application/pdf" : "image/jpeg",
      "cache-control": "private, max-age=600",
      "x-content-type-options": "nosniff",
    });
  });
}
