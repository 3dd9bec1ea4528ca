import { ORPCError } from "@orpc/client";
import { useLocale } from "./locale";

/** The API's code, or `NETWORK` when no answer of ours came. */
export function errorCodeOf(error: unknown): string {
  return error instanceof ORPCError ? error.code : "NETWORK";
}

export function errorDataOf(error: unknown): Record<string, unknown> {
  return (error instanceof ORPCError && error.data) || {};
}

/** The server refused, so the call certainly changed nothing. */
export function wasRefused(error: unknown): boolean {
  return error instanceof ORPCError && error.status < 500;
}

export function useErrorText(): (error: unknown) => string {
  const { t, lookUp } = useLocale();
  return (error) =>
    lookUp(`errors.${errorCodeOf(error)}`, errorDataOf(error)) ?? t("errors.UNAVAILABLE");
}
