import { expect, shown, test } from "./fixtures";

test("staff see what is waiting, find a buyer, and add a colleague, which is logged", async ({
  server,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const page = await openOffice(await server.staff());
  await buyer.api.wallet.topUp({ amount: 300 });
  await expect(page.getByRole("link", { name: /^Payments to confirm/ })).toBeVisible();

  await page.getByRole("link", { name: "Buyers", exact: true }).click();
  await page.getByLabel("Name, email, phone or transfer reference").fill(buyer.email.toUpperCase());
  await page.getByRole("link", { name: buyer.email }).click();
  await expect(shown(page, "$300")).toBeVisible();

  await page.getByRole("link", { name: "Staff", exact: true }).click();
  await page.getByRole("button", { name: "Add staff" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill("colleague@example.test");
  await page.getByRole("switch", { name: "Finance" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByRole("row", { name: /colleague@example.test Operator, Finance/ }),
  ).toBeVisible();
  await page.getByRole("link", { name: "Log", exact: true }).click();
  await expect(shown(page, "Set the roles of colleague@example.test")).toBeVisible();
});
