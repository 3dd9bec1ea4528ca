import type { ErrorCode } from "@car-auction/contract/errors";
import { and, eq, isNull, ne } from "drizzle-orm";
import { anonymizeUser } from "../../features/account/service";
import type { UserRow } from "../../features/account/tables";
import { readHeld } from "../../features/bids/service";
import { savedQuotes } from "../../features/calculator/tables";
import { cars } from "../../features/cars/tables";
import { claims } from "../../features/claims/tables";
import { notificationPrefs, notifications } from "../../features/notifications/tables";
import { savedSearches } from "../../features/saved-searches/tables";
import { lockDeposit, readStanding } from "../../features/wallet/service";
import { watchItems, watchSettings } from "../../features/watchlist/tables";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";

const PERSONAL_TABLES = [
  watchItems,
  watchSettings,
  savedSearches,
  savedQuotes,
  notifications,
  notificationPrefs,
];

async function obstacleTo(tx: Tx, { id, staffRoles }: UserRow): Promise<ErrorCode | null> {
  if (staffRoles.length > 0) return "ACCOUNT_IS_STAFF";
  if ((await readHeld(tx, id)) > 0) return "ACCOUNT_HAS_BIDS";
  const { owed, balance, pendingTopUps } = await readStanding(tx, id);
  if (owed > 0) return "ACCOUNT_HAS_INVOICES";
  if (balance + pendingTopUps > 0) return "ACCOUNT_HAS_MONEY";
  if (
    await tx.db.$count(
      cars,
      and(eq(cars.userId, id), isNull(cars.cancelledAt), ne(cars.stage, "delivered")),
    )
  )
    return "ACCOUNT_HAS_CARS";
  if (await tx.db.$count(claims, and(eq(claims.userId, id), isNull(claims.closedAt))))
    return "ACCOUNT_HAS_CLAIMS";
  return null;
}

/** Removes the person. Records of money and purchases stay, for the books, under no name. */
export async function closeAccount(tx: Tx, user: UserRow): Promise<void> {
  await lockDeposit(tx, user.id);
  const obstacle = await obstacleTo(tx, user);
  if (obstacle) throw refusal(obstacle);
  for (const table of PERSONAL_TABLES) await tx.db.delete(table).where(eq(table.userId, user.id));
  await anonymizeUser(tx, user.id);
}
