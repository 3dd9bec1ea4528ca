import { ERROR_STATUSES } from "@car-auction/contract/errors";
import { describe, expect, test } from "vitest";
import { CATALOGS, localeOf } from "./all";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = new Map(flatten(CATALOGS.en));

describe.each(["ka", "ru"])("%s", (language) => {
  const texts = flatten(CATALOGS[language]);

  test("fills in the same values as English", () => {
    const differing = texts.filter(([key, text]) => {
      const original = english.get(key.replace(/_(one|few|many)$/, "_other"));
      return placeholders(text).join() !== placeholders(original ?? "").join();
    });
    expect(differing).toEqual([]);
  });

  test("has every plural form that the language needs", () => {
    const keys = new Set(texts.map(([key]) => key));
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const missing = [...english.keys()]
      .filter((key) => key.endsWith("_other"))
      .flatMap((key) => forms.map((form) => key.replace(/other$/, form)))
      .filter((key) => !keys.has(key));
    expect(missing).toEqual([]);
  });
});

test("every error code has a message", () => {
  const written = new Set(
    [...english.keys()].map((key) => /\.errors\.([A-Z_]+[A-Z])/.exec(key)?.[1]),
  );
  expect(Object.keys(ERROR_STATUSES).filter((code) => !written.has(code))).toEqual([]);
});

test("no two areas define the same pooled key", () => {
  const pooled = [...english.keys()].flatMap(
    (key) => /^\w+\.\w+\.((?:errors|validation|notices)\..*)/.exec(key)?.[1] ?? [],
  );
  expect(pooled.filter((key, position) => pooled.indexOf(key) !== position)).toEqual([]);
});

test("dates and money come from the language files", () => {
  const plain = (text) => text.replaceAll("\u00a0", " ");
  expect(plain(localeOf("ka").format.dateTime("2027-01-06T21:30:00Z"))).toBe(
    "7 იან 2027, 01:30 UTC+4",
  );
  expect(plain(localeOf("ru").format.usd(-1234567))).toBe("−$1 234 567");
  expect(plain(localeOf("en").format.date("2027-01-06"))).toBe("6 Jan 2027");
  expect(plain(localeOf("en").format.duration(90_061_000))).toBe("1 d 1 h");
});

test("a user's text is not read as a template", () => {
  const email = "{{code}}$t(common.retry)";
  expect(localeOf("en").t("account.codeSent", { email })).toContain(email);
});
