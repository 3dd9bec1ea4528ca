import { randomUUID } from "node:crypto";
import { Hono } from "hono";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { filesOf } from "../outside/files";
import type { Context } from "../platform/context";
import { found, rootCause } from "../platform/errors";
import { createBackup } from "./create";
import { describeBackup } from "./manifest";

export interface BackupRun {
  id: string;
  progress?: [stage: string, done: number, total: number];
  summary?: string;
  failure?: string;
}

/** A backup can outlast any request, so the command starts one and then asks how it is going. */
export function backupRoutes(ctx: Context): Hono {
  const runs = new LRUCache<string, BackupRun>({ max: 20 });
  return new Hono()
    .post("/", async (c) => {
      const { folder } = z.object({ folder: z.string() }).parse(await c.req.json());
      const run: BackupRun = { id: randomUUID() };
      runs.set(run.id, run);
      createBackup({ pool: ctx.server.pool, files: filesOf(ctx) }, folder, (...progress) => {
        ctx.server.stopping.throwIfAborted();
        run.progress = progress;
      }).then(
        (manifest) => Object.assign(run, { summary: describeBackup(manifest) }),
        (error) => Object.assign(run, { failure: rootCause(error).message }),
      );
      return c.json(run);
    })
    .get("/:id", (c) => c.json(found(runs.get(c.req.param("id")))));
}
