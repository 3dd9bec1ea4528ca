import { and, eq, or } from "drizzle-orm";
import { signedIn } from "../../features/account/guard";
import { getUser } from "../../features/account/service";
import { findOwnerOfReference, readReference } from "../../features/wallet/deposits";
import { listInvoices, pdfUrlOf, toInvoice } from "../../features/wallet/invoice-list";
import { getInvoice } from "../../features/wallet/invoices";
import { transactions } from "../../features/wallet/tables";
import { listTransactions } from "../../features/wallet/transaction-list";
import { inTransaction } from "../../platform/database/transaction";
import { answerWithInvoice, answerWithTransaction } from "./answers";
import { addInvoiceLine, cancelInvoice, discountInvoice, recordInvoice } from "./billing";
import { confirmTransaction, recordTransfer, rejectTransaction } from "./decisions";
import { readMoney } from "./money";
import { adjustDeposit, changePause, listUncoveredBuyers } from "./oversight";
import { chargeToDeposit } from "./settle";

const routes = signedIn.staff.wallet;

export const walletStaffRoutes = {
  transactions: routes.transactions.handler(({ context: { ctx }, input }) => {
    const { status, type, buyerId, invoiceId, reference, page } = input;
    const where = and(
      status && eq(transactions.status, status),
      type && eq(transactions.type, type),
      invoiceId ? eq(transactions.invoiceId, invoiceId) : undefined,
      reference
        ? or(eq(transactions.reference, reference), eq(transactions.bankReference, reference))
        : undefined,
    );
    return listTransactions(ctx, where, {
      page,
      oldestFirst: status === "pending",
      userId: buyerId,
    });
  }),

  confirmTopUp: routes.confirmTopUp.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => confirmTransaction(tx, user.id, input, "topup")),
  ),

  confirm: routes.confirm.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => confirmTransaction(tx, user.id, input)),
  ),

  reject: routes.reject.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => rejectTransaction(tx, user.id, input)),
  ),

  recordTopUp: routes.recordTopUp.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, async (tx) => {
      const userId = await findOwnerOfReference(tx, input.reference);
      return recordTransfer(tx, user.id, { userId }, input);
    }),
  ),

  money: routes.money.handler(async ({ context: { ctx }, input }) => {
    const { id } = await getUser(ctx, input.buyerId);
    return { ...(await readMoney(ctx, id)), reference: await readReference(ctx, id) };
  }),

  adjust: routes.adjust.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => adjustDeposit(tx, user.id, input)),
  ),

  pause: routes.pause.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => changePause(tx, user.id, input.buyerId, input.reason));
    return { ok: true as const };
  }),

  resume: routes.resume.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => changePause(tx, user.id, input.buyerId, null));
    return { ok: true as const };
  }),

  uncovered: routes.uncovered.handler(async ({ context: { ctx } }) => ({
    items: await listUncoveredBuyers(ctx),
  })),

  invoices: routes.invoices.handler(({ context: { ctx, user }, input }) =>
    listInvoices(ctx, input, user.language),
  ),

  invoice: routes.invoice.handler(async ({ context: { ctx, user }, input }) => {
    const invoice = await getInvoice(ctx, input.id);
    return {
      ...toInvoice(ctx, invoice, user.language),
      pdfUrl: pdfUrlOf(ctx, invoice.id),
      buyer: await getUser(ctx, invoice.userId),
      forPurchase: invoice.winPrice !== null,
    };
  }),

  recordInvoice: routes.recordInvoice.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => recordInvoice(tx, user.id, input)),
  ),

  addLine: routes.addLine.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => addInvoiceLine(tx, user.id, input)),
  ),

  discount: routes.discount.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => discountInvoice(tx, user.id, input)),
  ),

  recordPayment: routes.recordPayment.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => recordTransfer(tx, user.id, { invoiceId: input.id }, input)),
  ),

  charge: routes.charge.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => chargeToDeposit(tx, user.id, input.id)),
  ),

  cancelInvoice: routes.cancelInvoice.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => cancelInvoice(tx, user.id, input)),
  ),
};
