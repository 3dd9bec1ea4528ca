import { eventIterator } from "@orpc/contract";
import { z } from "zod";
import { moment, route } from "./base";

/** `areas` names the parts of the contract whose answers changed. Heartbeats name none. */
const changeEventSchema = z.object({ areas: z.array(z.string()), now: moment });

export const systemContract = {
  health: route("GET", "/health", "200 once ready to serve searches", { public: true }).output(
    z.object({ mode: z.enum(["demo", "live"]), now: moment }),
  ),
  events: route("GET", "/events", "Server-sent events: what changed for this user").output(
    eventIterator(changeEventSchema),
  ),
};
