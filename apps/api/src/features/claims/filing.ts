import type { DelayEvidence, NewClaim, NewMessage } from "@car-auction/contract/claim";
import {
  CLAIM_LIMITS,
  DAMAGE_AREAS,
  DAYS_TO_REOPEN,
  isClosed,
  MISSING_ITEMS,
  reopenDeadline,
  wholeDaysBetween,
} from "@car-auction/rules/claims";
import { and, eq, gt } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { refusal } from "../../platform/errors";
import { describeCar, lockCar, requireLiveCar } from "../cars/service";
import type { CarRow } from "../cars/tables";
import { withoutRepeatsOf } from "../media/service";
import { type ClaimMessageRow, type ClaimRow, claimMessages, claims } from "./tables";
import { acceptMessage, appendEntry, findSent, getClaim, listMessages, lockClaim } from "./thread";

async function delayEvidenceOf(tx: Tx, car: CarRow): Promise<DelayEvidence> {
  const { stage, stageAt, events } = await describeCar(tx, car);
  return { stage, events, daysInStage: wholeDaysBetween(stageAt, tx.clock.now()) };
}

/** What the form says besides its words and photos, with the evidence that its type calls for. */
async function factsOf(
  tx: Tx,
  car: CarRow,
  { type, amount, areas, missingItems }: NewClaim,
): Promise<Pick<ClaimRow, "type" | "amount" | "areas" | "missingItems" | "delay">> {
  return {
    type,
    amount: amount ?? null,
    areas: DAMAGE_AREAS.filter((area) => type === "damage" && areas.includes(area)),
    missingItems: MISSING_ITEMS.filter(
      (item) => type === "missing_item" && missingItems.includes(item),
    ),
    delay: type === "delay" ? await delayEvidenceOf(tx, car) : null,
  };
}

/** The first try arrived but its answer was lost. What the draft gained since joins the claim. */
async function amendClaim(tx: Tx, car: CarRow, id: string, form: NewClaim): Promise<ClaimRow> {
  const claim = await lockClaim(tx, id);
  const said = (await listMessages(tx, id)).filter(({ from }) => from === "user");
  const text = said.some((message) => message.text === form.description) ? "" : form.description;
  const shown = said.flatMap(({ photoIds }) => photoIds);
  const photos = await withoutRepeatsOf(tx, shown, form.photos);
  if (text !== "" || photos.length > 0) await writeToStaff(tx, claim.userId, { id, text, photos });
  if (!isClosed(claim.status)) {
    await tx.db
      .update(claims)
      .set(await factsOf(tx, car, form))
      .where(eq(claims.id, id));
    announce(tx, [claim.userId, STAFF], "claims");
  }
  return getClaim(tx, id);
}

export async function fileClaim(tx: Tx, userId: string, form: NewClaim): Promise<ClaimRow> {
  const { description, photos } = form;
  const car = requireLiveCar(await lockCar(tx, form.carId, userId));
  const earlier = await tx.db.select().from(claims).where(eq(claims.carId, car.id));
  const repeated = earlier.find((claim) => claim.clientId === form.clientId);
  if (repeated) return amendClaim(tx, car, repeated.id, form);
  if (earlier.length >= CLAIM_LIMITS.perCar) {
    throw refusal("TOO_MANY_CLAIMS", { limit: CLAIM_LIMITS.perCar });
  }
  const now = tx.clock.now();
  const claim = only(
    await tx.db
      .insert(claims)
      .values({
        userId,
        carId: car.id,
        carName: car.name,
        clientId: form.clientId,
        description,
        ...(await factsOf(tx, car, form)),
        status: "open",
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
  );
  const opening = await acceptMessage(tx, claim, userId, { text: description, photos });
  return (await appendEntry(tx, claim, { from: "user", ...opening })).claim;
}

export async function writeToStaff(
  tx: Tx,
  userId: string,
  written: NewMessage,
): Promise<ClaimMessageRow> {
  const claim = await lockClaim(tx, written.id, userId);
  const sent = await findSent(tx, written);
  if (sent) return sent;
  const accepted = await acceptMessage(tx, claim, userId, written);
  return (await appendEntry(tx, claim, { from: "user", ...accepted })).message;
}

export async function reopenClaim(
  tx: Tx,
  userId: string,
  { id, text }: { id: string; text: string },
): Promise<ClaimRow> {
  const claim = await lockClaim(tx, id, userId);
  const deadline = reopenDeadline(claim);
  if (!isClosed(claim.status)) throw refusal("CLAIM_NOT_CLOSED");
  if (!deadline) throw refusal("CLAIM_REOPENED_BEFORE");
  if (tx.clock.now() > deadline) throw refusal("CLAIM_REOPEN_TOO_LATE", { days: DAYS_TO_REOPEN });
  return (await appendEntry(tx, claim, { from: "user", status: "open", text })).claim;
}

/** Takes a position, so that a reply which arrives meanwhile stays unread. */
export async function markRead(
  tx: Tx,
  userId: string,
  { id, position }: { id: string; position: number },
): Promise<void> {
  const claim = await lockClaim(tx, id, userId);
  const readThrough = Math.min(position, claim.messageCount);
  if (readThrough <= claim.readThrough) return;
  const unread = await tx.db.$count(
    claimMessages,
    and(
      eq(claimMessages.claimId, id),
      eq(claimMessages.from, "staff"),
      gt(claimMessages.position, readThrough),
    ),
  );
  await tx.db.update(claims).set({ readThrough, unread }).where(eq(claims.id, id));
  announce(tx, userId, "claims");
}
