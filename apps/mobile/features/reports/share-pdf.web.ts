import { serverUrl } from "@/lib/origin";

/** Shares the file itself, because its link expires. A browser that cannot share saves it. */
export async function sharePdf(signedPath: string, name: string): Promise<void> {
  const response = await fetch(serverUrl(signedPath));
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  const file = new File([await response.blob()], name, { type: "application/pdf" });
  if (navigator.canShare?.({ files: [file] })) {
    await navigator.share({ files: [file] }).catch((error: Error) => {
      // Closing the share sheet rejects too.
      if (error.name !== "AbortError") throw error;
    });
    return;
  }
  Object.assign(document.createElement("a"), {
    href: serverUrl(signedPath),
    download: name,
  }).click();
}
