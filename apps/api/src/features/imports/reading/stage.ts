import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import type { SkipCode } from "@car-auction/contract/imports-staff";
import { SOURCE_NAMES, type Source } from "@car-auction/rules/vocabulary";
import { findColumns } from "../../../platform/tables-in/layout";
import { FileError } from "../../../platform/tables-in/problem";
import { readTable, type TableRow } from "../../../platform/tables-in/read-table";
import { remembered, Skip, tidyText } from "./cells";
import { LOT_TABLE, type LotField, sourceOfHeader } from "./columns";
import { AmbiguousDate, type DateOrder, orderShownBy, readMoment } from "./dates";
import { type Listing, readListing, readLotNumber } from "./listing";
import { mentionLine, stagedLine } from "./staged-file";

const MAX_SKIPPED = 200_000;
const WRITE_LENGTH = 256 * 1024;

export interface StageOrder {
  filePath: string;
  stagedPath: string;
  source: Source;
  now: Date;
}

export interface SkippedRow {
  line: number;
  lotNumber: string | null;
  code: SkipCode;
  value: string;
}

export interface StageReport {
  lotCount: number;
  skipped: SkippedRow[];
  /** The latest of the rows' own times, in a file that has them. */
  newestRowAt: string | null;
}

/** Thrown to start again once the order of day and month is known. */
class NeedsDateOrder extends FileError {}

async function findDateOrder(filePath: string): Promise<DateOrder | null> {
  const shown = new Set<DateOrder | null>();
  for await (const { cells } of readTable(filePath, LOT_TABLE))
    shown.add(orderShownBy(cells.saleAt));
  shown.delete(null);
  return shown.size === 1 ? ([...shown][0] ?? null) : null;
}

function rowTimeReader(now: Date, order: DateOrder | null): (text: string) => string | null {
  return (text) => {
    // Every row has its own time, so Copart's usual form is spared the search through formats.
    if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/.test(text) && Date.parse(text) <= now.getTime())
      return text.replace("Z", ".000Z");
    const moment = readMoment({ date: text }, order);
    if (typeof moment !== "string") return null;
    return new Date(Math.min(Date.parse(moment), now.getTime())).toISOString();
  };
}

async function* stagedLines(
  { filePath, source, now }: StageOrder,
  order: DateOrder | null,
  report: StageReport,
): AsyncGenerator<string> {
  const lineByLot = new Map<string, number>();
  const readRowTime = rowTimeReader(now, order);
  const readSale = remembered((cells) => {
    const [date = "", time, zone] = cells.split("\n");
    return readMoment({ date, time, zone }, order);
  });
  let hasSaleDates = false;

  const checkHeader = (header: string[]): void => {
    hasSaleDates = findColumns(LOT_TABLE, header).has("saleAt");
    const found = sourceOfHeader(header) ?? source;
    if (found === source) return;
    const names = { found: SOURCE_NAMES[found], chosen: SOURCE_NAMES[source] };
    throw new FileError("IMPORT_WRONG_SOURCE", names);
  };

  const readRow = (row: TableRow<LotField>, lotNumber: string | null): Listing | Skip => {
    const { cells, line } = row;
    if (row.isMalformed) return new Skip("malformed", "");
    if (!lotNumber) return new Skip("lotNumber", cells.lotNumber);
    if (lineByLot.has(lotNumber)) return new Skip("duplicate", String(lineByLot.get(lotNumber)));
    const listing = readListing(cells, source, now.getUTCFullYear() + 2);
    if (listing instanceof Skip || !hasSaleDates) return listing;
    const saleAt = readSale(`${cells.saleAt}\n${cells.saleTime}\n${cells.timeZone}`);
    if (saleAt instanceof AmbiguousDate) {
      throw new NeedsDateOrder("IMPORT_AMBIGUOUS_DATE", { line, value: saleAt.value });
    }
    return saleAt instanceof Skip ? saleAt : Object.assign(listing, { saleAt });
  };

  let pending = "";
  for await (const row of readTable(filePath, LOT_TABLE, checkHeader)) {
    const { line } = row;
    const lotNumber = readLotNumber(row.cells.lotNumber);
    const listing = readRow(row, lotNumber);
    if (listing instanceof Skip) {
      const skipped = { line, lotNumber, code: listing.code, value: tidyText(listing.value) };
      if (report.skipped.push(skipped) > MAX_SKIPPED) {
        throw new FileError("IMPORT_TOO_MANY_SKIPPED", { limit: MAX_SKIPPED });
      }
      if (lotNumber) pending += mentionLine(lotNumber);
    } else if (lotNumber) {
      const updatedAt = readRowTime(row.cells.updatedAt);
      if (updatedAt && updatedAt > (report.newestRowAt ?? "")) report.newestRowAt = updatedAt;
      lineByLot.set(lotNumber, line);
      report.lotCount++;
      pending += stagedLine({ lotNumber, line, updatedAt, listing });
    }
    if (pending.length < WRITE_LENGTH) continue;
    yield pending;
    pending = "";
  }
  yield pending;
}

async function stageWith(order: StageOrder, dateOrder: DateOrder | null): Promise<StageReport> {
  const report: StageReport = { lotCount: 0, skipped: [], newestRowAt: null };
  await pipeline(
    stagedLines(order, dateOrder, report),
    createWriteStream(order.stagedPath, { flush: true }),
  );
  return report;
}

/** Checks a whole lot file and writes its lots, in our own terms, to `stagedPath`. */
export async function stageFile(order: StageOrder): Promise<StageReport> {
  try {
    return await stageWith(order, null);
  } catch (error) {
    const dateOrder = error instanceof NeedsDateOrder && (await findDateOrder(order.filePath));
    if (!dateOrder) throw error;
    return stageWith(order, dateOrder);
  }
}
