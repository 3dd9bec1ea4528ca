import { useOnline } from "@car-auction/client";
import { QueryFallback } from "@car-auction/ui";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { keepWebsiteOffline } from "@/lib/offline-website";
import type { LaterOptions, LaterParts } from "./later";

const useDownload = create<{ parts?: LaterParts; error: unknown; isFetching: boolean }>(() => ({
  error: null,
  isFetching: false,
}));

async function download(): Promise<void> {
  const { parts, isFetching } = useDownload.getState();
  if (parts || isFetching) return;
  useDownload.setState({ isFetching: true });
  try {
    useDownload.setState({ parts: await import("./later-parts"), error: null, isFetching: false });
    keepWebsiteOffline();
  } catch (error) {
    useDownload.setState({ error, isFetching: false });
  }
}

export function useLaterParts(wanted: boolean): void {
  const online = useOnline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: reconnecting tries again
  useEffect(() => {
    if (wanted) requestAnimationFrame(() => setTimeout(download));
  }, [wanted, online]);
}

function Waiting(): ReactNode {
  const { error, isFetching } = useDownload();
  const online = useOnline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: reconnecting tries again
  useEffect(() => void download(), [online]);
  // A reload, because a newer release may have replaced the file.
  const refetch = async (): Promise<void> => location.reload();
  return (
    <QueryFallback query={{ data: undefined, dataUpdatedAt: 0, error, isFetching, refetch }} />
  );
}

export function later(name: keyof LaterParts, { quiet }: LaterOptions = {}): ComponentType {
  return function Later(props: object): ReactNode {
    const Part = useDownload(({ parts }) => parts?.[name]) as ComponentType | undefined;
    if (Part) return <Part {...props} />;
    return quiet ? null : <Waiting />;
  };
}
