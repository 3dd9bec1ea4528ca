import { createHash } from "node:crypto";
import { after, DAY, HOUR } from "@car-auction/rules/time";
import { and, eq, lt } from "drizzle-orm";
import type { Context, Tx } from "./context";
import { only } from "./database/orm";
import { inTransaction } from "./database/transaction";
import { refusal } from "./errors";
import type { Sweep } from "./sweeps";
import { idempotencyKeys } from "./tables";

const KEPT_FOR = 7 * DAY;
const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

/** Runs `work` once per key and stores its answer in the same transaction, for any repeat. */
export function oncePerKey(
  ctx: Context,
  call: { userId: string; key: string; request: unknown },
  work: (tx: Tx) => Promise<unknown>,
): Promise<unknown> {
  const { userId } = call;
  const key = sha256(call.key);
  const requestHash = sha256(JSON.stringify(call.request));
  const thisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

  return inTransaction(ctx, async (tx) => {
    const { rowCount } = await tx.db
      .insert(idempotencyKeys)
      .values({ userId, key, requestHash, createdAt: tx.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const earlier = only(await tx.db.select().from(idempotencyKeys).where(thisKey));
      if (earlier.requestHash !== requestHash) throw refusal("IDEMPOTENCY_KEY_REUSED");
      return earlier.response;
    }
    const response = await work(tx);
    await tx.db.update(idempotencyKeys).set({ response }).where(thisKey);
    return response;
  });
}

export const dropOldIdempotencyKeys: Sweep = {
  name: "drop-old-idempotency-keys",
  everyMillis: HOUR,
  run: (ctx) =>
    ctx.db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, after(ctx.clock.now(), -KEPT_FOR))),
};
