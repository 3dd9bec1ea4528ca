import type { TransactionType } from "@car-auction/contract/money";
import type { StatementLine } from "@car-auction/contract/wallet-staff";
import { refundableOf } from "@car-auction/rules/deposit";
import { splitPayment } from "@car-auction/rules/invoice";
import { and, eq } from "drizzle-orm";
import { logStaffAction } from "../../features/audit/service";
import { type Notice, notify } from "../../features/notifications/service";
import {
  addTransaction,
  announceMoney,
  appendEntry,
  lockDeposit,
} from "../../features/wallet/deposits";
import { invoiceNumber, lockInvoice } from "../../features/wallet/invoices";
import { invoiceNotice, walletNotice } from "../../features/wallet/notices";
import { type TransactionRow, transactions } from "../../features/wallet/tables";
import type { Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found, refusal, rootCause } from "../../platform/errors";
import { readMoney } from "./money";
import { requireUnpaid, reviseInvoice } from "./settle";

const UNIQUE_VIOLATION = "23505";

/** Reads it again under its buyer's lock, so that of two staff deciding it one comes second. */
async function lockTransaction(
  tx: Tx,
  id: string,
  type?: TransactionType,
): Promise<TransactionRow> {
  const read = (): Promise<TransactionRow[]> =>
    tx.db
      .select()
      .from(transactions)
      .where(and(eq(transactions.id, id), type && eq(transactions.type, type)));
  await lockDeposit(tx, found((await read())[0]).userId);
  return only(await read());
}

async function decide(
  tx: Tx,
  request: TransactionRow,
  verdict: Partial<Pick<TransactionRow, "status" | "amount" | "bankReference" | "reason">>,
): Promise<TransactionRow> {
  if (request.status !== "pending") throw refusal("PAYMENT_ALREADY_DECIDED");
  const changes = { ...verdict, decidedAt: tx.clock.now() };
  try {
    await tx.db.update(transactions).set(changes).where(eq(transactions.id, request.id));
  } catch (error) {
    if (rootCause(error).code !== UNIQUE_VIOLATION) throw error;
    throw refusal("BANK_REFERENCE_USED", { bankReference: verdict.bankReference });
  }
  announceMoney(tx, request.userId);
  return { ...request, ...changes };
}

async function creditTopUp(tx: Tx, topUp: TransactionRow): Promise<Notice[]> {
  await appendEntry(tx, topUp, topUp.amount);
  return [walletNotice(topUp.userId, "topUpConfirmed", { amount: topUp.amount })];
}

/** Money that arrives for an invoice which no longer needs it goes to the deposit. */
async function creditInvoice(
  tx: Tx,
  payment: TransactionRow,
  invoiceId: string,
): Promise<Notice[]> {
  const invoice = await lockInvoice(tx, invoiceId);
  const { applied, surplus } = splitPayment(invoice, payment.amount);
  const notices: Notice[] = [];
  if (applied > 0) {
    const revised = await reviseInvoice(tx, invoice, { paidAmount: invoice.paidAmount + applied });
    const notice = revised.status === "paid" ? "invoicePaid" : "invoicePartlyPaid";
    notices.push(invoiceNotice(revised, notice, { amount: applied }));
  }
  if (surplus > 0) {
    await appendEntry(tx, payment, surplus);
    notices.push(invoiceNotice(invoice, "invoiceSurplus", { amount: surplus }));
  }
  return notices;
}

async function payOutRefund(tx: Tx, refund: TransactionRow): Promise<Notice[]> {
  const { userId, amount, requestedAmount } = refund;
  if (amount > (requestedAmount ?? 0)) throw refusal("REFUND_ABOVE_REQUEST", { requestedAmount });
  // Bids and wins since the request may need the money. Other waiting refunds get their own check.
  const refundable = refundableOf({ ...(await readMoney(tx, userId)), pendingRefunds: 0 });
  if (amount > refundable) throw refusal("REFUND_TOO_LARGE", { refundable });
  await appendEntry(tx, refund, -amount);
  return [walletNotice(userId, "refundConfirmed", { amount })];
}

function moveMoney(tx: Tx, confirmed: TransactionRow): Promise<Notice[]> {
  if (confirmed.invoiceId) return creditInvoice(tx, confirmed, confirmed.invoiceId);
  return confirmed.type === "refund" ? payOutRefund(tx, confirmed) : creditTopUp(tx, confirmed);
}

function logDecision(
  tx: Tx,
  staffId: string,
  verdict: "confirmed" | "rejected",
  { id, userId, type, amount, reference, bankReference, reason }: TransactionRow,
): Promise<void> {
  const kind = type === "topup" || type === "refund" ? type : "payment";
  return logStaffAction(tx, {
    staffId,
    action: `staff.wallet.actions.${verdict}.${kind}`,
    subjectId: id,
    buyerId: userId,
    details: { amount, reference, bankReference, reason },
  });
}

/** Confirms a top-up, a bank payment or a refund. The same confirmation again changes nothing. */
export async function confirmTransaction(
  tx: Tx,
  staffId: string,
  { id, amount, bankReference }: StatementLine & { id: string },
  type?: TransactionType,
): Promise<TransactionRow> {
  const request = await lockTransaction(tx, id, type);
  if (request.bankReference === bankReference && request.amount === amount) return request;

  const confirmed = await decide(tx, request, { status: "confirmed", amount, bankReference });
  await notify(tx, await moveMoney(tx, confirmed));
  await logDecision(tx, staffId, "confirmed", confirmed);
  return confirmed;
}

export async function rejectTransaction(
  tx: Tx,
  staffId: string,
  { id, reason }: { id: string; reason: string },
): Promise<TransactionRow> {
  const request = await lockTransaction(tx, id);
  if (request.status === "rejected" && request.reason === reason) return request;

  const rejected = await decide(tx, request, { status: "rejected", reason });
  const { userId, amount, type } = rejected;
  const notice = type === "refund" ? "refundRejected" : "transferRejected";
  await notify(tx, walletNotice(userId, notice, { amount, reason }));
  await logDecision(tx, staffId, "rejected", rejected);
  return rejected;
}

/** Books a transfer that is on the bank's statement although the buyer never declared it. */
export async function recordTransfer(
  tx: Tx,
  staffId: string,
  target: { userId: string } | { invoiceId: string },
  { amount, bankReference }: StatementLine,
): Promise<TransactionRow> {
  const purpose =
    "invoiceId" in target
      ? await paymentFor(tx, target.invoiceId)
      : { userId: target.userId, type: "topup" as const };
  const { id } = await addTransaction(tx, {
    ...purpose,
    amount,
    method: "bank",
    status: "pending",
  });
  return confirmTransaction(tx, staffId, { id, amount, bankReference });
}

async function paymentFor(
  tx: Tx,
  invoiceId: string,
): Promise<Pick<TransactionRow, "userId" | "type" | "invoiceId" | "reference">> {
  const invoice = requireUnpaid(await lockInvoice(tx, invoiceId));
  const reference = invoiceNumber(invoice);
  return { userId: invoice.userId, type: "invoice_payment", invoiceId, reference };
}
