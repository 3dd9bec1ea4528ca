import { randomUUID } from "node:crypto";
import type { StatementLine } from "@car-auction/contract/wallet-staff";
import type { InvoiceLine } from "@car-auction/rules/invoice";
import { addTransaction, appendEntry } from "../features/wallet/deposits";
import { createInvoice } from "../features/wallet/service";
import type { InvoiceRow } from "../features/wallet/tables";
import type { Context } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";
import { addCar } from "./cars";

/** Adds a top-up that is already confirmed, with no notification. */
export function fundDeposit(ctx: Context, userId: string, amount: number): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const topUp = await addTransaction(tx, {
      userId,
      amount,
      type: "topup",
      method: "bank",
      status: "confirmed",
    });
    await appendEntry(tx, topUp, amount);
  });
}

/** A won car with its open invoice: the price and a $500 fee. No bid stands behind it. */
export async function addInvoice(ctx: Context, userId: string, price = 3000): Promise<InvoiceRow> {
  const car = await addCar(ctx, userId, { price });
  const items: InvoiceLine[] = [
    { key: "bid", amount: price },
    { key: "auctionFee", amount: 500 },
  ];
  return inTransaction(ctx, (tx) =>
    createInvoice(tx, { userId, carId: car.id, carName: car.name, winPrice: price, items }),
  );
}

/** A line of a bank statement, with a reference that was never used. */
export function statementLine(amount: number): StatementLine {
  return { amount, bankReference: randomUUID().toUpperCase() };
}
