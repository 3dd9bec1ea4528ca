import { onlineManager } from "@tanstack/react-query";

export function send(request: Request, init: RequestInit): Promise<Response> {
  return fetch(request, init);
}

/** TanStack Query follows the browser's own events, but assumes that a page opens online. */
export function watchConnection(): void {
  onlineManager.setOnline(navigator.onLine);
}
