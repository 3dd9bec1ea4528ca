import { Worker, type WorkerOptions } from "node:worker_threads";
import { runsFromSource } from "./paths";

/** Starts `<name>.worker.ts`, which sits beside the module whose `import.meta.url` is given. */
export function startWorker(name: string, beside: string, options: WorkerOptions = {}): Worker {
  if (!runsFromSource) return new Worker(new URL(`${name}.worker.js`, import.meta.url), options);

  const source = JSON.stringify(new URL(`${name}.worker.ts`, beside).href);
  const loader = `import("tsx/esm/api").then((tsx) => tsx.register() && import(${source}));`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}
