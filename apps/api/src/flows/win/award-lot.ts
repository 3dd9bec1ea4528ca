import { lotName } from "@car-auction/rules/lot";
import { type Book, saveBook } from "../../features/bids/service";
import type { BidRow } from "../../features/bids/tables";
import { invoiceLinesFor } from "../../features/calculator/service";
import { cancelCar, createCar, findCarOfBid } from "../../features/cars/service";
import { notify } from "../../features/notifications/service";
import { createInvoice, lockDeposit, voidInvoicesOfCar } from "../../features/wallet/service";
import type { Tx } from "../../platform/context";
import { found } from "../../platform/errors";
import { mailDesk } from "../desk/mail";

/**
 * Makes a bid won, with its one car and its one invoice. `others` are the lot's other bids as the
 * sale leaves them.
 */
export async function awardLot(
  tx: Tx,
  book: Book,
  winner: BidRow,
  price: number,
  others: BidRow[] = [],
): Promise<BidRow> {
  const { lot } = book;
  const { userId, rateVersionId, quotedAs } = winner;
  await lockDeposit(tx, userId);
  const saved = await saveBook(tx, book, [...others, { ...winner, status: "won", price }]);

  const car = await createCar(tx, { userId, bidId: winner.id, lot, price });
  const { lines, needsShipping } = await invoiceLinesFor(tx, {
    rateVersionId,
    lot: { ...lot, ...quotedAs },
    price,
  });
  const invoice = await createInvoice(tx, {
    userId,
    carId: car.id,
    carName: lotName(lot),
    winPrice: price,
    items: lines,
  });
  await notify(tx, {
    userId,
    type: "won",
    notice: "won",
    params: { car: lotName(lot), price, total: invoice.total, dueAt: invoice.dueAt.toISOString() },
    link: `/invoices/${invoice.id}`,
  });
  if (needsShipping) await mailDesk(tx, "needsShipping", [{ lot, amount: price }]);
  return found(saved.find(({ id }) => id === winner.id));
}

/** Takes a win's car off the lists and voids its invoices. What was paid goes to the deposit. */
export async function undoPurchase(tx: Tx, winner: BidRow, reason: string): Promise<void> {
  const car = found(await findCarOfBid(tx, winner.id));
  await voidInvoicesOfCar(tx, car.id, reason);
  await cancelCar(tx, car.id);
}
