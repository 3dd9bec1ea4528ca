import { once } from "node:events";
import { stat } from "node:fs/promises";
import type { Worker } from "node:worker_threads";
import { type Context, perServer } from "../../../platform/context";
import { rootCause } from "../../../platform/errors";
import { FileError } from "../../../platform/tables-in/problem";
import { startWorker } from "../../../platform/workers";
import type { StageOrder, StageReport } from "./stage";

/** After a larger file the worker ends, which gives its memory back. */
const SMALL_FILE_BYTES = 256 * 1024;
// Reading makes much short-lived garbage, which a roomy young generation collects cheaply.
const WORKER_LIMITS = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 96 };

interface Stager {
  idleWorker: Worker | null;
  lastTurn: Promise<unknown>;
}

const stagerOf = perServer((ctx) => {
  const stager: Stager = { idleWorker: null, lastTurn: Promise.resolve() };
  ctx.server.stopping.addEventListener("abort", () => stager.idleWorker?.terminate());
  return stager;
});

async function runWorker(ctx: Context, order: StageOrder): Promise<StageReport> {
  const stager = stagerOf(ctx);
  const { size } = await stat(order.filePath);
  const worker =
    stager.idleWorker ??
    startWorker("stage", import.meta.url, {
      resourceLimits: WORKER_LIMITS,
    });
  stager.idleWorker = null;
  try {
    worker.postMessage(order);
    const [{ report, problem }] = await once(worker, "message", { signal: ctx.server.stopping });
    if (size <= SMALL_FILE_BYTES) stager.idleWorker = worker;
    if (problem) throw new FileError(problem.code, problem.data);
    return report;
  } catch (error) {
    throw rootCause(error).code === "ERR_WORKER_OUT_OF_MEMORY"
      ? new FileError("IMPORT_WORKBOOK_TOO_LARGE")
      : error;
  } finally {
    if (!stager.idleWorker) await worker.terminate();
  }
}

/** Stages a file off the event loop, one file at a time so that memory stays bounded. */
export function stageInWorker(ctx: Context, order: StageOrder): Promise<StageReport> {
  const stager = stagerOf(ctx);
  const staged = stager.lastTurn.then(() => runWorker(ctx, order));
  stager.lastTurn = Promise.allSettled([staged]).then(() => null);
  return staged;
}
