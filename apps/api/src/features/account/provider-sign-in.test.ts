import { afterAll, expect, test } from "vitest";
import { startIssuer } from "../../testing/issuer";
import { startTestServer } from "../../testing/server";

const PUBLIC_URL = "https://cars.example.test";
const issuer = await startIssuer(`${PUBLIC_URL}/api/auth/provider/return`);
const server = await startTestServer({ env: { ...issuer.env, PUBLIC_URL } });
afterAll(() => Promise.all([server.stop(), issuer.stop()]));
const { beginProvider, provider } = server.anonymous.account;

async function attempt(who, changeUrl = (url) => url) {
  const { url, codeVerifier } = await beginProvider({ returnTo: "car-auction://" });
  return { answer: await issuer.authorize(changeUrl(url), who), codeVerifier };
}
const refused = { code: "PROVIDER_REFUSED" };

test("a verified email links to its account, and the subject finds it afterwards", async () => {
  const buyer = await server.buyer({ email: "linked@example.test" });
  const first = await provider(await attempt({ sub: "one", email: "Linked@example.test" }));
  const later = await provider(await attempt({ sub: "one", email: "changed@example.test" }));
  expect([first.user.id, later.user.id]).toEqual([buyer.id, buyer.id]);
});

test("an unverified email opens no account", async () => {
  const buyer = await server.buyer();
  await expect(
    provider(await attempt({ sub: "two", email: buyer.email, email_verified: false })),
  ).rejects.toMatchObject({ code: "PROVIDER_EMAIL_UNVERIFIED" });
});

test("a replayed, forged or stolen answer signs no one in", async () => {
  const who = { sub: "three", email: "three@example.test" };
  const used = await attempt(who);
  await provider(used);
  await expect(provider(used)).rejects.toMatchObject(refused);

  const forged = await attempt(who);
  await expect(
    provider({ ...forged, answer: forged.answer.replace(/code=[^&]+/, "code=made-up") }),
  ).rejects.toMatchObject(refused);
  await expect(
    provider({ ...(await attempt(who)), codeVerifier: used.codeVerifier }),
  ).rejects.toMatchObject(refused);

  const otherIssuer = await attempt(who);
  await expect(
    provider({
      ...otherIssuer,
      answer: otherIssuer.answer.replace(/iss=[^&]+/, "iss=https://other.example.test"),
    }),
  ).rejects.toMatchObject(refused);
  await expect(
    provider(await attempt(who, (url) => url.replace(/nonce=[^&]+/, "nonce=other"))),
  ).rejects.toMatchObject(refused);
});

test("the answer is passed on only to our own app", async () => {
  await expect(beginProvider({ returnTo: "https://other.example.test" })).rejects.toMatchObject({
    status: 400,
  });
  const { answer } = await attempt({ sub: "four", email: "four@example.test" });
  const reply = await fetch(`${server.url}/api/auth/provider/return?${answer}`, {
    redirect: "manual",
  });
  expect(reply.headers.get("location")).toBe(`car-auction://?${new URLSearchParams({ answer })}`);
});
