import { randomUUID } from "node:crypto";
import type { Notification, NotificationType } from "@car-auction/contract/notifications";
import type { NoticeName } from "@car-auction/locales";
import { announce } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { queuePushes } from "./pushes";

export interface Notice {
  userId: string;
  type: NotificationType;
  notice: NoticeName;
  params: Notification["params"];
  link: string;
  /** A second notice to the same user with this key is dropped. */
  onceKey?: string;
}

/** Ids that differ only at the end sit together in their index, which makes a large batch cheaper. */
function withIds(notices: Notice[]): (Notice & { id: string })[] {
  const stem = randomUUID().slice(0, -6);
  return notices.map((notice, at) => ({ id: stem + at.toString(16).padStart(6, "0"), ...notice }));
}

/** Writes notifications in the transaction of their cause, in one statement however many. */
export async function notify(tx: Tx, notices: Notice | Notice[]): Promise<void> {
  const batch = withIds([notices].flat());
  if (batch.length === 0) return;
  const { rows } = await tx.connection.query<{ ids: string[] | null }>(
    `WITH written AS (
       INSERT INTO notifications (id, user_id, type, notice, params, link, once_key, created_at)
       SELECT id, "userId", type, notice, params, link, "onceKey", $2 FROM jsonb_to_recordset($1)
         AS given(id uuid, "userId" uuid, type text, notice text, params jsonb, link text, "onceKey" text)
       ON CONFLICT (user_id, once_key) DO NOTHING RETURNING id
     ) SELECT json_agg(id) AS ids FROM written`,
    [JSON.stringify(batch), tx.clock.now()],
  );
  const written = new Set(only(rows).ids);
  announce(
    tx,
    batch.filter(({ id }) => written.has(id)).map(({ userId }) => userId),
    "notifications",
  );
  await queuePushes(tx, [...written]);
}
