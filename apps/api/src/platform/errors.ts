import { ERROR_STATUSES, type ErrorCode } from "@car-auction/contract/errors";
import { localeOf } from "@car-auction/locales/all";
import { ORPCError, ValidationError } from "@orpc/server";

export type Refusal = ORPCError<string, unknown>;

/** An API error. `data` fills in the code's message, here in English and again in the app. */
export function refusal(code: ErrorCode, data: Record<string, unknown> = {}): Refusal {
  const message = localeOf("en").lookUp(`errors.${code}`, data) ?? code;
  return new ORPCError(code, { status: ERROR_STATUSES[code], message, data });
}

/** The record, or a 404. Someone else's record must look the same as none. */
export function found<Row>(row: Row | null | undefined, code: ErrorCode = "NOT_FOUND"): Row {
  if (row === null || row === undefined) throw refusal(code);
  return row;
}

export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
// PostgreSQL's class 22: a value that a column cannot hold, such as text with a NUL in it.
const UNSTORABLE_VALUE = /^22/;
const STORAGE_AWAY = /^(STORE_AWAY|ECONNREFUSED|ECONNRESET|EPIPE|08|57P0)/;
const CONNECTION_LOST = /Connection terminated|timeout exceeded|is not queryable/;

/** What the caller is told about any thrown value. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof ORPCError && error.code in ERROR_STATUSES) return error;
  if (error instanceof ORPCError && error.status < 500) {
    const issues = error.cause instanceof ValidationError ? error.cause.issues : [];
    return refusal("INVALID_INPUT", {
      issues: issues
        .slice(0, 20)
        .map(({ path = [], message }) => ({ path: path.join("."), message })),
    });
  }
  const { code = "", message, name } = rootCause(error);
  if (name === "SyntaxError" && message.includes("JSON")) return refusal("INVALID_INPUT");
  if (OUT_OF_SPACE.test(code)) return refusal("STORAGE_FULL");
  if (UNSTORABLE_VALUE.test(code)) return refusal("INVALID_INPUT");
  if (STORAGE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return refusal("UNAVAILABLE");
  }
  return refusal("INTERNAL");
}
