import { contract } from "@car-auction/contract";
import { implement } from "@orpc/server";
import type { Context } from "./context";

export interface RequestContext {
  ctx: Context;
  headers: Headers;
  replyHeaders: Headers;
  clientAddress: string;
}

/** Implements public routes. Every other route starts from `signedIn`. */
export const api = implement(contract).$context<RequestContext>();
