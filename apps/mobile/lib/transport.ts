import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { fetch as streamingFetch } from "expo/fetch";
import { AppState } from "react-native";
import { serverUrl } from "./origin";

/** React Native's own fetch cannot stream, which the change stream needs. */
export function send(request: Request, { signal }: { signal: AbortSignal }): Promise<Response> {
  return request.url.endsWith("/api/events")
    ? streamingFetch(request.url, { headers: request.headers, signal })
    : fetch(request, { signal });
}

/** Tells the data layer when the phone goes offline or the app comes back to the front. */
export function watchConnection(): void {
  // NetInfo's default probe is a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl("/api/health"),
    reachabilityMethod: "GET",
    reachabilityTest: async ({ status }) => status === 200,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
