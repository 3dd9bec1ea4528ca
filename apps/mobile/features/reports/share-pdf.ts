import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { serverUrl } from "@/lib/origin";

/** Shares the file itself, because its link expires within minutes. */
export async function sharePdf(signedPath: string, name: string): Promise<void> {
  const file = await File.downloadFileAsync(serverUrl(signedPath), new File(Paths.cache, name), {
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
