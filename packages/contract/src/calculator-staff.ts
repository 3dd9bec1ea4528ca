import { RATE_TABLES } from "@car-auction/rules/rate-checks";
import { FEE_PARTS } from "@car-auction/rules/rates";
import { SOURCES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { moment, pageOf, pageQuery, route } from "./base";
import {
  feeBandSchema,
  ratesSchema,
  rateVersionSchema,
  shippingRateSchema,
  versionId,
} from "./rates";

export const RATE_SHEET_BYTES = 1024 * 1024;
export const SHEET_FORMATS = ["csv", "xlsx"] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const rateNote = z.string().trim().max(200, "tooLong");

const sheetSchema = z.discriminatedUnion("table", [
  z.object({ table: z.literal("fees"), fees: z.array(feeBandSchema) }),
  z.object({ table: z.literal("shipping"), shipping: z.array(shippingRateSchema) }),
  z.object({ table: z.literal("rules"), rules: z.record(z.string(), z.string()) }),
]);
export type RateSheet = z.infer<typeof sheetSchema>;

/** In the `data.problems` of `RATE_SHEET_REFUSED`. `reason` is a key under `validation`. */
export interface SheetProblem {
  line: number;
  column: string;
  value: string;
  reason: string;
  params?: Record<string, string | number>;
}

export const calculatorStaffContract = {
  versions: route("GET", "/staff/rates", "Published versions of the rates, newest first")
    .input(pageQuery)
    .output(
      pageOf(
        z.object({
          id: z.int(),
          publishedAt: moment,
          publishedBy: z.string().nullable(),
          note: z.string(),
          isSample: z.boolean(),
        }),
      ),
    ),
  version: route("GET", "/staff/rates/{id}", "One version of the rates")
    .input(z.object({ id: versionId }))
    .output(rateVersionSchema),
  exportSheet: route("GET", "/staff/rates/{id}/sheet", "One table of a version, as a sheet")
    .input(z.object({ id: versionId, table: z.enum(RATE_TABLES), format: z.enum(SHEET_FORMATS) }))
    .output(z.file()),
  readSheet: route("POST", "/staff/rates/sheet", "Read and check a sheet. Publishes nothing", {
    unwrapped: true,
  })
    .input(
      z.object({
        file: z.file(),
        table: z.enum(RATE_TABLES),
        /** For fee rows that name no auction. Without it they serve both. */
        source: z.enum(SOURCES).optional(),
        /** For fee rows that name no part. */
        part: z.enum(FEE_PARTS).default("buyer"),
      }),
    )
    .output(sheetSchema),
  publish: route("POST", "/staff/rates", "Publish the next version of the rates")
    .input(z.object({ basedOn: z.int(), rates: ratesSchema, note: rateNote.default("") }))
    .output(rateVersionSchema),
};
