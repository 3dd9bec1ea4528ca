import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { localeOf } from "@car-auction/locales/all";
import { expect, type Page, type Request } from "@playwright/test";
import { findEnglish } from "./english";
import { inspectLayout } from "./layout";
import { type Look, nameOf } from "./looks";
import type { Records } from "./records";
import { addressOf, type Stop } from "./stops";

/** `SCREENS=all`, or a list of stops, adds the layout and axe audit in all 36 looks. */
export const AUDITED = process.env.SCREENS?.split(",");

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Returns a wait for the page to have all its data and to stop changing. */
function watchLoading(page: Page): () => Promise<void> {
  const pending = new Set<Request>();
  page.on("request", (request) => {
    if (request.resourceType() !== "image" && !request.url().includes("/events"))
      pending.add(request);
  });
  page.on("requestfinished", (request) => pending.delete(request));
  page.on("requestfailed", (request) => pending.delete(request));
  const isStill = () =>
    page.evaluate(async () => {
      const before = document.body.textContent;
      await document.fonts.ready;
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
      const spinners = [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")];
      const spins = spinners.some((each) => each.checkVisibility({ visibilityProperty: true }));
      return before !== "" && before === document.body.textContent && !spins;
    });
  return () =>
    expect.poll(async () => (await isStill()) && pending.size === 0, { intervals: [0] }).toBe(true);
}

/** Moves within the running app, as the browser's Back button does. */
function goTo(page: Page, address: string): Promise<void> {
  return page.evaluate((url) => {
    history.replaceState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, address);
}

/** Every fault of what the page shows now. `SCREENSHOTS` names a folder for a picture of it. */
export async function audit(page: Page, look: Look, name: string, records: Records | null) {
  const headline = localeOf(look.language).t("buyingPower.headline", { amount: 0 });
  const { faults, texts } = await page.evaluate(inspectLayout, records && headline.split("$")[0]);
  const english = look.language === "ka" ? findEnglish(texts, records?.quoted) : [];
  const untranslated = english.map((text) => `${name}: English: ${text}`);
  if (!AUDITED) return untranslated;

  // The app has no frames, so axe can skip the second page that it would open to merge them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: WCAG_22_AA, resultTypes: ["violations"] })
    .analyze();
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${nameOf(look)}-${name}.png`) });
  return [...faults, ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)]
    .map((fault) => `${name}: ${fault}`)
    .concat(untranslated);
}

/** Visits the stops in one page, and returns every fault found. */
export async function tour(page: Page, look: Look, stops: Stop[], records: Records) {
  const { t } = localeOf(look.language);
  const loaded = watchLoading(page);
  const sheet = page.getByRole("dialog");
  const faults: string[] = [];
  await expect(page.getByRole("tablist")).toBeVisible();
  for (const stop of stops) {
    await goTo(page, addressOf(stop, records));
    await loaded();
    const acted = await stop.act?.(page, t);
    const hasSheet = stop.sheet && acted !== false;
    if (hasSheet) await expect(sheet, stop.name).toBeVisible();
    if (stop.act) await loaded();
    faults.push(...(await audit(page, look, stop.name, records)));
    if (hasSheet) await page.keyboard.press("Escape");
    await expect(sheet).toBeHidden();
  }
  return faults;
}
