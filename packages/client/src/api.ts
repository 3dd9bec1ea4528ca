import { SECOND } from "@car-auction/rules/time";
import { createORPCClient } from "@orpc/client";
import type { AnyContractRouter, ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import { createTanstackQueryUtils, type RouterUtils } from "@orpc/tanstack-query";
import { QueryClient } from "@tanstack/react-query";

/** After this, the screen's spinner gives way to a retry. */
const PATIENCE = 15 * SECOND;

export interface CallContext {
  idempotencyKey?: string;
}

interface Connection {
  origin: string;
  headers(): Record<string, string>;
  fetch?(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  onSessionRefused(): void;
}

export type Api<Contract extends AnyContractRouter> = RouterUtils<
  ContractRouterClient<Contract, CallContext>
>;

export function createApi<Contract extends AnyContractRouter>(
  contract: Contract,
  connection: Connection,
): Api<Contract> {
  const link = new OpenAPILink<CallContext>(contract, {
    url: `${connection.origin}/api`,
    headers: ({ context }) => ({
      ...connection.headers(),
      "idempotency-key": context.idempotencyKey,
    }),
    async fetch(request, _init, { signal }) {
      const limit = new AbortController();
      signal?.addEventListener("abort", () => limit.abort());
      const isUpload = request.headers.get("content-type")?.startsWith("multipart/");
      const timer = isUpload ? undefined : setTimeout(() => limit.abort(), PATIENCE);
      try {
        const response = await (connection.fetch ?? fetch)(request, { signal: limit.signal });
        if (response.status === 401) connection.onSessionRefused();
        return response;
      } finally {
        clearTimeout(timer);
      }
    },
  });
  return createTanstackQueryUtils(
    createORPCClient<ContractRouterClient<Contract, CallContext>>(link),
  );
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The change stream refreshes data, so it need not go stale quickly.
      queries: { staleTime: 30 * SECOND, retry: false },
      // The default would hold a bid or payment made offline and send it later.
      mutations: { networkMode: "always" },
    },
  });
}
