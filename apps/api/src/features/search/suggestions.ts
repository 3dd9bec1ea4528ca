import type { LotFilters, Suggestion } from "@car-auction/contract/search";
import { nameKey } from "@car-auction/rules/search";
import type { LotIndex } from "./lot-index/lot-index";
import { select } from "./select";
import type { Variant } from "./text/catalogue";
import { partsOf } from "./text/lexicon";
import { NameMatcher } from "./text/match-name";
import { describeYears, type Reading, understand } from "./text/understand";

const SUGGESTIONS_SHOWN = 6;
const MAKES_SHOWN = 2;

/** The variants that the query means, and those that its last word may be growing into. */
function candidatesFor(index: LotIndex, query: string, reading: Reading): number[] | undefined {
  const parts = partsOf(query);
  const last = parts.pop();
  if (!last || reading.years) return reading.variants;
  const earlier = understand(index, parts.join(" "));
  if (earlier.unknown.length > 0) return [];
  const allowed = earlier.variants && new Set(earlier.variants);
  const growing = new NameMatcher(index.catalogue)
    .wordsBeginning(last)
    .flatMap((word) => [...word.senses.values()])
    .flatMap((sense) => (sense.kind === "trim" ? [] : sense.variants))
    .filter((code) => !allowed || allowed.has(code));
  const meant = reading.unknown.length > 0 ? [] : (reading.variants ?? []);
  return [...meant, ...growing];
}

function fullNames({ makeName, modelNames }: Variant): string[] {
  return modelNames.map(({ key, label }) =>
    key.startsWith(makeName.key) ? label : `${makeName.label} ${label}`,
  );
}

function commonest(counts: Map<string, number>, limit: number): string[] {
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, limit)
    .map(([name]) => name);
}

/** Each suggestion's total is what searching for it, under the same filters, will find. */
export function suggest(index: LotIndex, filters: LotFilters, now: number): Suggestion[] {
  const { query = "" } = filters;
  const reading = understand(index, query);
  if (reading.slots) return [];
  const variants = candidatesFor(index, query, reading);
  const { matches } = select(index, filters, now, { ...reading, unknown: [], variants });

  const { catalogue } = index;
  const tally = catalogue.variants.tally(matches.slots());
  const candidates = new Set(variants);
  const partlyWanted = new Set(
    catalogue.variants.values.flatMap(({ makeName }, code) =>
      candidates.has(code) ? [] : makeName,
    ),
  );
  const makes = new Map<string, number>();
  const models = new Map<string, number>();
  for (const [code, variant] of catalogue.variants.values.entries()) {
    const count = tally[code];
    if (!count) continue;
    const { label } = variant.makeName;
    if (!partlyWanted.has(variant.makeName)) makes.set(label, (makes.get(label) ?? 0) + count);
    for (const name of fullNames(variant)) models.set(name, (models.get(name) ?? 0) + count);
  }

  const years = reading.years ? ` ${describeYears(reading.years)}` : "";
  const names = [...commonest(makes, MAKES_SHOWN), ...commonest(models, SUGGESTIONS_SHOWN)];
  return [...new Map(names.map((name) => [nameKey(name), name + years])).values()]
    .slice(0, SUGGESTIONS_SHOWN)
    .map((text) => ({
      query: text,
      total: select(index, { ...filters, query: text }, now).matches.size(),
    }))
    .filter(({ total }) => total > 0);
}
