import { createQueryClient } from "@car-auction/client";
import { KitRoot, useColors, useIsDark } from "@car-auction/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useState } from "react";
import { useLoadedLocale } from "@/lib/languages";
import { restoreSession, useSession } from "@/lib/session";
import { watchConnection } from "@/lib/transport";
import { later } from "./later";
import { SignedInShell } from "./signed-in-shell";

const WelcomeScreen = later("WelcomeScreen");
const ProfileSetupScreen = later("ProfileSetupScreen");

watchConnection();

function SystemBars({ onBlue }: { onBlue: boolean }): ReactNode {
  const { page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return <StatusBar style={useIsDark() || onBlue ? "light" : "dark"} />;
}

/** Sign-in is shown in place of the routes, so a shared link still opens once it is done. */
export function AppRoot(): ReactNode {
  const { restored, user, language } = useSession();
  const locale = useLoadedLocale(restored ? language : null);
  const [visitorQueries] = useState(createQueryClient);
  useEffect(() => void restoreSession(), []);
  if (!locale) return null;

  const isBuyer = Boolean(user?.name && user.phone);
  return (
    <KitRoot locale={locale} theme={user?.theme ?? "system"}>
      <SystemBars onBlue={!isBuyer} />
      {user && isBuyer ? (
        <SignedInShell key={user.id} user={user} />
      ) : (
        <QueryClientProvider client={visitorQueries}>
          {user ? <ProfileSetupScreen user={user} /> : <WelcomeScreen />}
        </QueryClientProvider>
      )}
    </KitRoot>
  );
}
