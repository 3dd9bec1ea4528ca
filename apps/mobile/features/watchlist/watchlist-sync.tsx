import { useAction, useErrorText } from "@car-auction/client";
import { toast } from "@car-auction/ui";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { api } from "@/lib/api";
import { useUser } from "@/lib/current-user";
import { keepOutboxOnDevice } from "./outbox";
import { useWatchSettings, watchlistQuery } from "./queries";
import { sendOutbox } from "./sender";

/** Tells the server this device's zone, which decides what counts as night for reminders. */
function useReportedZone(): void {
  const { data: saved, isFetchedAfterMount, dataUpdatedAt } = useWatchSettings();
  const reported = useRef<string>(null);
  const { mutate } = useAction(api.watchlist.changeSettings);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each fresh read looks at the zone again
  useEffect(() => {
    const timeZone = getCalendars()[0]?.timeZone;
    // Once for each zone, or two devices in different zones would correct each other without end.
    if (!saved || !isFetchedAfterMount || !timeZone || reported.current === timeZone) return;
    reported.current = timeZone;
    if (saved.timeZone !== timeZone) mutate({ timeZone });
  }, [saved, isFetchedAfterMount, dataUpdatedAt, mutate]);
}

/** Keeps the watchlist loaded for the stars and for reading offline, and sends changes to it. */
export function WatchlistSync(): ReactNode {
  const { id: userId } = useUser();
  const queryClient = useQueryClient();
  const errorText = useErrorText();
  const showRefusal = useEffectEvent((error: unknown) => toast(errorText(error), { failed: true }));

  useQuery(watchlistQuery);
  useReportedZone();
  useEffect(() => sendOutbox(queryClient, (error) => showRefusal(error)), [queryClient]);
  useEffect(() => keepOutboxOnDevice(userId), [userId]);
  return null;
}
