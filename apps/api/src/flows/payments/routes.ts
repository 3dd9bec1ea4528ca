import { signedIn } from "../../features/account/guard";
import { readBankDetails } from "../../features/settings/service";
import { readReference } from "../../features/wallet/deposits";
import { listInvoices, toInvoiceDetail } from "../../features/wallet/invoice-list";
import { getInvoice } from "../../features/wallet/invoices";
import { listHistory } from "../../features/wallet/transaction-list";
import { answerWithInvoice, answerWithTransaction } from "./answers";
import { readMoney } from "./money";
import { declareBankPayment, declareTopUp, requestRefund } from "./requests";
import { payFromDeposit } from "./settle";

const routes = signedIn.wallet;

export const walletRoutes = {
  get: routes.get.handler(async ({ context: { ctx, user } }) => ({
    ...(await readMoney(ctx, user.id)),
    invoices: (await listInvoices(ctx, { buyerId: user.id, page: 1 }, user.language)).items,
    transactions: (await listHistory(ctx, user.id, { filter: "all", page: 1 })).items,
  })),

  history: routes.history.handler(({ context: { ctx, user }, input }) =>
    listHistory(ctx, user.id, input),
  ),

  transferDetails: routes.transferDetails.handler(async ({ context: { ctx, user } }) => ({
    bank: await readBankDetails(ctx),
    reference: await readReference(ctx, user.id),
  })),

  topUp: routes.topUp.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => declareTopUp(tx, user.id, input)),
  ),

  requestRefund: routes.requestRefund.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => requestRefund(tx, user.id, input.amount)),
  ),

  invoices: routes.invoices.handler(({ context: { ctx, user }, input }) =>
    listInvoices(ctx, { ...input, buyerId: user.id }, user.language),
  ),

  invoice: routes.invoice.handler(async ({ context: { ctx, user }, input }) =>
    toInvoiceDetail(ctx, await getInvoice(ctx, input.id, user.id), user.language),
  ),

  payFromDeposit: routes.payFromDeposit.handler(({ context: { ctx, user }, input }) =>
    answerWithInvoice(ctx, user, (tx) => payFromDeposit(tx, user.id, input.id, input.amount)),
  ),

  payByBank: routes.payByBank.handler(({ context: { ctx, user }, input }) =>
    answerWithTransaction(ctx, (tx) => declareBankPayment(tx, user.id, input.id, input)),
  ),
};
