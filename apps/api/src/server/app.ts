import { existsSync } from "node:fs";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import type { Context } from "../platform/context";
import { paths } from "../platform/paths";
import { createApiApp } from "./api-app";

/** Serves an exported Expo app; any path without a file is one of its routes. */
function serveWebApp(app: Hono, base: string, root: string): void {
  if (!existsSync(root)) return;
  app.get(
    `${base}/*`,
    serveStatic({ root, rewriteRequestPath: (path) => path.slice(base.length) }),
  );
  app.get(`${base}/*`, serveStatic({ root, path: "index.html" }));
}

export function createApp(ctx: Context): Hono {
  const app = new Hono();
  app.use("/api/*", async (c, next) => {
    const started = performance.now();
    await next();
    // The path only: a query string can hold a signature.
    const millis = Math.round(performance.now() - started);
    ctx.log.info(
      { method: c.req.method, path: c.req.path, status: c.res.status, millis },
      "request",
    );
  });
  app.route("/api", createApiApp(ctx));
  serveWebApp(app, "/staff", paths.backOffice);
  serveWebApp(app, "", paths.website);
  return app;
}
