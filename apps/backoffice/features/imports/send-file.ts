import type { ImportResult } from "@car-auction/contract/imports-staff";
import type { Source } from "@car-auction/rules/vocabulary";
import { ORPCError } from "@orpc/client";
import { AUTH_HEADERS, forgetSession } from "@/lib/api";

export interface LotFile {
  file: File;
  source: Source;
  full: boolean;
}

/** Sends with `XMLHttpRequest`, since `fetch` cannot tell how much has gone. */
export function sendLotFile(
  { file, source, full }: LotFile,
  onSent: (share: number) => void,
): Promise<ImportResult> {
  const form = new FormData();
  form.set("source", source);
  form.set("full", String(full));
  form.set("file", file);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", "/api/staff/lots/import");
    for (const [name, value] of Object.entries(AUTH_HEADERS)) request.setRequestHeader(name, value);
    request.responseType = "json";
    request.upload.onprogress = ({ loaded, total }) => onSent(loaded / total);
    request.onloadend = () => {
      const { status, response } = request;
      if (status === 401) forgetSession();
      if (status === 200 && response) resolve(response);
      else if (response?.code)
        reject(new ORPCError(response.code, { status, data: response.data }));
      else reject(new Error("No answer"));
    };
    request.send(form);
  });
}
