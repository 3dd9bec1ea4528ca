import { localeOf } from "@car-auction/locales/all";
import { groupIban } from "@car-auction/rules/banking";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { writePdf } from "../../platform/pdf/writer";
import { requireSignedUrl } from "../../platform/signed-urls";
import { getUser } from "../account/service";
import { getCar } from "../cars/service";
import { readBankDetails } from "../settings/service";
import { toInvoice } from "./invoice-list";
import { getInvoice, invoiceNumber } from "./invoices";
import type { InvoiceRow } from "./tables";

/** The invoice as it stands now, in its buyer's language. */
async function drawInvoice(ctx: Context, row: InvoiceRow): Promise<Buffer<ArrayBuffer>> {
  const buyer = await getUser(ctx, row.userId);
  const car = await getCar(ctx, row.carId);
  const bank = await readBankDetails(ctx);
  const { language } = buyer;
  const { t, format } = localeOf(language);
  const invoice = toInvoice(ctx, row, language);
  const title = t("wallet.invoice.title", invoice);
  const footer = t("wallet.pdf.footer", { at: ctx.clock.now() });

  return writePdf({ title, language, footer }, (pdf) => {
    pdf.title(title, t(`wallet.invoiceStatus.${invoice.status}`));
    if (bank?.isSample) pdf.paragraph(t("wallet.bank.sample"), { ink: "warning", bold: true });
    pdf.facts([
      [t("wallet.pdf.from"), bank && `${bank.beneficiary}\n${bank.address}`],
      [t("wallet.bank.taxId"), bank?.taxId],
      [t("wallet.pdf.to"), [buyer.name, buyer.email, buyer.phone].filter(Boolean).join("\n")],
      [t("wallet.invoice.car"), invoice.carName],
      [t("lot.field.vin"), car.vin],
      [t("lot.field.lotNumber"), `${SOURCE_NAMES[car.listing.source]} ${car.listing.lotNumber}`],
      [t("wallet.invoice.issued"), format.dateTime(invoice.createdAt)],
      [t("wallet.invoice.due"), format.dateTime(invoice.dueAt)],
      [t("wallet.pdf.voidReason"), invoice.voidReason],
    ]);

    pdf.heading(t("wallet.invoice.lines"));
    const columns = [{ share: 3 }, { style: { align: "right" as const } }];
    pdf.table(
      columns,
      invoice.items.map(({ label, note, amount }) => [
        note ? `${label}\n${note}` : label,
        format.usd(amount),
      ]),
      [t("wallet.invoice.total"), format.usd(invoice.total)],
    );
    pdf.table(
      columns,
      [[t("wallet.invoice.paid"), format.usd(invoice.paidAmount)]],
      [t("wallet.invoice.left"), format.usd(remainderOf(invoice))],
    );
    if (invoice.awaitsShipping) pdf.paragraph(t("wallet.invoice.awaitsShipping"), { bold: true });

    if (!bank || !isUnpaid(invoice)) return;
    pdf.heading(t("wallet.bank.title"));
    pdf.facts([
      [t("wallet.bank.beneficiary"), bank.beneficiary],
      [t("wallet.bank.bankName"), bank.bankName],
      [t("wallet.bank.swift"), bank.swift],
      [t("wallet.bank.iban"), groupIban(bank.iban)],
      [t("wallet.bank.reference"), invoice.number],
    ]);
    pdf.paragraph(t("wallet.bank.hint"), { ink: "muted" });
  });
}

export function serveInvoicePdfs(app: Hono, ctx: Context): void {
  app.get("/invoices/:id/pdf", async (c) => {
    requireSignedUrl(ctx, c.req.url);
    const invoice = await getInvoice(ctx, c.req.param("id"));
    return c.body(await drawInvoice(ctx, invoice), 200, {
      "content-type": "application/pdf",
      "content-disposition": `inline; filename="${invoiceNumber(invoice)}.pdf"`,
      "cache-control": "no-store",
    });
  });
}
