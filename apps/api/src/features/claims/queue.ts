import type { ClaimQueueQuery, ClaimView, QueuedClaim } from "@car-auction/contract/claims-staff";
import { and, desc, eq, isNull, lt, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { readPage } from "../../platform/database/orm";
import { type UserRow, users } from "../account/tables";
import { carSearch } from "../cars/service";
import { cars } from "../cars/tables";
import { type ClaimRow, claims } from "./tables";
import { toSummary } from "./views";

export function toQueued(ctx: Context, claim: ClaimRow, buyer: UserRow): QueuedClaim {
  return {
    ...toSummary(claim),
    buyer,
    assigneeId: claim.assigneeId,
    waitingSince: claim.waitingSince?.toISOString() ?? null,
    overdue: claim.replyDueAt !== null && claim.replyDueAt < ctx.clock.now(),
  };
}

function inView(ctx: Context, view: ClaimView): SQL | undefined {
  if (view === "all") return undefined;
  if (view === "active") return isNull(claims.closedAt);
  if (view !== "overdue") return eq(claims.status, view);
  return and(isNull(claims.closedAt), lt(claims.replyDueAt, ctx.clock.now()));
}

function assignedTo(assignee: string): SQL {
  return assignee === "none" ? isNull(claims.assigneeId) : eq(claims.assigneeId, assignee);
}

export async function readQueue(
  ctx: Context,
  { view, type, assignee, buyerId, query = "", page }: ClaimQueueQuery,
): Promise<{ items: QueuedClaim[]; hasMore: boolean }> {
  const isArchive = view === "resolved" || view === "rejected" || view === "all";
  const order = isArchive ? [desc(claims.updatedAt)] : [claims.waitingSince, claims.updatedAt];
  const { items, hasMore } = await readPage(
    ctx.db
      .select({ claim: claims, buyer: users })
      .from(claims)
      .innerJoin(users, eq(users.id, claims.userId))
      .innerJoin(cars, eq(cars.id, claims.carId))
      .where(
        and(
          inView(ctx, view),
          type && eq(claims.type, type),
          assignee ? assignedTo(assignee) : undefined,
          buyerId ? eq(claims.userId, buyerId) : undefined,
          carSearch(query, sql`'CL-' || ${claims.sequence}`),
        ),
      )
      .orderBy(...order, claims.sequence),
    page,
  );
  return { items: items.map(({ claim, buyer }) => toQueued(ctx, claim, buyer)), hasMore };
}
