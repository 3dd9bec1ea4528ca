import type { Notification, NotificationType } from "@car-auction/contract/notifications";
import type { NoticeName } from "@car-auction/locales";
import { announce } from "../../platform/changes";
import type { Tx } from "../../platform/context";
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

/** Writes notifications in the transaction of their cause, in one statement however many. */
export async function notify(tx: Tx, notices: Notice | Notice[]): Promise<void> {
  const batch = [notices].flat();
  if (batch.length === 0) return;
  const { rows } = await tx.connection.query<{ id: string; userId: string }>(
    `INSERT INTO notifications (user_id, type, notice, params, link, once_key, created_at)
     SELECT "userId", type, notice, params, link, "onceKey", $2 FROM json_to_recordset($1)
       AS given("userId" uuid, type text, notice text, params jsonb, link text, "onceKey" text)
     ON CONFLICT DO NOTHING RETURNING id, user_id AS "userId"`,
    [JSON.stringify(batch), tx.clock.now()],
  );
  announce(
    tx,
    rows.map((row) => row.userId),
    "notifications",
  );
  await queuePushes(
    tx,
    rows.map((row) => row.id),
  );
}
