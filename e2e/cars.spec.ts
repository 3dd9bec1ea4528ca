import { winLot } from "@car-auction/api/testing/bids";
import { addCar } from "@car-auction/api/testing/cars";
import { samplePdf, samplePhoto } from "@car-auction/api/testing/media";
import { MINUTE } from "@car-auction/rules/time";
import { expect, shown, test } from "./fixtures";

test("acceptance check 9: an on_vessel event from staff shows at the top of the car's timeline", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const { car } = await winLot(server, buyer);
  const sameContainer = await addCar(server.ctx, buyer.id, { model: "Prius" });
  const app = await openApp(buyer, "/cars");
  await app.getByRole("link", { name: car.name }).click();
  const timeline = app.getByRole("list", { name: "Timeline" }).getByRole("listitem");
  await expect(timeline).toHaveText([/Won/]);
  await expect(app.getByRole("link", { name: /INV-\d+/ })).toBeVisible();

  const office = await openOffice(await server.staff(), `/cars?buyerId=${buyer.id}`);
  for (const { name } of [car, sameContainer]) await office.getByRole("checkbox", { name }).check();
  await office.getByRole("button", { name: "Add event" }).click();
  const form = office.getByRole("dialog");
  await form.getByRole("radio", { name: "On the vessel" }).click();
  await form.getByLabel("Place").fill("Savannah, GA");
  await form.getByRole("button", { name: "Save" }).click();

  await expect(timeline).toHaveText([/On the vessel.*Savannah, GA/, /Won/]);
  await app.getByRole("button", { name: "Back" }).click();
  await expect(app.getByRole("link", { name: /On the vessel/ })).toHaveCount(2);
});

test("staff's photos and documents reach the buyer, also after their URLs have expired", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const car = await addCar(server.ctx, buyer.id);
  const office = await openOffice(await server.staff(), `/cars/${car.id}`);
  const portPhotos = office.getByRole("group", { name: "Port photos" });
  await portPhotos.locator("input").setInputFiles([
    { name: "left.jpg", mimeType: "image/jpeg", buffer: await samplePhoto() },
    { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a picture") },
  ]);
  await expect(portPhotos.getByRole("alert")).toContainText("notes.jpg: This file is not a photo");
  await office.locator('input[accept="application/pdf"]').setInputFiles({
    name: "Title scan.pdf",
    mimeType: "application/pdf",
    buffer: await samplePdf(),
  });
  await office.getByRole("button", { name: "Save" }).click();
  await expect(office.getByRole("dialog")).toBeHidden();
  await office.getByRole("radio", { name: "Title received" }).click();

  const app = await openApp(buyer, `/cars/${car.id}`);
  await expect(shown(app, "Title received")).toBeVisible();

  // The screen keeps its old answer while the server's clock moves past the URLs in it.
  await app.route(`**/api/cars/${car.id}`, (route) => route.abort());
  server.clock.advance(30 * MINUTE);
  await app.context().setOffline(true);
  await app.context().setOffline(false);
  await expect(shown(app, "Could not refresh")).toBeVisible();

  await app.getByRole("button", { name: "Port photos: photo 1 of 1" }).click();
  await expect(app.getByRole("dialog").locator("img").last()).toHaveJSProperty("naturalWidth", 640);
  await app.getByRole("button", { name: "Close" }).click();
  const opened = app
    .context()
    .waitForEvent("response", (reply) => reply.headers()["content-type"] === "application/pdf");
  await app.getByRole("button", { name: "Title scan" }).click();
  expect((await opened).status()).toBe(200);
});
