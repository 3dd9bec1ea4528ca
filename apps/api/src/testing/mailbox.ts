import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Pass its `env` to a test server. */
export async function startMailbox() {
  const received: { to: string; subject: string; text: string }[] = [];
  const outage = { on: false };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, answer) => answer(outage.on ? new Error("Try later") : null),
    onData(stream, session, accepted) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        received.push({ to: session.envelope.rcptTo[0].address, subject, text });
        accepted();
      }, accepted);
    },
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    received,
    outage,
    env: { SMTP_URL: `smtp://127.0.0.1:${socket.address().port}`, MAIL_FROM: "desk@example.test" },
    stop: () => new Promise((closed) => smtp.close(closed)),
  };
}
