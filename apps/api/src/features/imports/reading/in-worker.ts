import { once } from "node:events";
import { type Context, perServer } from "../../../platform/context";
import { FileError } from "../../../platform/tables-in/problem";
import { startWorker } from "../../../platform/workers";
import type { StageOrder, StageReport } from "./stage";

const queueOf = perServer((): { last: Promise<unknown> } => ({ last: Promise.resolve() }));

async function runWorker(ctx: Context, order: StageOrder): Promise<StageReport> {
  const worker = startWorker("stage", import.meta.url, {
    workerData: order,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });
  try {
    const [{ report, problem }] = await once(worker, "message", { signal: ctx.server.stopping });
    if (problem) throw new FileError(problem.code, problem.data);
    return report;
  } finally {
    await worker.terminate();
  }
}

/** Stages a file off the event loop, one file at a time so that memory stays bounded. */
export function stageInWorker(ctx: Context, order: StageOrder): Promise<StageReport> {
  const queue = queueOf(ctx);
  const staged = queue.last.then(() => runWorker(ctx, order));
  queue.last = staged.then(
    () => {},
    () => {},
  );
  return staged;
}
