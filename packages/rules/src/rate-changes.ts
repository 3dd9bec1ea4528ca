import type { FeeBand, Rates, ShippingRate } from "./rates";

/** A row that was added (`before` is null), removed (`after` is null) or changed. */
export interface RowChange<Row> {
  key: string;
  row: Row;
  before: Row | null;
  after: Row | null;
}

/** The single figures of a version, side by side, as staff edit them. */
export function rulesOf({ terms: { oceanExtra, ...terms }, customs, lari }: Rates) {
  return {
    lariPerDollar: lari?.perDollar ?? null,
    lariDate: lari?.asOf ?? null,
    ...terms,
    sedanOceanExtra: oceanExtra.sedan,
    suvOceanExtra: oceanExtra.suv,
    pickupOceanExtra: oceanExtra.pickup,
    vanOceanExtra: oceanExtra.van,
    motorcycleOceanExtra: oceanExtra.motorcycle,
    ...customs,
  };
}
export type RuleValues = ReturnType<typeof rulesOf>;
export type RuleName = keyof RuleValues;

export interface RateChanges {
  fees: RowChange<FeeBand>[];
  shipping: RowChange<ShippingRate>[];
  rules: { name: RuleName; before: RuleValues[RuleName]; after: RuleValues[RuleName] }[];
  count: number;
}

function differingFields<Row extends object>(before: Row, after: Row): (keyof Row)[] {
  return (Object.keys(after) as (keyof Row)[]).filter((field) => before[field] !== after[field]);
}

function rowChanges<Row extends object>(
  oldRows: Row[],
  newRows: Row[],
  keyOf: (row: Row) => string,
): RowChange<Row>[] {
  const olds = new Map(oldRows.map((row) => [keyOf(row), row]));
  const news = new Map(newRows.map((row) => [keyOf(row), row]));
  return [...new Map([...olds, ...news])]
    .map(([key, row]) => ({
      key,
      row,
      before: olds.get(key) ?? null,
      after: news.get(key) ?? null,
    }))
    .filter(({ before, after }) => !before || !after || differingFields(before, after).length > 0);
}

/** What publishing `after` would change. The order of rows does not count. */
export function compareRates(before: Rates, after: Rates): RateChanges {
  const fees = rowChanges(
    before.fees,
    after.fees,
    (band) => `${band.source} ${band.part} ${band.bidFrom}`,
  );
  const shipping = rowChanges(
    before.shipping,
    after.shipping,
    (rate) => `${rate.usState} ${rate.vehicleType}`,
  );
  const [oldRules, newRules] = [rulesOf(before), rulesOf(after)];
  const rules = differingFields(oldRules, newRules).map((name) => ({
    name,
    before: oldRules[name],
    after: newRules[name],
  }));
  return { fees, shipping, rules, count: fees.length + shipping.length + rules.length };
}
