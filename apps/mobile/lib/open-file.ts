import { openBrowserAsync } from "expo-web-browser";
import { serverUrl } from "./origin";

/** Opens a PDF, by its signed path, in the system's viewer. */
export async function openFile(signedPath: string): Promise<void> {
  await openBrowserAsync(serverUrl(signedPath));
}
