import type { NewMessage } from "@car-auction/contract/claim";
import { CLAIM_LIMITS, claimNumber, isClosed } from "@car-auction/rules/claims";
import { eq } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { listStaff } from "../account/service";
import type { UserRow } from "../account/tables";
import { logStaffAction, type StaffAction } from "../audit/service";
import { type Notice, notify } from "../notifications/service";
import { lockDeposit, postToDeposit } from "../wallet/service";
import { type ClaimMessageRow, type ClaimRow, claimNotes, claims } from "./tables";
import { acceptMessage, appendEntry, findSent, getClaim, lockClaim } from "./thread";

function log(
  tx: Tx,
  staff: UserRow,
  claim: ClaimRow,
  action: StaffAction["action"],
  details: Record<string, unknown> = {},
): Promise<void> {
  return logStaffAction(tx, {
    staffId: staff.id,
    action,
    subjectId: claim.id,
    buyerId: claim.userId,
    details: { number: claimNumber(claim.sequence), ...details },
  });
}

function tellBuyer(
  tx: Tx,
  claim: ClaimRow,
  notice: Notice["notice"],
  params: Notice["params"] = {},
): Promise<void> {
  return notify(tx, {
    userId: claim.userId,
    type: "claimReply",
    notice,
    params: { car: claim.carName, number: claimNumber(claim.sequence), ...params },
    link: `/claims/${claim.id}`,
  });
}

/** Whoever first works on a claim takes it into review, and takes it on unless someone has. */
async function takeUp(tx: Tx, staff: UserRow, claim: ClaimRow): Promise<ClaimRow> {
  if (isClosed(claim.status)) throw refusal("CLAIM_CLOSED");
  if (claim.status !== "open") return claim;
  await tx.db
    .update(claims)
    .set({ assigneeId: claim.assigneeId ?? staff.id })
    .where(eq(claims.id, claim.id));
  await log(tx, staff, claim, "staff.claims.actions.reviewed");
  return (await appendEntry(tx, claim, { from: "staff", status: "in_review" })).claim;
}

export async function reviewClaim(tx: Tx, staff: UserRow, id: string): Promise<ClaimRow> {
  return takeUp(tx, staff, await lockClaim(tx, id));
}

export async function replyToBuyer(
  tx: Tx,
  staff: UserRow,
  written: NewMessage,
): Promise<ClaimMessageRow> {
  const locked = await lockClaim(tx, written.id);
  const sent = await findSent(tx, written);
  if (sent) return sent;
  const accepted = await acceptMessage(tx, locked, staff.id, written);
  const claim = await takeUp(tx, staff, locked);
  const { message } = await appendEntry(tx, claim, { from: "staff", ...accepted });
  await log(tx, staff, claim, "staff.claims.actions.replied");
  await tellBuyer(tx, claim, "claimReply");
  return message;
}

export async function resolveClaim(
  tx: Tx,
  staff: UserRow,
  { id, text, credit }: { id: string; text: string; credit?: number | null },
): Promise<ClaimRow> {
  if (credit) {
    if (!staff.staffRoles.includes("finance")) throw refusal("ROLE_REQUIRED", { role: "finance" });
    await lockDeposit(tx, (await getClaim(tx, id)).userId);
  }
  const claim = await takeUp(tx, staff, await lockClaim(tx, id));
  if (credit) {
    if (claim.credit) throw refusal("CLAIM_ALREADY_CREDITED", { amount: claim.credit });
    await postToDeposit(tx, {
      userId: claim.userId,
      amount: credit,
      reference: claimNumber(claim.sequence),
      reason: claim.carName,
    });
    await log(tx, staff, claim, "staff.claims.actions.credited", { amount: credit });
    await tellBuyer(tx, claim, "claimCredited", { amount: credit });
  } else {
    await log(tx, staff, claim, "staff.claims.actions.resolved");
    await tellBuyer(tx, claim, "claimResolved");
  }
  return (await appendEntry(tx, claim, { from: "staff", status: "resolved", text, credit })).claim;
}

export async function rejectClaim(
  tx: Tx,
  staff: UserRow,
  { id, reason }: { id: string; reason: string },
): Promise<ClaimRow> {
  const claim = await takeUp(tx, staff, await lockClaim(tx, id));
  await log(tx, staff, claim, "staff.claims.actions.rejected");
  await tellBuyer(tx, claim, "claimRejected");
  return (await appendEntry(tx, claim, { from: "staff", status: "rejected", text: reason })).claim;
}

export async function assignClaim(
  tx: Tx,
  staff: UserRow,
  { id, assigneeId }: { id: string; assigneeId: string | null },
): Promise<void> {
  const claim = await lockClaim(tx, id);
  const assignee = (await listStaff(tx)).find((member) => member.id === assigneeId);
  if (assigneeId && !assignee) throw refusal("CLAIM_ASSIGNEE_NOT_STAFF");
  await tx.db.update(claims).set({ assigneeId }).where(eq(claims.id, id));
  announce(tx, STAFF, "claims");
  const action = assignee ? "staff.claims.actions.assigned" : "staff.claims.actions.unassigned";
  await log(tx, staff, claim, action, { email: assignee?.email });
}

export async function addNote(
  tx: Tx,
  staff: UserRow,
  { id, text }: { id: string; text: string },
): Promise<void> {
  const claim = await lockClaim(tx, id);
  if ((await tx.db.$count(claimNotes, eq(claimNotes.claimId, id))) >= CLAIM_LIMITS.notes) {
    throw refusal("CLAIM_NOTES_FULL", { limit: CLAIM_LIMITS.notes });
  }
  await tx.db
    .insert(claimNotes)
    .values({ claimId: id, authorId: staff.id, text, at: tx.clock.now() });
  announce(tx, STAFF, "claims");
  await log(tx, staff, claim, "staff.claims.actions.noted");
}
