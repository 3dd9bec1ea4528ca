import type { Hono } from "hono";
import type { Context } from "./context";
import type { Job } from "./jobs";
import type { Sweep } from "./sweeps";

/** Everything that one part of the contract adds to the server. */
export interface Area {
  routes?: object;
  staffRoutes?: object;
  /** Plain HTTP routes under `/api`, for bytes rather than JSON. They go ahead of the contract's. */
  http?(app: Hono, ctx: Context): void;
  jobs?: Job[];
  sweeps?: Sweep[];
  /** Runs before the server answers: load caches and listen to channels. */
  start?(ctx: Context): unknown;
  /** Runs once, in one transaction, when the demo first starts. */
  seedDemo?(ctx: Context): Promise<unknown>;
}
