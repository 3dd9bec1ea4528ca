import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@car-auction/rules/time";
import type { Hono } from "hono";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "../platform/context";
import { refusal } from "../platform/errors";
import { countDueJobs } from "../platform/jobs";
import { hashesMatch } from "../platform/signed-urls";

const DATABASE_PATIENCE = 3 * SECOND;

/** For a load balancer: unlike `/health`, it fails while the database is away. */
export function serveReadiness(app: Hono, ctx: Context): void {
  app.get("/api/ready", async (c) => {
    const databaseAnswers = await Promise.race([
      ctx.connection.query("SELECT 1").catch(() => false),
      sleep(DATABASE_PATIENCE, false, { ref: false }),
    ]);
    if (!databaseAnswers || ctx.server.stopping.aborted) throw refusal("UNAVAILABLE");
    return c.json({ ok: true }, 200, { "cache-control": "no-store" });
  });
}

/** Prometheus metrics for whoever holds `METRICS_TOKEN`. Without one, nothing is collected. */
export function serveMetrics(app: Hono, ctx: Context): void {
  const token = ctx.config.METRICS_TOKEN;
  if (!token) return;
  const register = new Registry();
  collectDefaultMetrics({ register });
  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers: [register],
      async collect() {
        this.set(await read());
      },
    });
  const { pool } = ctx.server;
  gauge("database_waiting", "Queries waiting for a connection", () => pool.waitingCount);
  gauge("jobs_due", "Jobs running or due", () => countDueJobs(ctx).catch(() => Number.NaN));
  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time to answer an API request",
    labelNames: ["method", "status"],
    registers: [register],
  });

  app.use("/api/*", async (c, next) => {
    const finish = durations.startTimer({ method: c.req.method });
    await next();
    finish({ status: c.res.status });
  });
  app.get("/api/metrics", async (c) => {
    if (!hashesMatch(`Bearer ${token}`, c.req.header("authorization") ?? "")) {
      throw refusal("NOT_FOUND");
    }
    return c.text(await register.metrics(), 200, { "content-type": register.contentType });
  });
}
