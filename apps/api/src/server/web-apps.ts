import { existsSync } from "node:fs";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono } from "hono";

/** Expo puts the hash of its contents in the name of every file under these folders. */
const HASHED = /^\/(_expo\/static|assets)\//;
const FILE_NAME = /\.(js|css|map|json|webmanifest|ico|png|txt)$/;

/** Serves an exported Expo app. Any path that names no file is one of its routes. */
export function serveWebApp(app: Hono, base: string, root: string): void {
  if (!existsSync(root)) return;
  const inApp = (path: string): string => path.slice(base.length);
  const sendFile = serveStatic({ root, precompressed: true, rewriteRequestPath: inApp });
  const sendPage = serveStatic({ root, path: "index.html" });
  const orNothing = async (): Promise<void> => {};

  app.get(`${base}/*`, async (c) => {
    const path = inApp(c.req.path);
    const isHashed = HASHED.test(path);
    c.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    const file = await sendFile(c, orNothing);
    if (file) return file;
    c.header("cache-control", "no-cache");
    const page = isHashed || FILE_NAME.test(path) ? null : await sendPage(c, orNothing);
    return page ?? c.notFound();
  });
}
