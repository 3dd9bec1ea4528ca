import { serverNow, useErrorText } from "@car-auction/client";
import { hasExpired, mediaIdOf } from "@car-auction/rules/media";
import { MINUTE } from "@car-auction/rules/time";
import { useQuery } from "@tanstack/react-query";
import { toast } from "../toast";

/** How an app reaches private files. */
export interface MediaLinks {
  origin: string;
  fresh(mediaId: string): Promise<{ url: string }>;
  /** Shows a signed path in the system's viewer. */
  open(path: string): unknown;
}

/** The id of a file whose URL has run out, as the URLs on a cached screen do. */
function staleIdOf(url: string): string | null {
  return hasExpired(url, serverNow()) ? mediaIdOf(url) : null;
}

export function useFreshUrl(links: MediaLinks, url: string): string {
  const staleId = staleIdOf(url);
  const link = useQuery({
    queryKey: ["media-link", staleId],
    queryFn: () => links.fresh(staleId ?? ""),
    enabled: staleId !== null,
    staleTime: 5 * MINUTE,
  });
  return link.data?.url ?? url;
}

export function useOpenMedia(links: MediaLinks): (url: string) => Promise<void> {
  const errorText = useErrorText();
  return async (url) => {
    const staleId = staleIdOf(url);
    try {
      await links.open(staleId ? (await links.fresh(staleId)).url : url);
    } catch (error) {
      toast(errorText(error), { failed: true });
    }
  };
}
