import { onlineManager } from "@tanstack/react-query";
import { authHeaders } from "./credentials";
import { serverUrl } from "./origin";

const askedAhead = new Map<string, Promise<Response>>();

/** Starts a read that the app is about to make. */
export function askAhead(path: string): void {
  const answer = fetch(path, { headers: authHeaders() });
  answer.catch(() => {});
  askedAhead.set(serverUrl(path), answer);
}

export async function send(request: Request, init: RequestInit): Promise<Response> {
  const early = request.method === "GET" ? askedAhead.get(request.url) : undefined;
  askedAhead.delete(request.url);
  const response = await (early ?? fetch(request, init));
  // Whatever was not claimed at the start would be stale by the time of a refresh.
  askedAhead.clear();
  return response;
}

/** TanStack Query follows the browser's own events, but assumes that a page opens online. */
export function watchConnection(): void {
  onlineManager.setOnline(navigator.onLine);
}
