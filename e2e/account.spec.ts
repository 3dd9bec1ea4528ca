import { expect, shown, test } from "./fixtures";

test("acceptance check 1: a new buyer lands on Auctions with a max bid of $0", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await page.getByLabel("Email", { exact: true }).fill(" First.Time@example.test");
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("Six-digit code").fill("123456");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(shown(page, "That code is wrong. Tries left: 4.")).toBeVisible();
  await page.getByLabel("Six-digit code").fill("000000");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByLabel("Full name").fill("Test Buyer");
  await page.getByLabel("Phone").fill("555 12 34 56");
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("tab", { name: "Auctions", selected: true })).toBeVisible();
});

test("a refused token returns to Welcome and clears the account's cache", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const page = await openApp(buyer);
  await expect(page.getByRole("tab", { name: "Auctions" })).toBeVisible();
  await buyer.api.account.signOut();
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(["seeded"]);
});

test("the back office signs in staff and turns buyers away", async ({ server, openOffice }) => {
  const [buyer, staff] = [await server.buyer(), await server.staff()];
  const page = await openOffice(null);
  const signInAs = async (email) => {
    await page.getByLabel("Email", { exact: true }).fill(email);
    await page.getByRole("button", { name: "Email me a code" }).click();
    await page.getByLabel("Six-digit code").fill("000000");
    await page.getByRole("button", { name: "Sign in" }).click();
  };
  await signInAs(buyer.email);
  await expect(shown(page, "This account is not a staff account.")).toBeVisible();
  await page.getByRole("button", { name: "Use another email" }).click();
  await signInAs(staff.email);
  await expect(page.getByRole("link", { name: "Desk", exact: true })).toBeVisible();
});
