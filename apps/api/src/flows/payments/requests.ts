import { and, eq } from "drizzle-orm";
import { attachUploads } from "../../features/media/service";
import { addTransaction, lockDeposit } from "../../features/wallet/deposits";
import { invoiceNumber, lockInvoice } from "../../features/wallet/invoices";
import { type TransactionRow, transactions } from "../../features/wallet/tables";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { readMoney } from "./money";
import { requireUnpaid } from "./settle";

const MAX_PENDING = 20;

interface Transfer {
  amount: number;
  receiptUrl?: string | null;
}

type Purpose = Pick<TransactionRow, "type"> &
  Partial<Pick<TransactionRow, "invoiceId" | "reference">>;

/** Files something for staff to confirm. No balance changes until they do. */
async function fileRequest(
  tx: Tx,
  userId: string,
  { amount, receiptUrl }: Transfer,
  purpose: Purpose,
): Promise<TransactionRow> {
  await lockDeposit(tx, userId);
  const pending = and(eq(transactions.userId, userId), eq(transactions.status, "pending"));
  if ((await tx.db.$count(transactions, pending)) >= MAX_PENDING) {
    throw refusal("TOO_MANY_PENDING", { limit: MAX_PENDING });
  }
  const [receiptId] = await attachUploads(tx, userId, receiptUrl ? [receiptUrl] : [], {
    accept: "any",
  });
  return addTransaction(tx, {
    ...purpose,
    userId,
    amount,
    requestedAmount: amount,
    receiptId,
    method: "bank",
    status: "pending",
  });
}

export function declareTopUp(tx: Tx, userId: string, transfer: Transfer): Promise<TransactionRow> {
  return fileRequest(tx, userId, transfer, { type: "topup" });
}

export async function declareBankPayment(
  tx: Tx,
  userId: string,
  invoiceId: string,
  transfer: Transfer,
): Promise<TransactionRow> {
  const invoice = requireUnpaid(await lockInvoice(tx, invoiceId, userId));
  return fileRequest(tx, userId, transfer, {
    type: "invoice_payment",
    invoiceId,
    reference: invoiceNumber(invoice),
  });
}

export async function requestRefund(
  tx: Tx,
  userId: string,
  amount: number,
): Promise<TransactionRow> {
  await lockDeposit(tx, userId);
  const { refundable } = await readMoney(tx, userId);
  if (amount > refundable) throw refusal("REFUND_TOO_LARGE", { refundable });
  return fileRequest(tx, userId, { amount }, { type: "refund" });
}
