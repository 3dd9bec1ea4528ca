import { fundedBuyer } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { expect, shown, test } from "./fixtures";

const hasFocus = (locator) => locator.evaluate((element) => element === document.activeElement);

/** Presses Tab until the control has focus. Nothing hidden may take focus on the way. */
async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60 && !(await hasFocus(control)); presses++) {
    await page.keyboard.press("Tab");
    await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  }
  await expect(control).toBeFocused();
}

async function enter(page, control) {
  await tabTo(page, control);
  await page.keyboard.press("Enter");
}

test("a buyer finds a lot, bids on it and finds the bid with the keyboard alone", async ({
  server,
  openApp,
}) => {
  const lot = await addLot(server.ctx);
  const page = await openApp(await fundedBuyer(server));
  const button = (name) => page.getByRole("button", { name, exact: true });
  const sheet = page.getByRole("dialog");

  await tabTo(page, page.getByRole("textbox"));
  await page.keyboard.type(lot.lotNumber);
  await page.keyboard.press("Enter");
  await expect(shown(page, /^1 lot$/)).toBeVisible();
  await enter(page, page.getByRole("link", { name: /Toyota Camry/ }));

  await enter(page, button("Set max bid"));
  for (const key of ["Tab", "Shift+Tab"]) {
    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press(key);
      await expect(sheet.locator(":focus")).toHaveCount(1);
    }
  }
  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(button("Set max bid")).toBeFocused();

  await page.keyboard.press("Space");
  await tabTo(page, sheet.getByRole("textbox"));
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.type("3000");
  await page.keyboard.press("Enter");
  await enter(page, button("Bid up to $3,000"));
  await expect(shown(page, "Your max bid: $2,000")).toBeVisible();
  await expect(button("Raise bid")).toBeFocused();

  await enter(page, button("Back"));
  await enter(page, page.getByRole("tab", { name: "My Bids" }));
  await expect(page.getByRole("radio", { name: "Winning · 1" })).toBeChecked();
});
