import { createApi } from "@car-auction/client";
import { buyerContract } from "@car-auction/contract/buyer";
import { authHeaders } from "./credentials";
import { ORIGIN } from "./origin";
import { forgetSession } from "./session";
import { send } from "./transport";

export const api = createApi(buyerContract, {
  origin: ORIGIN,
  headers: authHeaders,
  fetch: send,
  onSessionRefused: forgetSession,
});
