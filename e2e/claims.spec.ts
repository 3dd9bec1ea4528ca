import { addCar } from "@car-auction/api/testing/cars";
import { samplePhoto } from "@car-auction/api/testing/media";
import type { Page } from "@playwright/test";
import { expect, shown, test } from "./fixtures";

async function choosePhotos(page: Page, files: Buffer[]) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photo" }).click();
  await (await chooser).setFiles(
    files.map((buffer, index) => ({ name: `${index + 1}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}
const uploaded = (page: Page) => page.getByRole("img", { name: /is uploaded/ });

test("a claim goes from a failed upload through a reload and a conversation to a credit", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const car = await addCar(server.ctx, buyer.id, { photoCount: 4, photoSource: { kind: "drawn" } });
  const app = await openApp(buyer, `/cars/${car.id}`);

  await test.step("the upload fails, and the draft outlives a reload", async () => {
    await app.getByRole("link", { name: "File claim" }).click();
    await app.getByRole("radio", { name: "Damage" }).click();
    await app.getByTestId("outline-hood").click();
    await app.getByRole("checkbox", { name: "Roof" }).click();
    await app.getByLabel("Description").fill("The hood and roof are dented.");
    await app.getByLabel("Amount in dollars").fill("$1,200");
    await app.route("**/api/media", (route) => route.abort());
    await choosePhotos(app, [await samplePhoto(4000, 3000)]);
    await expect(shown(app, "Photo 1 was not uploaded")).toBeVisible();
    await app.getByRole("button", { name: "Send claim" }).click();

    await app.reload();
    await expect(app.getByLabel("Description")).toHaveValue("The hood and roof are dented.");
    await expect(app.getByRole("checkbox", { checked: true })).toHaveText(["Hood", "Roof"]);
    await expect(shown(app, "Photo 1 was not uploaded")).toBeVisible();
    await app.unroute("**/api/media");
    await app.getByRole("button", { name: "Retry photo 1" }).click();
    await expect(uploaded(app)).toHaveCount(1);
    await app.getByRole("button", { name: "Send claim" }).click();
    await expect(shown(app, "We will reply by")).toBeVisible();
  });

  const { items } = await buyer.api.claims.list({});
  expect(items).toMatchObject([{ amount: 1200 }]);
  const office = await openOffice(await server.staff(), `/claims?buyerId=${buyer.id}`);
  const threadOf = (page: Page) => page.getByRole("list", { name: "Conversation" });

  await test.step("staff see the evidence, and the buyer sees their reply but not their note", async () => {
    await office.getByRole("link", { name: items[0]?.number }).click();
    await expect(office.getByRole("button", { name: "Before: photo 1 of 4" })).toBeVisible();
    await expect(
      office.getByRole("button", { name: "After: photo 1 of 1" }).locator("img").last(),
    ).toHaveJSProperty("naturalWidth", 2000);
    await office.getByLabel("Note", { exact: true }).fill("The carrier will pay half.");
    await office.getByRole("button", { name: "Add note" }).click();
    await office.getByLabel("Reply to the buyer").fill("Do you have a repair estimate?");
    await office.getByRole("button", { name: "Send reply" }).click();

    await expect(threadOf(app)).toContainText(/New.*Review started.*Do you have a repair estimate/);
    await expect(app.getByText("pay half")).toHaveCount(0);
  });

  await test.step("a message whose answer is lost is sent again without doubling", async () => {
    // It reaches the server, but the app hears nothing of that.
    await app.route("**/api/claims/**", async (route) => {
      if (route.request().method() === "POST") await route.fetch();
      await route.abort();
    });
    await app.getByRole("textbox", { name: "Message" }).fill("Yes, for $900.");
    await app.getByRole("button", { name: "Send", exact: true }).click();
    await expect(shown(app, "Not sent")).toBeVisible();
    await app.unroute("**/api/claims/**");
    await app.getByRole("button", { name: "Try again" }).first().click();
    for (const page of [app, office]) {
      await expect(threadOf(page).getByText("Yes, for $900.")).toHaveCount(1);
    }
    await expect(app.getByText("Yes, for $900.")).toHaveCount(1);
  });

  await test.step("the credit reaches the deposit, and the max bid follows", async () => {
    await office.getByRole("button", { name: "Resolve" }).click();
    await office.getByLabel("Credit to the deposit").fill("900");
    await office.getByRole("button", { name: "Resolve and credit $900" }).click();
    await expect(threadOf(app)).toContainText("Resolved: $900 added to the deposit");
    await expect(shown(app, /Your max bid.*\$9,000/)).toBeVisible();
  });

  await test.step("the buyer reopens it", async () => {
    await app.getByRole("button", { name: "Reopen claim" }).click();
    await app.getByLabel("What should we look at again?").fill("The roof was left out.");
    await app.getByRole("button", { name: "Confirm" }).click();
    await expect(threadOf(office)).toContainText(/Claim reopened.*The roof was left out/);
  });
});

test("the form names a damaged file and an 11th photo, and keeps working offline", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  await addCar(server.ctx, buyer.id);
  const app = await openApp(buyer, "/claims/new");
  await app.getByRole("radio", { name: "Missing item" }).click();
  await expect(shown(app, "Keys in the listing")).toBeVisible();
  await app.getByLabel("Description").fill("There was no key.");

  await app.context().setOffline(true);
  const photos = await Promise.all(Array.from({ length: 11 }, () => samplePhoto()));
  await choosePhotos(app, [Buffer.from("broken"), ...photos]);
  await expect(shown(app, "1.jpg is damaged")).toBeVisible();
  await expect(shown(app, "You can attach at most 10 photos")).toBeVisible();
  await expect(app.getByRole("button", { name: "Send claim" })).toBeDisabled();

  await app.context().setOffline(false);
  await expect(uploaded(app)).toHaveCount(10);
  await app.getByRole("button", { name: "Remove photo 10" }).click();
  await app.getByRole("button", { name: "Send claim" }).click();
  await expect(app.getByRole("button", { name: "You: photo 9 of 9" })).toBeVisible();

  const [{ id }] = (await buyer.api.claims.list({})).items;
  await app.goto("/claims");
  await (await server.staff()).api.staff.claims.reply({ id, text: "We are looking for it." });
  await expect(app.getByRole("link", { name: /Missing item.*2 new/ })).toBeVisible();
  await expect(app.getByText("Continue your draft")).toHaveCount(0);
});
