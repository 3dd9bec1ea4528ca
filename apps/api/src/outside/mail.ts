import { SECOND } from "@car-auction/rules/time";
import { createTransport } from "nodemailer";
import { type Context, perServer } from "../platform/context";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const transportOf = perServer(({ config }) =>
  config.SMTP_URL
    ? createTransport({
        url: config.SMTP_URL,
        connectionTimeout: 10 * SECOND,
        greetingTimeout: 10 * SECOND,
        socketTimeout: 30 * SECOND,
      })
    : null,
);

/** Sends plain text now. Without `SMTP_URL`, which only the demo may lack, nothing is sent. */
export async function sendMail(ctx: Context, { to, subject, text }: Mail): Promise<void> {
  await transportOf(ctx)?.sendMail({
    from: ctx.config.MAIL_FROM,
    to: { name: "", address: to },
    subject,
    text,
  });
}
