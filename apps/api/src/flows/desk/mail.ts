import { localeOf } from "@car-auction/locales/all";
import { lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { listStaff } from "../../features/account/service";
import type { LotRow } from "../../features/lots/tables";
import { type Mail, sendMail } from "../../outside/mail";
import type { Tx } from "../../platform/context";
import { enqueue, type Job } from "../../platform/jobs";

type Topic = "unplaced" | "noResult" | "accepted" | "declined" | "needsShipping";

export interface MailedLot {
  lot: LotRow;
  amount: number;
}

export const sendDeskMail: Job<Mail> = { name: "send-desk-mail", run: sendMail };

/** One job per member of staff, so that a retry for one does not mail the others again. */
export async function mailDesk(tx: Tx, topic: Topic, about: MailedLot[]): Promise<void> {
  const real = about.filter(({ lot }) => !lot.isSample);
  if (real.length === 0 || !tx.config.SMTP_URL) return;
  const page = topic === "needsShipping" ? "invoices" : "desk";
  const link = tx.config.PUBLIC_URL ? new URL(`/staff/${page}`, tx.config.PUBLIC_URL).href : "";

  for (const { email, language } of await listStaff(tx)) {
    const { t, format } = localeOf(language);
    const lines = real.map(({ lot, amount }) =>
      [
        lotName(lot),
        `${SOURCE_NAMES[lot.source]} ${lot.lotNumber}`,
        format.usd(amount),
        lot.saleAt ? format.dateTime(lot.saleAt) : t("lot.noSaleDate"),
      ].join(" · "),
    );
    await enqueue(tx, sendDeskMail, {
      to: email,
      subject: t(`staff.bids.mail.${topic}.subject`),
      text: [t(`staff.bids.mail.${topic}.body`), lines.join("\n"), link].join("\n\n").trim(),
    });
  }
}
