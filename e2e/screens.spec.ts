import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { CATALOGS } from "@car-auction/locales/all";
import { test as base, expect } from "./fixtures";
import { findEnglish } from "./screens/english";
import { EVERY_LOOK, HEIGHTS, nameOf } from "./screens/looks";
import { DEMO_BUYER, findRecords, type Records } from "./screens/records";
import { STOPS } from "./screens/stops";
import { AUDITED, audit, tour } from "./screens/tour";

const test = base.extend<object, { records: Records }>({
  records: [async ({ server }, use) => use(await findRecords(server)), { scope: "worker" }],
});
test.use({ serverOptions: { seedDemo: true } });
test.describe.configure({ mode: "parallel", timeout: 300_000 });

function sourcesIn(folder) {
  const root = join(import.meta.dirname, "..", folder);
  return readdirSync(root, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => ({
      name: file.replaceAll("\\", "/").replace(".tsx", ""),
      text: readFileSync(join(root, file), "utf8"),
    }));
}

test("every route and every sheet has a stop", () => {
  const routes = sourcesIn("apps/mobile/app")
    .filter(({ name }) => !name.endsWith("_layout"))
    .map(({ name }) => `/${name.replace(/\(.*?\)\//g, "").replace(/\/?index$/, "")}`);
  expect(new Set(STOPS.map(({ route }) => route))).toEqual(new Set(routes));

  const sheets = [...sourcesIn("apps/mobile/features"), ...sourcesIn("packages/ui/src")]
    .filter(({ name, text }) => /<(Confirm)?Sheet\b/.test(text) && name !== "confirm-sheet")
    .map(({ name }) => name);
  expect(new Set(STOPS.flatMap(({ sheet }) => sheet ?? []))).toEqual(new Set(sheets));
});

test("acceptance check 11: no English in the Georgian texts, which notifications, mail and PDFs use too", () => {
  const textsOf = (tree) =>
    typeof tree === "string"
      ? [tree.replace(/{{.*?}}/g, "")]
      : Object.values(tree).flatMap(textsOf);
  expect(findEnglish(textsOf(CATALOGS.ka.buyer))).toEqual([]);
  expect(findEnglish(["ლოტი Copart", "FRONT END", "6 Jan"])).toEqual(["FRONT END", "6 Jan"]);
});

const stops = STOPS.filter(
  ({ name }) => !AUDITED || AUDITED.includes("all") || AUDITED.includes(name),
);

for (const look of EVERY_LOOK.filter((each) => AUDITED || nameOf(each) === "ka-dark-390px-100")) {
  const { language, theme, width, textPercent } = look;
  const title =
    language === "ka" ? "acceptance check 11: no English on any screen" : "every screen";

  test(`${title}: ${nameOf(look)}`, async ({ server, openApp, records }) => {
    const open = async (user) => {
      const page = await openApp(user, "/more", {
        viewport: { width, height: HEIGHTS[width] },
        colorScheme: theme,
        locale: language,
        reducedMotion: "reduce",
      });
      await page.addStyleTag({ content: `html { font-size: ${textPercent}% }` });
      await expect(page.getByRole("heading").first()).toBeVisible();
      return page;
    };
    const buyer = await server.buyer({ email: DEMO_BUYER, language });
    const faults = await tour(await open(buyer), look, stops, records);
    faults.push(...(await audit(await open(null), look, "welcome", null)));
    expect(faults).toEqual([]);
  });
}
