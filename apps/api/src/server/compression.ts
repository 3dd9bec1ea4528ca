import { promisify } from "node:util";
import { constants, gzip, gzipSync } from "node:zlib";
import type { MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

const ONE_PACKET = 1400;
/** Up to here, compressing takes less time than a trip to the thread pool. */
const INLINE_UP_TO = 128 * 1024;
const FASTEST = { level: constants.Z_BEST_SPEED };
const GZIP = { header: "Accept-Encoding" as const, supports: ["gzip"], default: "identity" };

/** Compresses JSON answers. Event streams, pictures and PDFs pass untouched. */
export const compressJson: MiddlewareHandler = async (c, next) => {
  await next();
  const { headers, status } = c.res;
  if (!headers.get("content-type")?.startsWith("application/json")) return;
  if (accepts(c, GZIP) !== "gzip") return;

  let body = Buffer.from(await c.res.arrayBuffer());
  if (body.length > ONE_PACKET) {
    body =
      body.length > INLINE_UP_TO ? await promisify(gzip)(body, FASTEST) : gzipSync(body, FASTEST);
    headers.set("content-encoding", "gzip");
    headers.append("vary", "accept-encoding");
  }
  headers.set("content-length", String(body.length));
  // Cleared first, or Hono copies the old answer into a slower kind of Response.
  c.res = undefined;
  c.res = new Response(body, { status, headers });
};
