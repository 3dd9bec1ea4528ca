import { type Logger, pino } from "pino";
import type { Config } from "./config";
import { rootCause } from "./errors";

export type { Logger };

/** The ORM's wrapper quotes a query's values, which may be secrets, so only its cause is kept. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  return { type: cause.name, code: cause.code, message: cause.message, stack: cause.stack };
}

export function createLogger(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: describeError } });
}
