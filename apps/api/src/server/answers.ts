import type { HttpBindings } from "@hono/node-server";
import type { ErrorHandler, Context as HonoContext } from "hono";
import type { Context } from "../platform/context";
import { type Refusal, toRefusal } from "../platform/errors";

export const REQUEST_ID = "x-request-id";

export function nodeSideOf(c: HonoContext): HttpBindings {
  return c.env;
}

/** What the caller is told. A fault of ours is logged under the request's id. */
export function answerFor(ctx: Context, c: HonoContext, err: unknown): Refusal {
  const answer = toRefusal(err);
  if (answer.status >= 500) {
    ctx.log.error({ err, id: nodeSideOf(c).outgoing.getHeader(REQUEST_ID) }, "request failed");
  }
  return answer;
}

export function answerErrors(ctx: Context): ErrorHandler {
  return (error, c) => {
    const answer = answerFor(ctx, c, error);
    return Response.json(answer.toJSON(), { status: answer.status });
  };
}
