import { randomUUID } from "node:crypto";
import { Hono, type MiddlewareHandler } from "hono";
import type { Context } from "../platform/context";
import { paths } from "../platform/paths";
import { answerErrors, nodeSideOf, REQUEST_ID } from "./answers";
import { createApiApp } from "./api-app";
import { compressJson } from "./compression";
import { securityHeaders } from "./headers";
import { serveMetrics, serveReadiness } from "./monitoring";
import { limitAccounts } from "./rate-limit";
import { serveWebApp } from "./web-apps";

const USABLE_ID = /^[\w-]{8,64}$/;

/** Set on Node's own response, so that they hold however a route builds its answer. */
function sendHeaders(headers: Map<string, string>): MiddlewareHandler {
  return (c, next) => {
    nodeSideOf(c).outgoing.setHeaders(headers);
    return next();
  };
}

function logRequests(ctx: Context): MiddlewareHandler {
  return async (c, next) => {
    const started = performance.now();
    const id = USABLE_ID.exec(c.req.header(REQUEST_ID) ?? "")?.[0] ?? randomUUID();
    nodeSideOf(c).outgoing.setHeader(REQUEST_ID, id);
    await next();
    // The path only: a query string can hold a signature.
    const { method, path } = c.req;
    const millis = Math.round(performance.now() - started);
    ctx.log.info({ id, method, path, status: c.res.status, millis }, "request");
  };
}

export function createApp(ctx: Context): Hono {
  const app = new Hono();
  app.onError(answerErrors(ctx));

  app.use("/api/*", sendHeaders(securityHeaders(ctx.config, "api")), logRequests(ctx));
  serveMetrics(app, ctx);
  serveReadiness(app, ctx);
  app.use("/api/*", limitAccounts(ctx), compressJson);
  app.route("/api", createApiApp(ctx));

  app.use(sendHeaders(securityHeaders(ctx.config, "pages")));
  serveWebApp(app, "/staff", paths.backOffice);
  serveWebApp(app, "", paths.website);
  return app;
}
