import { MINUTE } from "@car-auction/rules/time";
import { AwsClient } from "aws4fetch";
import type { Config } from "../platform/config";
import type { FileStore } from "./files";

/** `toRefusal` answers 503 for this code. */
function storeFailure(cause: string): Error {
  return Object.assign(new Error(`The S3 store failed: ${cause}`), { code: "STORE_AWAY" });
}

export function s3Store(bucketUrl: string, config: Config): FileStore {
  const client = new AwsClient({
    service: "s3",
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID ?? "",
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? "",
    retries: 2,
  });
  const bucket = bucketUrl.replace(/\/+$/, "");

  /** The answer's bytes, or null if the key does not exist. A missing bucket is a failure. */
  async function send(
    method: string,
    path: string,
    body?: Uint8Array,
  ): Promise<Buffer<ArrayBuffer> | null> {
    const init = {
      method,
      body: body && new Uint8Array(body),
      signal: AbortSignal.timeout(MINUTE),
    };
    const reply = await client.fetch(`${bucket}/${path}`, init).catch((error) => {
      throw storeFailure(error.cause?.code ?? error.message);
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const code = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1];
    if (code === "NoSuchKey") return null;
    throw storeFailure(`${reply.status} ${code ?? reply.statusText}`);
  }

  return {
    put: async (key, bytes) => void (await send("PUT", key, bytes)),
    get: (key) => send("GET", key),
    remove: async (key) => void (await send("DELETE", key)),
    async list() {
      const keys: string[] = [];
      const query = new URLSearchParams({ "list-type": "2" });
      for (;;) {
        const page = String(await send("GET", `?${query}`));
        // The server's own keys hold nothing that XML escapes.
        for (const [key] of page.matchAll(/(?<=<Key>)[\w./-]*\w(?=<\/Key>)/g)) keys.push(key);
        const next = /<NextContinuationToken>([^<]+)</.exec(page)?.[1];
        if (!next) return keys;
        query.set("continuation-token", next);
      }
    },
  };
}
