import { useOnline, useT } from "@car-auction/client";
import type { Claim } from "@car-auction/contract/claim";
import { announceToReader } from "@car-auction/ui";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, useSyncExternalStore } from "react";
import { api } from "@/lib/api";

const followFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/**
 * Marks the thread read while it is in front of the buyer. Returns the position of the first entry
 * that was new on this visit, which keeps its mark until they leave.
 */
export function useReading({ id, messages, readThrough, unread }: Claim): number | undefined {
  const t = useT();
  const queryClient = useQueryClient();
  const online = useOnline();
  const inFront = useSyncExternalStore(followFocus, () => focusManager.isFocused());
  const [marked, setMarked] = useState<number>();
  const firstUnread = messages.find(
    ({ from, position }) => from === "staff" && position > readThrough,
  )?.position;
  const position = messages.at(-1)?.position ?? 0;

  useFocusEffect(
    useCallback(() => {
      if (unread === 0 || !online || !inFront) return;
      setMarked((earlier) => earlier ?? firstUnread);
      announceToReader(t("claims.thread.newReply"));
      api.claims.markRead.call({ id, position }).then(
        () => queryClient.invalidateQueries({ queryKey: api.claims.key() }),
        // It stays unread, and the next visit marks it.
        () => {},
      );
    }, [id, position, unread, firstUnread, online, inFront, queryClient, t]),
  );
  return marked ?? firstUnread;
}
