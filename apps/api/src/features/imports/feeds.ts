import { Readable } from "node:stream";
import { MINUTE, SECOND } from "@car-auction/rules/time";
import { SOURCES, type Source } from "@car-auction/rules/vocabulary";
import { spendAllowance } from "../../platform/allowances";
import type { Context } from "../../platform/context";
import type { Sweep } from "../../platform/sweeps";
import { FileError } from "../../platform/tables-in/problem";
import {
  acceptFile,
  type ImportOrder,
  receiveFile,
  recordFailure,
  refuseIfTooLarge,
} from "./intake";
import { publishWaiting } from "./publisher";

const DOWNLOAD_TIME = 10 * MINUTE;

/** It holds a member key: never log it, store it, or pass on an error that might quote it. */
export function feedUrl({ config }: Context, source: Source): string | undefined {
  return source === "A" ? config.LOT_FEED_A_URL : config.LOT_FEED_B_URL;
}

async function download(
  ctx: Context,
  url: string,
  order: ImportOrder,
  signal: AbortSignal,
): Promise<void> {
  const { ok, status, headers, body } = await fetch(url, { signal }).catch(() => {
    throw new FileError("IMPORT_FEED_UNREACHABLE");
  });
  if (!ok || !body) throw new FileError("IMPORT_FEED_REFUSED", { status });
  refuseIfTooLarge(Number(headers.get("content-length")));
  const file = await receiveFile(ctx, () => Readable.from(body));
  const modified = new Date(headers.get("last-modified") ?? "");
  await acceptFile(ctx, file, {
    ...order,
    writtenAt: modified < ctx.clock.now() ? modified : undefined,
  });
}

/** A feed is the auction's whole listing. */
async function importFeed(ctx: Context, source: Source, url: string): Promise<void> {
  const order: ImportOrder = { source, origin: "feed", full: true };
  const ended = new AbortController();
  const end = (): void => ended.abort();
  const deadline = setTimeout(end, DOWNLOAD_TIME);
  ctx.server.stopping.addEventListener("abort", end, { signal: ended.signal });
  try {
    await download(ctx, url, order, ended.signal);
  } catch (error) {
    if (ctx.server.stopping.aborted) return;
    if (!(error instanceof FileError)) throw error;
    ctx.log.warn({ source, problem: error.problem }, "lot feed failed");
    await recordFailure(ctx, order, error.problem);
  } finally {
    clearTimeout(deadline);
    end();
  }
  await publishWaiting(ctx);
}

export const fetchFeeds: Sweep = {
  name: "fetch-lot-feeds",
  everyMillis: 20 * SECOND,
  async run(ctx) {
    for (const source of SOURCES) {
      const url = feedUrl(ctx, source);
      if (!url || ctx.server.stopping.aborted) continue;
      const turn = {
        key: `lot-feed ${source}`,
        limit: 1,
        windowMillis: ctx.config.LOT_FEED_MINUTES * MINUTE,
      };
      const isTaken = await spendAllowance(ctx, turn);
      if (!isTaken) await importFeed(ctx, source, url);
    }
  },
};
