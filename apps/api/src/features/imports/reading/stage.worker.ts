import { parentPort } from "node:worker_threads";
import { FileError } from "../../../platform/tables-in/problem";
import { type StageOrder, stageFile } from "./stage";

parentPort?.on("message", async (order: StageOrder) => {
  try {
    parentPort?.postMessage({ report: await stageFile(order) });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    parentPort?.postMessage({ problem: error.problem });
  }
});
