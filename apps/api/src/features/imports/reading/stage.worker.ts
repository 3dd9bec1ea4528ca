import { parentPort, workerData } from "node:worker_threads";
import { FileError } from "../../../platform/tables-in/problem";
import { stageFile } from "./stage";

try {
  parentPort?.postMessage({ report: await stageFile(workerData) });
} catch (error) {
  if (!(error instanceof FileError)) throw error;
  parentPort?.postMessage({ problem: error.problem });
}
