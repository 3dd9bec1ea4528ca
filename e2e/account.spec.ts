import { fundedBuyer, winLot } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { expect, shown, test } from "./fixtures";

test("acceptance check 1: a new buyer lands on Auctions with a max bid of $0", async ({
  server,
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
  await expect(shown(page, /Your max bid:\s*\$0/)).toBeVisible();
  await page.goto(`/lots/${(await addLot(server.ctx)).id}`);
  await expect(page.getByRole("button", { name: "Set max bid" })).toBeDisabled();
  await expect(shown(page, "Top up to bid")).toBeVisible();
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

test("the provider button signs in, and a shared link opens afterwards", async ({
  server,
  openApp,
}) => {
  const [buyer, lot] = [await server.buyer(), await addLot(server.ctx, { model: "Avalon" })];
  const page = await openApp(null, `/lots/${lot.id}`);
  await page.getByRole("button", { name: "Continue with the sign-in provider" }).click();
  await page.waitForURL(/provider\/demo/);
  await page.getByLabel("Email").fill(buyer.email);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("heading", { name: "2021 Toyota Avalon" })).toBeVisible();
});

test("settings change the theme and language, and delete the account", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const page = await openApp(buyer, "/settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.locator("html")).toHaveClass(/dark/);
  await page.getByRole("radio", { name: "Русский" }).click();
  await page.getByRole("button", { name: "Удалить аккаунт" }).click();
  await page.getByRole("button", { name: "Удалить навсегда" }).click();
  await expect(page.getByRole("button", { name: "Получить код" })).toBeVisible();
  await expect(buyer.api.account.me()).rejects.toMatchObject({ status: 401 });
});

test("lots, bids, cars and wallet open from the device's cache; a damaged cache is dropped", async ({
  server,
  openApp,
}) => {
  const buyer = await fundedBuyer(server, 700);
  await winLot(server, buyer, await addLot(server.ctx, { model: "Venza" }));
  await addLot(server.ctx);
  const screens = {
    "/": /Toyota/,
    "/bids?segment=won": /Venza/,
    "/cars": /Venza/,
    "/wallet": "$700",
  };
  const page = await openApp(buyer);
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(shown(page, text)).toBeVisible();
    // Long enough for the cache to be written.
    await page.waitForTimeout(700);
  }

  await page.route("**/api/**", (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { get: () => Boolean(sessionStorage.online) }),
  );
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(shown(page, text)).toBeVisible();
    await expect(shown(page, /Offline\. Last updated/)).toBeVisible();
  }

  await page.unrouteAll();
  await page.evaluate(() => {
    sessionStorage.online = "yes";
    for (const key of Object.keys(localStorage))
      if (key.startsWith("account:")) localStorage[key] = "{broken";
  });
  await page.reload();
  await expect(shown(page, "$700")).toBeVisible();
});
