import type { Translate } from "@car-auction/locales";
import { toast } from "@car-auction/ui";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

/** Opens the share sheet; a browser without one copies the text. */
export async function shareText(message: string, t: Translate): Promise<void> {
  if (Platform.OS === "web" && !navigator.share) {
    if (await setStringAsync(message)) toast(t("common.copied"));
    return;
  }
  // Closing a browser's share sheet rejects.
  await Share.share({ message }).catch(() => {});
}
