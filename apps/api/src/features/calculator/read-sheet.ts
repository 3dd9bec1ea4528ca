import type { RateSheet, SheetProblem } from "@car-auction/contract/calculator-staff";
import {
  cellsOf,
  type Reading,
  RULE_NAMES,
  readFeeCells,
  readRuleCells,
  readShippingCells,
} from "@car-auction/contract/rate-draft";
import { MAX_FEE_BANDS, MAX_SHIPPING_RATES } from "@car-auction/contract/rates";
import { localeOf } from "@car-auction/locales/all";
import { rulesOf } from "@car-auction/rules/rate-changes";
import type { FeeBand, FeePart, Rates, ShippingRate } from "@car-auction/rules/rates";
import { SOURCES, type Source } from "@car-auction/rules/vocabulary";
import { format, isValid, parse } from "date-fns";
import { refusal } from "../../platform/errors";
import type { TableRow } from "../../platform/tables-in/read-table";
import { readUploadedTable } from "../../platform/tables-in/upload";
import {
  FEE_LAYOUT,
  partCode,
  RULE_LAYOUT,
  ruleCode,
  SHIPPING_LAYOUT,
  sourceCode,
  stateCode,
  vehicleTypeCode,
} from "./sheet-layouts";

const PROBLEMS_SHOWN = 20;
const VALUE_SHOWN = 40;
// A spreadsheet stores a cell that shows 6% as 0.06.
const BARE_FRACTION = /^0?[.,]0*[1-9]\d*$/;
const FORMULA_GUARD = /^'(?=[=+\-@|])/;
const DAY_FORMATS = [
  "yyyy-M-d",
  "yyyy/M/d",
  "d.M.yyyy",
  "d/M/yyyy",
  "M/d/yyyy",
  "d MMM yyyy",
  "MMM d, yyyy",
];

function refuseIfAny(problems: SheetProblem[]): void {
  const byCell = new Map(problems.map((problem) => [`${problem.line} ${problem.column}`, problem]));
  const shown = [...byCell.values()]
    .sort((a, b) => a.line - b.line)
    .slice(0, PROBLEMS_SHOWN)
    .map((problem) => ({ ...problem, value: problem.value.slice(0, VALUE_SHOWN) }));
  const [first] = shown;
  if (!first) return;
  const cause = localeOf("en").lookUp(`validation.${first.reason}`, first.params);
  throw refusal("RATE_SHEET_REFUSED", {
    line: first.line,
    cause,
    count: byCell.size,
    problems: shown,
  });
}

function problemAt(
  row: TableRow<string>,
  column: string,
  reason: string,
  params?: SheetProblem["params"],
): SheetProblem {
  return { line: row.line, column, value: row.cells[column] ?? "", reason, params };
}

/** The reading's value, or a refusal that gives each problem's line in the file. */
function accepted<Value>(reading: Reading<Value>, rows: TableRow<string>[]): Value {
  refuseIfAny(
    reading.problems.map(({ row, field, reason, params }) =>
      problemAt(rows[row ?? 0] as TableRow<string>, field ?? "", reason, params),
    ),
  );
  return reading.value as Value;
}

export async function readFeeSheet(
  file: Blob,
  unnamed: { source?: Source; part: FeePart },
): Promise<FeeBand[]> {
  const read = await readUploadedTable(file, FEE_LAYOUT, MAX_FEE_BANDS);
  refuseIfAny(
    read
      .filter((row) => BARE_FRACTION.test(row.cells.percent))
      .map((row) => problemAt(row, "percent", "rates.bareFraction")),
  );
  const namesAuctions = read.some((row) => row.cells.source);
  const namesParts = read.some((row) => row.cells.part);
  const rows = read.flatMap(({ cells, ...row }) => {
    const part = namesParts ? partCode(cells.part) : unnamed.part;
    const only = namesAuctions ? sourceCode(cells.source) : unnamed.source;
    return (only === undefined ? SOURCES : [only]).map((source) => ({
      ...row,
      cells: { ...cells, source, part },
    }));
  });
  return accepted(readFeeCells(rows.map((row) => row.cells)), rows);
}

export async function readShippingSheet(file: Blob): Promise<ShippingRate[]> {
  const rows = await readUploadedTable(file, SHIPPING_LAYOUT, MAX_SHIPPING_RATES);
  const cells = rows.map(({ cells }) => ({
    ...cells,
    usState: stateCode(cells.usState),
    vehicleType: vehicleTypeCode(cells.vehicleType),
    port: cells.port.replace(FORMULA_GUARD, "").replace(/\s+/g, " "),
  }));
  return accepted(readShippingCells(cells), rows);
}

/** The day as `2027-01-06`, if the text can mean only one. */
function isoDay(text: string): string {
  const withoutTime = text.replace(/[ T]\d+:.*$/, "");
  const dates = DAY_FORMATS.map((pattern) => parse(withoutTime, pattern, 0));
  const days = new Set(
    dates
      .filter((date) => isValid(date) && date.getFullYear() >= 2000)
      .map((date) => format(date, "yyyy-MM-dd")),
  );
  return days.size === 1 ? [...days].join() : text;
}

/** The rules that the sheet names, checked together with the rest of `current`. */
export async function readRuleSheet(file: Blob, current: Rates): Promise<Record<string, string>> {
  const rows = new Map<string, TableRow<"rule" | "value">>();
  const problems: SheetProblem[] = [];
  for (const row of await readUploadedTable(file, RULE_LAYOUT, 2 * RULE_NAMES.length)) {
    const name = RULE_NAMES.find((known) => known === ruleCode(row.cells.rule));
    if (!name) problems.push(problemAt(row, "rule", "rates.unknownRule"));
    else if (rows.has(name)) problems.push(problemAt(row, "rule", "rates.repeatedRule"));
    else if (name.includes("Percent") && BARE_FRACTION.test(row.cells.value)) {
      problems.push(problemAt(row, "value", "rates.bareFraction"));
    } else rows.set(name, row);
  }
  refuseIfAny(problems);

  const typed = Object.fromEntries(
    [...rows].map(([name, { cells }]) => [
      name,
      name === "lariDate" ? isoDay(cells.value) : cells.value,
    ]),
  );
  // A new lari rate never inherits the old one's date.
  if ("lariPerDollar" in typed) typed.lariDate ??= "";
  const reading = readRuleCells({ ...cellsOf(rulesOf(current)), ...typed });
  refuseIfAny(
    reading.problems.map(({ field, reason }) => {
      const row = rows.get(field ?? "") ?? rows.get("lariPerDollar");
      return problemAt(row as TableRow<string>, "value", reason);
    }),
  );
  const read = Object.entries(cellsOf(rulesOf({ ...current, ...reading.value })));
  return Object.fromEntries(read.filter(([name]) => name in typed));
}

export async function readSheet(
  upload: { file: Blob; table: RateSheet["table"]; source?: Source; part: FeePart },
  current: Rates,
): Promise<RateSheet> {
  const { file, table } = upload;
  if (table === "fees") return { table, fees: await readFeeSheet(file, upload) };
  if (table === "shipping") return { table, shipping: await readShippingSheet(file) };
  return { table, rules: await readRuleSheet(file, current) };
}
