import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { waitFor } from "@testing-library/react-native";
import { keysUnder } from "@/lib/account-storage";
import { api } from "@/lib/api";
import { keepOffline, offlineCacheOf } from "@/lib/offline-cache";
import { useSession } from "@/lib/session";

test("browsing many lots does not push the buyer's own records out of the offline cache", async () => {
  useSession.setState({ user: { id: "buyer" } });
  const queryClient = new QueryClient({ defaultOptions: { queries: keepOffline } });
  const car = api.cars.get.queryKey({ input: { id: "car" } });
  queryClient.setQueryData(car, { name: "2019 Toyota RAV4" }, { updatedAt: Date.now() - 60_000 });
  for (let number = 0; number < 200; number++) {
    queryClient.setQueryData(api.lots.get.queryKey({ input: { id: `A-${number}` } }), {});
  }
  await persistQueryClientSave({ queryClient, ...offlineCacheOf("buyer") });
  await waitFor(async () => expect(await keysUnder("account:buyer")).toHaveLength(150), {
    timeout: 20_000,
  });

  const reopened = new QueryClient();
  await persistQueryClientRestore({ queryClient: reopened, ...offlineCacheOf("buyer") });
  expect(reopened.getQueryData(car)).toEqual({ name: "2019 Toyota RAV4" });
});
