import type { Claim } from "@car-auction/contract/claim";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { newId } from "@/features/media/new-id";
import { discardPhotos, uploadedUrls } from "@/features/media/uploads";
import { api } from "@/lib/api";
import { useKeptValue } from "./kept-value";

export interface Writing {
  text: string;
  photoIds: string[];
}

export interface Unsent extends Writing {
  clientId: string;
}

const BLANK: Writing = { text: "", photoIds: [] };
const EMPTY: { writing: Writing; unsent: Unsent[] } = { writing: BLANK, unsent: [] };

export interface Outbox {
  writing: Writing;
  write(changes: Partial<Writing>): void;
  /** Written, but not in the thread yet. They outlast a restart, and then wait for a retry. */
  unsent: Unsent[];
  tries: Record<string, { sending: boolean; error?: unknown }>;
  send(): void;
  retry(message: Unsent): void;
  drop(message: Unsent): void;
}

export function useOutbox(id: string, claim: Claim | undefined): Outbox {
  const queryClient = useQueryClient();
  const [{ writing, unsent } = EMPTY, update] = useKeptValue(`claim-outbox:${id}`, EMPTY);
  const [tries, setTries] = useState<Outbox["tries"]>({});
  const lastInLine = useRef(Promise.resolve());
  const hasArrived = ({ clientId }: Unsent): boolean =>
    claim?.messages.some((message) => message.clientId === clientId) ?? false;

  function drop({ clientId, photoIds }: Unsent): void {
    update((kept) => ({ ...kept, unsent: kept.unsent.filter((one) => one.clientId !== clientId) }));
    discardPhotos(photoIds);
  }
  // The thread is the proof of delivery, whether or not the answer to the send came back.
  useEffect(() => unsent.filter(hasArrived).forEach(drop));

  function retry({ clientId, text, photoIds }: Unsent): void {
    const note = (state: Outbox["tries"][string]): void =>
      setTries((known) => ({ ...known, [clientId]: state }));
    note({ sending: true });
    lastInLine.current = lastInLine.current
      .then(async () => {
        const photos = await uploadedUrls(photoIds);
        const sent = await api.claims.send.call(
          { id, clientId, text, photos },
          { context: { idempotencyKey: [clientId, ...photos].join(" ") } },
        );
        queryClient.setQueryData(api.claims.get.queryKey({ input: { id } }), (shown) =>
          shown?.messages.some(({ position }) => position === sent.position) === false
            ? { ...shown, messages: [...shown.messages, sent] }
            : shown,
        );
        void queryClient.invalidateQueries({ queryKey: api.claims.key() });
      })
      .catch((error) => note({ sending: false, error }));
  }

  return {
    writing,
    write: (changes) => update((kept) => ({ ...kept, writing: { ...kept.writing, ...changes } })),
    unsent: unsent.filter((message) => !hasArrived(message)),
    tries,
    send() {
      const message = { ...writing, text: writing.text.trim(), clientId: newId() };
      update((kept) => ({ writing: BLANK, unsent: [...kept.unsent, message] }));
      retry(message);
    },
    retry,
    drop,
  };
}
