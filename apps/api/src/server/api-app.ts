import { contract } from "@car-auction/contract";
import { LIMITS } from "@car-auction/rules/limits";
import { OpenAPIGenerator } from "@orpc/openapi";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import proxyAddress from "proxy-addr";
import { areas, router } from "../areas";
import type { Context } from "../platform/context";
import { type Refusal, refusal } from "../platform/errors";
import type { RequestContext } from "../platform/rpc";
import { answerErrors, answerFor, nodeSideOf } from "./answers";

const MULTIPART_OVERHEAD = 64 * 1024;

interface CallContext extends RequestContext {
  /** Whatever fails before the input has been read is the caller's fault. */
  call: { isRead: boolean };
  answerFor(error: unknown): Refusal;
}

function limitBodyTo(maxSize: number): MiddlewareHandler {
  const refuse = (): never => {
    throw refusal("BODY_TOO_LARGE", { limitKb: maxSize / 1024 });
  };
  const limitUnsized = bodyLimit({ maxSize, onError: refuse });
  return (c, next) => {
    // `bodyLimit` opens the body, and one that is opened but not read costs the connection.
    const size = c.req.header("content-length");
    if (size === undefined) return limitUnsized(c, next);
    return Number(size) > maxSize ? refuse() : next();
  };
}

function describeApi(): Promise<object> {
  return new OpenAPIGenerator({ schemaConverters: [new ZodToJsonSchemaConverter()] }).generate(
    contract,
    {
      info: { title: "Car Auction API", version: "1" },
      servers: [{ url: "/api" }],
      security: [{ bearer: [] }],
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
  );
}

/** Everything under `/api`. */
export function createApiApp(ctx: Context): Hono {
  const handler = new OpenAPIHandler<CallContext>(router, {
    interceptors: [
      ({ next, context }) =>
        next().catch((error) => {
          throw context.call.isRead ? context.answerFor(error) : refusal("INVALID_INPUT");
        }),
    ],
    clientInterceptors: [
      ({ next, context }) => {
        context.call.isRead = true;
        return next();
      },
    ],
  });
  const isProxy = proxyAddress.compile(ctx.config.TRUSTED_PROXIES);
  const limitJson = limitBodyTo(LIMITS.jsonBytes);
  const limitUpload = limitBodyTo(LIMITS.pdfBytes + MULTIPART_OVERHEAD);
  let document: Promise<object> | undefined;

  const app = new Hono();
  app.onError(answerErrors(ctx));
  app.get("/openapi.json", async (c) => {
    document ??= describeApi();
    return c.json(await document);
  });
  for (const area of areas) area.http?.(app, ctx);

  app.on(["POST", "PUT", "PATCH", "DELETE"], "*", (c, next) =>
    (c.req.header("content-type")?.startsWith("multipart/") ? limitUpload : limitJson)(c, next),
  );
  app.all("*", async (c) => {
    const replyHeaders = new Headers({ "cache-control": "no-store" });
    const { response } = await handler.handle(c.req.raw, {
      prefix: "/api",
      context: {
        ctx,
        headers: c.req.raw.headers,
        replyHeaders,
        clientAddress: proxyAddress(nodeSideOf(c).incoming, isProxy) ?? "",
        call: { isRead: false },
        answerFor: (error) => answerFor(ctx, c, error),
      },
    });
    if (!response) throw refusal("NOT_FOUND");
    for (const [name, value] of replyHeaders) response.headers.append(name, value);
    return response;
  });
  return app;
}
