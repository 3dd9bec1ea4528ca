import { Platform } from "react-native";

/** The server. The website is served by it; a phone build is given its address. */
export const ORIGIN =
  Platform.OS === "web"
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:8787");

/** The API gives photos and files as paths. */
export function serverUrl(path: string): string {
  return ORIGIN + path;
}
