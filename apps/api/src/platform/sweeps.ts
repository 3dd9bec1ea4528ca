import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "./context";

/**
 * Acts on whatever the clock says is due, so a deadline that passed during an outage still fires.
 * Every server runs every sweep: claim rows with a lock or a conditional update.
 */
export interface Sweep {
  name: string;
  everyMillis: number;
  run(ctx: Context): PromiseLike<unknown>;
}

export function startSweep(ctx: Context, sweep: Sweep): void {
  const { stopping } = ctx.server;
  const repeat = async (): Promise<void> => {
    while (!stopping.aborted) {
      try {
        await sweep.run(ctx);
      } catch (err) {
        ctx.log.error({ err, sweep: sweep.name }, "sweep failed");
      }
      await sleep(sweep.everyMillis, undefined, { signal: stopping }).catch(() => {});
    }
  };
  const finished = repeat();
  ctx.server.onStop(() => finished);
}
