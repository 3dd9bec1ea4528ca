import type { Invoice, Transaction } from "@car-auction/contract/money";
import type { UserRow } from "../../features/account/tables";
import { toInvoice } from "../../features/wallet/invoice-list";
import type { InvoiceRow, TransactionRow } from "../../features/wallet/tables";
import { readTransaction } from "../../features/wallet/transaction-list";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";

export function answerWithTransaction(
  ctx: Context,
  step: (tx: Tx) => Promise<TransactionRow>,
): Promise<Transaction> {
  return inTransaction(ctx, async (tx) => readTransaction(tx, (await step(tx)).id));
}

export async function answerWithInvoice(
  ctx: Context,
  caller: UserRow,
  step: (tx: Tx) => Promise<InvoiceRow>,
): Promise<Invoice> {
  return toInvoice(ctx, await inTransaction(ctx, step), caller.language);
}
