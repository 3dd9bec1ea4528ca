import type { Claim, ClaimMessage, ClaimSummary } from "@car-auction/contract/claim";
import { claimNumber, reopenDeadline } from "@car-auction/rules/claims";
import type { Context } from "../../platform/context";
import { describeCar, getCar } from "../cars/service";
import { mediaUrl } from "../media/service";
import type { ClaimMessageRow, ClaimRow } from "./tables";
import { listMessages } from "./thread";

export function toSummary(row: ClaimRow): ClaimSummary {
  return {
    ...row,
    number: claimNumber(row.sequence),
    replyDueAt: row.replyDueAt?.toISOString() ?? null,
    reopenUntil: reopenDeadline(row)?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toMessage(ctx: Context, row: ClaimMessageRow): ClaimMessage {
  return { ...row, photos: row.photoIds.map((id) => mediaUrl(ctx, id)), at: row.at.toISOString() };
}

export async function describeClaim(ctx: Context, row: ClaimRow): Promise<Claim> {
  const messages = (await listMessages(ctx, row.id)).map((message) => toMessage(ctx, message));
  return {
    ...row,
    ...toSummary(row),
    messages,
    photos: messages[0]?.photos ?? [],
    car: await describeCar(ctx, await getCar(ctx, row.carId)),
  };
}
