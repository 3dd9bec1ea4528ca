import { createQueryClient, useChangeStream } from "@car-auction/client";
import type { User } from "@car-auction/contract/account";
import { SheetBanner, useColors } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BuyingPowerBanner } from "@/features/buying-power/banner";
import { PushBridge } from "@/features/notifications/push-bridge";
import { WatchlistSync } from "@/features/watchlist/watchlist-sync";
import { api } from "@/lib/api";
import { CurrentUser } from "@/lib/current-user";
import { offlineCacheOf } from "@/lib/offline-cache";
import { rememberUser } from "@/lib/session";
import { later } from "./later";

const BidSheet = later("BidSheet", { quiet: true });
const SHEET_BANNER = <BuyingPowerBanner inSheet />;

function LiveUpdates(): ReactNode {
  useChangeStream(api.system.events);
  const profile = useQuery(api.account.me.queryOptions()).data;
  useEffect(() => void (profile && rememberUser(profile)), [profile]);
  return null;
}

/** One query cache per account, with the max bid pinned above every screen. */
export function SignedInShell({ user }: { user: User }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [offlineCache] = useState(() => offlineCacheOf(user.id));
  const { top, left, right } = useSafeAreaInsets();
  const { page } = useColors();
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
      <CurrentUser value={user}>
        <SheetBanner value={SHEET_BANNER}>
          <View
            role="main"
            className="flex-1"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
          >
            <View className="w-full max-w-column self-center px-4 pb-1 pt-2">
              <BuyingPowerBanner />
            </View>
            <Stack
              screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
            />
          </View>
          <BidSheet />
          <LiveUpdates />
          <PushBridge />
          <WatchlistSync />
        </SheetBanner>
      </CurrentUser>
    </PersistQueryClientProvider>
  );
}
