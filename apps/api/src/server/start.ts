import { randomUUID } from "node:crypto";
import { once, setMaxListeners } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { MINUTE, SECOND } from "@car-auction/rules/time";
import { createAdaptorServer } from "@hono/node-server";
import { areas } from "../areas";
import type { Area } from "../platform/area";
import { hearOtherServers } from "../platform/channels";
import { type Clock, systemClock } from "../platform/clock";
import type { Config } from "../platform/config";
import type { Context } from "../platform/context";
import { migrateDatabase } from "../platform/database/migrations";
import { openDatabase } from "../platform/database/open";
import { only, ormOn } from "../platform/database/orm";
import { inTransaction } from "../platform/database/transaction";
import { claimInstallation } from "../platform/installation";
import { openQueues, startJobWorkers, stopJobs } from "../platform/jobs";
import { createLogger } from "../platform/log";
import { StartupError } from "../platform/startup-error";
import { startSweep } from "../platform/sweeps";
import { installation } from "../platform/tables";
import { createApp } from "./app";

export interface StartOptions {
  clock?: Clock;
  /** Keeps the embedded database in memory. */
  inMemory?: boolean;
  /** Adds the sample lots, tariff and buyer on the demo's first start. */
  seedDemo?: boolean;
  /** False leaves sweeps to the caller. */
  sweeps?: boolean;
}

export interface RunningServer {
  ctx: Context;
  port: number;
  stop(): Promise<void>;
}

function seedOnce(ctx: Context, area: Area, position: number): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { seededAreas } = only(await tx.db.select().from(installation).for("update"));
    if (seededAreas > position) return;
    await area.seedDemo?.(tx);
    await tx.db.update(installation).set({ seededAreas: position + 1 });
  });
}

async function listen(ctx: Context): Promise<number> {
  const { PORT, HOST } = ctx.config;
  const http = createAdaptorServer({ fetch: createApp(ctx).fetch }) as Server;
  // A 500 MB lot file on a slow line outlasts the default of five minutes.
  http.requestTimeout = 30 * MINUTE;
  // Longer than a proxy keeps an idle connection, so that it never reuses one being closed.
  http.keepAliveTimeout = 75 * SECOND;
  await once(http.listen(PORT, HOST), "listening").catch((error) => {
    throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set another PORT.`);
  });
  ctx.server.onStop(async () => {
    const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
    const closeAll = setTimeout(() => http.closeAllConnections(), 5 * SECOND);
    await once(http.close(), "close");
    clearInterval(closeIdle);
    clearTimeout(closeAll);
  });
  return (http.address() as AddressInfo).port;
}

export async function startServer(
  config: Config,
  options: StartOptions = {},
): Promise<RunningServer> {
  const log = createLogger(config);
  const { pool, close } = await openDatabase(config, log, options.inMemory ?? false);
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const cleanUps: (() => unknown)[] = [close];
  const stop = async (): Promise<void> => {
    stopper.abort();
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    await migrateDatabase(pool);
    const db = ormOn(pool);
    const ctx: Context = {
      config,
      log,
      db,
      connection: pool,
      clock: options.clock ?? systemClock,
      secret: await claimInstallation(db, config.mode),
      server: {
        id: randomUUID(),
        pool,
        stopping: stopper.signal,
        onStop: (step) => cleanUps.push(step),
      },
    };
    if (config.DATABASE_URL) await hearOtherServers(ctx);

    const jobs = areas.flatMap((area) => area.jobs ?? []);
    await openQueues(ctx, jobs);
    try {
      for (const area of areas) await area.start?.(ctx);
      for (const [position, area] of options.seedDemo ? areas.entries() : []) {
        if (area.seedDemo) await seedOnce(ctx, area, position);
      }
    } finally {
      // Registered after the areas, so that jobs stop before what they use does.
      ctx.server.onStop(() => stopJobs(ctx));
    }
    await startJobWorkers(ctx, jobs);
    if (options.sweeps ?? true) {
      for (const sweep of areas.flatMap((area) => area.sweeps ?? [])) startSweep(ctx, sweep);
    }
    return { ctx, port: await listen(ctx), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
