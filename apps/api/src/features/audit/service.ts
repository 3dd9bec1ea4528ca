import type { MessageKey } from "@car-auction/locales";
import type { Tx } from "../../platform/context";
import { staffActions } from "./tables";

export interface StaffAction {
  staffId: string;
  /** The text that the log shows, filled in from `details`. */
  action: Extract<MessageKey, `staff.${string}.actions.${string}`>;
  subjectId?: string;
  buyerId?: string;
  details?: Record<string, unknown>;
}

/** Every staff write calls this in its own transaction. */
export async function logStaffAction(tx: Tx, entry: StaffAction): Promise<void> {
  await tx.db.insert(staffActions).values({ ...entry, at: tx.clock.now() });
}
