import { MINUTE } from "@car-auction/rules/time";
import type { ReactNode } from "react";

/** Spread into a query whose answer holds signed links, which last ten minutes at the least. */
export const keepLinksFresh = { refetchInterval: 5 * MINUTE };

export function FileLink({ url, text }: { url: string; text: string }): ReactNode {
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      className="self-start py-1 font-strong text-sm text-deep underline"
    >
      {text}
    </a>
  );
}
