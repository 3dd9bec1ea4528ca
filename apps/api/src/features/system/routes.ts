import { EventEmitter, on } from "node:events";
import { SECOND } from "@car-auction/rules/time";
import { changeChannel, EVERYONE, STAFF } from "../../platform/changes";
import { onMissedMessages } from "../../platform/channels";
import { perServer } from "../../platform/context";
import { api } from "../../platform/rpc";
import { accountChanged, authorize, isBackOffice, signedIn } from "../account/guard";

const HEARTBEAT = 20 * SECOND;

/** Areas to refetch, `check` to look at the session again, or `end` to make the app reconnect. */
type Signal = string[] | "check" | "end";

/** One listener per channel, fanned out by audience, so a change wakes only its own streams. */
const switchboardOf = perServer((ctx) => {
  const switchboard = new EventEmitter<Record<string, [Signal]>>().setMaxListeners(0);
  changeChannel.listen(ctx, ({ to, areas }) => {
    for (const audience of to) switchboard.emit(audience, areas);
  });
  accountChanged.listen(ctx, ({ userId }) => switchboard.emit(userId, "check"));
  onMissedMessages(ctx, () => switchboard.emit(EVERYONE, "end"));
  ctx.server.stopping.addEventListener("abort", () => switchboard.emit(EVERYONE, "end"));
  return switchboard;
});

export const systemRoutes = {
  health: api.system.health.handler(({ context: { ctx } }) => ({
    mode: ctx.config.mode,
    now: ctx.clock.now().toISOString(),
  })),

  events: signedIn.system.events.handler(async function* ({
    context: { ctx, headers, user },
    signal,
  }) {
    const staff = user.staffRoles.length > 0 && isBackOffice(headers);
    const audiences = [user.id, EVERYONE, ...(staff ? [STAFF] : [])];
    const inbox = new EventEmitter();
    const signals = on(inbox, "signal") as AsyncIterable<[Signal]>;
    const deliver = (next: Signal): void => void inbox.emit("signal", next);

    for (const audience of audiences) switchboardOf(ctx).on(audience, deliver);
    const heartbeat = setInterval(deliver, HEARTBEAT, "check");
    signal?.addEventListener("abort", () => deliver("end"));
    deliver(signal?.aborted || ctx.server.stopping.aborted ? "end" : []);
    try {
      for await (const [next] of signals) {
        if (next === "end") return;
        if (next === "check") await authorize(ctx, headers, { staff });
        yield { areas: next === "check" ? [] : next, now: ctx.clock.now().toISOString() };
      }
    } finally {
      clearInterval(heartbeat);
      for (const audience of audiences) switchboardOf(ctx).off(audience, deliver);
    }
  }),
};
