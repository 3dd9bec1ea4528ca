import { after, DAY } from "@car-auction/rules/time";
import { vinCheckDigit } from "@car-auction/rules/vin";
import { insertLots } from "../demo/sample-lots";
import type { LotRow } from "../features/lots/tables";
import type { Context } from "../platform/context";
import { writePdf } from "../platform/pdf/writer";
import { lotRow } from "./lots";

let nextSerial = 100_000;

/** An unused, valid VIN of a 2021 Toyota. */
export function newVin(): string {
  const tail = `MU${nextSerial++}`;
  return `4T1B11HK${vinCheckDigit(`4T1B11HK0${tail}`)}${tail}`;
}

/** Lists one new car once for each entry, a year apart. The last listing is on sale now. */
export async function addListings(
  ctx: Context,
  ...listings: Partial<LotRow>[]
): Promise<{ vin: string; lots: LotRow[] }> {
  const vin = newVin();
  const lots = listings.map((overrides, position) => {
    const yearsAgo = listings.length - 1 - position;
    const listedAt = after(ctx.clock.now(), -yearsAgo * 365 * DAY);
    return lotRow(listedAt, { vin, status: yearsAgo > 0 ? "closed" : "listed", ...overrides });
  });
  await insertLots(ctx, lots);
  return { vin, lots };
}

/** A provider's report with one line on each page. */
export async function providerPdf(...pages: string[]): Promise<File> {
  const bytes = await writePdf({ title: "Provider", language: "en" }, (pdf) => {
    for (const [position, line] of pages.entries()) {
      if (position > 0) pdf.doc.addPage();
      pdf.paragraph(line);
    }
  });
  return new File([bytes], "provider.pdf", { type: "application/pdf" });
}
