import type { AreaName } from "@car-auction/contract/buyer";
import {
  type QueryKey,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { useRef } from "react";
import type { CallContext } from "./api";
import { wasRefused } from "./errors";
import { areaOf, refreshAreas } from "./refresh";

interface Procedure<Input, Output> {
  call(input: Input, options: { context: CallContext }): Promise<Output>;
  key(): QueryKey;
}

interface ActionOptions<Input, Output> {
  /** Areas to refetch besides the procedure's own. */
  refresh?: AreaName[];
  onSuccess?(output: Output, input: Input): unknown;
  onError?(error: Error, input: Input): unknown;
}

export type Action<Input, Output> = UseMutationResult<Output, Error, Input>;

/** Keys are per user, so they need to be unique but not secret. */
const newKey = (): string => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/**
 * A write. The same input keeps its idempotency key until the server has answered, so a double
 * tap or a retry after a lost reply acts once.
 */
export function useAction<Input, Output>(
  procedure: Procedure<Input, Output>,
  { refresh = [], onSuccess, onError }: ActionOptions<Input, Output> = {},
): Action<Input, Output> {
  const queryClient = useQueryClient();
  const unanswered = useRef(new Map<string, string>()).current;
  const fingerprint = (input: Input): string => JSON.stringify(input ?? null);

  return useMutation({
    mutationFn(input: Input) {
      const idempotencyKey = unanswered.get(fingerprint(input)) ?? newKey();
      unanswered.set(fingerprint(input), idempotencyKey);
      return procedure.call(input, { context: { idempotencyKey } });
    },
    onSuccess(output, input) {
      unanswered.delete(fingerprint(input));
      void refreshAreas(queryClient, [areaOf(procedure.key()), ...refresh]);
      return onSuccess?.(output, input);
    },
    onError(error, input) {
      if (wasRefused(error)) unanswered.delete(fingerprint(input));
      return onError?.(error, input);
    },
  });
}
