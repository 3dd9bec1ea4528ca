import { DAY, MINUTE } from "@car-auction/rules/time";
import { afterAll, expect, test } from "vitest";
import { startMailbox } from "../../testing/mailbox";
import { clientFor, startTestServer } from "../../testing/server";
import { signInCodes } from "./tables";

const mailbox = await startMailbox();
const server = await startTestServer({
  mode: "live",
  env: { ...mailbox.env, PUBLIC_URL: "https://cars.example.test" },
});
afterAll(() => Promise.all([server.stop(), mailbox.stop()]));
const { requestCode, verifyCode } = server.anonymous.account;

async function mailedCode(email, language = "en") {
  await requestCode({ email, language });
  return /\d{6}/.exec(mailbox.received.at(-1).text)[0];
}
const otherThan = (code) => (code === "111111" ? "222222" : "111111");

test("a mailed code signs in once, whatever the address's case and spaces", async () => {
  const code = await mailedCode(" New@Example.test ", "ka");
  expect(mailbox.received.at(-1)).toMatchObject({
    to: "new@example.test",
    subject: `თქვენი შესვლის კოდი: ${code}`,
  });
  expect(JSON.stringify(await server.ctx.db.select().from(signInCodes))).not.toContain(code);

  const { token, user } = await verifyCode({ email: "NEW@example.test", code });
  expect(user).toMatchObject({ email: "new@example.test", name: "", staffRoles: [] });
  expect(await clientFor(server.url, { authorization: `Bearer ${token}` }).account.me()).toEqual(
    user,
  );
  await expect(verifyCode({ email: "new@example.test", code })).rejects.toMatchObject({
    code: "CODE_EXPIRED",
  });
});

test("five wrong tries lock a code", async () => {
  const email = "tries@example.test";
  const code = await mailedCode(email);
  for (const triesLeft of [4, 3, 2, 1, 0]) {
    await expect(verifyCode({ email, code: otherThan(code) })).rejects.toMatchObject({
      code: "CODE_WRONG",
      data: { triesLeft },
    });
  }
  await expect(verifyCode({ email, code })).rejects.toMatchObject({ code: "CODE_LOCKED" });
});

test("a code lasts ten minutes, and five are sent an hour", async () => {
  const email = "slow@example.test";
  const code = await mailedCode(email);
  server.clock.advance(11 * MINUTE);
  await expect(verifyCode({ email, code })).rejects.toMatchObject({ code: "CODE_EXPIRED" });
  for (let sent = 1; sent < 5; sent++) await requestCode({ email });
  await expect(requestCode({ email })).rejects.toMatchObject({
    code: "CODE_SENT_TOO_OFTEN",
    status: 429,
  });
});

test("a mail outage neither voids the code already sent nor uses up the sends", async () => {
  const email = "outage@example.test";
  const code = await mailedCode(email);
  mailbox.outage.on = true;
  const answers = [];
  for (let tries = 0; tries < 5; tries++)
    await requestCode({ email }).catch((error) => answers.push(error.code));
  mailbox.outage.on = false;
  expect(answers).toEqual(Array(5).fill("MAIL_FAILED"));
  expect(await verifyCode({ email, code })).toHaveProperty("token");
  expect(await requestCode({ email })).toEqual({ ok: true });
});

test("signing out revokes the token and ends its event stream", async () => {
  const { api } = await server.buyer();
  const events = await api.system.events();
  await events.next();
  await api.account.signOut();
  await expect(api.account.me()).rejects.toMatchObject({ status: 401 });
  await expect(events.next()).rejects.toMatchObject({ code: "UNAUTHORIZED" });
});

test("the website's cookie is HttpOnly and counts only with the website's header", async () => {
  const email = "cookie@example.test";
  const reply = await fetch(`${server.url}/api/auth/email/verify`, {
    method: "POST",
    headers: { "content-type": "application/json", "x-client": "website" },
    body: JSON.stringify({ email, code: await mailedCode(email) }),
  });
  const setCookie = reply.headers.get("set-cookie");
  expect(setCookie).toMatch(/^buyer_session=.*HttpOnly; Secure; SameSite=Strict/);
  const statusWith = async (headers) =>
    (
      await fetch(`${server.url}/api/me`, {
        headers: { cookie: setCookie.split(";")[0], ...headers },
      })
    ).status;
  expect(await statusWith({ "x-client": "website" })).toBe(200);
  expect(await statusWith({ "x-client": "back-office" })).toBe(401);
  expect(await statusWith({})).toBe(401);
});

test("a profile takes a phone as people write it, and names a bad field", async () => {
  const { api } = await server.buyer();
  expect(await api.account.update({ phone: "555 12-34-56" })).toMatchObject({
    phone: "+995555123456",
  });
  await expect(api.account.update({ phone: "12" })).rejects.toMatchObject({
    code: "INVALID_INPUT",
    data: { issues: [{ path: "phone", message: "phone" }] },
  });
  await expect(api.account.update({ name: "a\u0000b" })).rejects.toMatchObject({ status: 400 });
});

test("a repeated idempotency key gives the first answer and does not act again", async () => {
  const buyer = await server.buyer();
  const keyed = clientFor(server.url, { ...buyer.headers, "idempotency-key": "one" });
  const first = await keyed.account.update({ name: "First" });
  await buyer.api.account.update({ name: "Second" });
  expect(await keyed.account.update({ name: "First" })).toEqual(first);
  expect(await buyer.api.account.me()).toMatchObject({ name: "Second" });
  await expect(keyed.account.update({ name: "Third" })).rejects.toMatchObject({
    code: "IDEMPOTENCY_KEY_REUSED",
  });
});

test("a session expires", async () => {
  const { api } = await server.buyer();
  server.clock.advance(91 * DAY);
  await expect(api.account.me()).rejects.toMatchObject({ code: "UNAUTHORIZED" });
});

test("opening the app renews a buyer's session, but not a staff member's", async () => {
  const [buyer, staff] = [await server.buyer(), await server.staff()];
  server.clock.advance(10 * DAY);
  await Promise.all([buyer.api.account.me(), staff.api.account.me()]);
  server.clock.advance(85 * DAY);
  expect(await buyer.api.account.me()).toMatchObject({ id: buyer.id });
  await expect(staff.api.account.me()).rejects.toMatchObject({ code: "UNAUTHORIZED" });
});
