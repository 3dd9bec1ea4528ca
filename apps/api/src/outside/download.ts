import { SECOND } from "@car-auction/rules/time";

export interface Download {
  status: number;
  bytes: Buffer;
}

/** A bounded GET. It follows no redirect, which could lead off the allowed hosts. */
export async function download(url: URL | string, maxBytes: number): Promise<Download> {
  const reply = await fetch(url, { redirect: "error", signal: AbortSignal.timeout(8 * SECOND) });
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (reply.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`The reply is over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return { status: reply.status, bytes: Buffer.concat(chunks) };
}
