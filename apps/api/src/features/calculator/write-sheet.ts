import type { SheetFormat } from "@car-auction/contract/calculator-staff";
import type { RateVersion } from "@car-auction/contract/rates";
import { rulesOf } from "@car-auction/rules/rate-changes";
import type { RateTable } from "@car-auction/rules/rate-checks";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { writeCsv } from "hucre/csv";
import { writeXlsx } from "hucre/xlsx";
import type { TableLayout } from "../../platform/tables-in/layout";
import { FEE_LAYOUT, RULE_LAYOUT, SHIPPING_LAYOUT } from "./sheet-layouts";

type Cell = string | number | null;

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

function laidOut<Field extends string>(
  layout: TableLayout<Field>,
  rows: Record<Field, Cell>[],
): Cell[][] {
  const fields = Object.keys(layout.columns) as Field[];
  return [
    fields.map((field) => layout.columns[field][0] ?? field),
    ...rows.map((row) => fields.map((field) => row[field])),
  ];
}

function rowsOf(rates: RateVersion, table: RateTable): Cell[][] {
  if (table === "shipping") return laidOut(SHIPPING_LAYOUT, rates.shipping);
  if (table === "fees") {
    return laidOut(
      FEE_LAYOUT,
      rates.fees.map((band) => ({ ...band, source: SOURCE_NAMES[band.source] })),
    );
  }
  return laidOut(
    RULE_LAYOUT,
    Object.entries(rulesOf(rates)).map(([rule, value]) => ({ rule, value })),
  );
}

/** A sheet that `readSheet` takes back unchanged. Text is never left to run as a formula. */
export async function writeSheet(
  rates: RateVersion,
  table: RateTable,
  format: SheetFormat,
): Promise<File> {
  const rows = rowsOf(rates, table);
  const name = `${table}-v${rates.id}.${format}`;
  if (format === "csv") {
    return new File([writeCsv(rows, { bom: true, escapeFormulae: true })], name, {
      type: "text/csv",
    });
  }
  const workbook = await writeXlsx({ sheets: [{ name: table, rows, freezePane: { rows: 1 } }] });
  return new File([new Uint8Array(workbook)], name, { type: XLSX });
}
