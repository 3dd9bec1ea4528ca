import { SECOND } from "@car-auction/rules/time";
import { createORPCErrorFromJson, isORPCErrorJson } from "@orpc/client";
import { authHeaders } from "@/lib/credentials";
import { serverUrl } from "@/lib/origin";
import { forgetSession } from "@/lib/session";

/** A slow upload may take minutes; one that makes no progress for this long has stalled. */
const STALLED_AFTER = 30 * SECOND;

/** `POST /media` through XMLHttpRequest, because fetch reports no progress. Returns the URL. */
export function sendFile(part: Blob, onProgress: (share: number) => void): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const keepWaiting = (): void => {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => request.abort(), STALLED_AFTER);
    };

    request.open("POST", serverUrl("/api/media"));
    request.responseType = "json";
    for (const [name, value] of Object.entries(authHeaders()))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      if (total > 0) onProgress(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(watchdog);
      const { status, response } = request;
      if (status === 401) void forgetSession();
      if (status === 200 && response?.url) resolve(response.url);
      else if (isORPCErrorJson(response)) reject(createORPCErrorFromJson(response));
      else reject(new Error("The upload got no answer"));
    };

    const form = new FormData();
    form.append("file", part);
    keepWaiting();
    request.send(form);
  });
}
