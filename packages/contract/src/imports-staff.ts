import { SOURCES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { id, moment, pageOf, pageQuery, route } from "./base";

export const IMPORT_ORIGINS = ["upload", "command", "feed"] as const;
export type ImportOrigin = (typeof IMPORT_ORIGINS)[number];

export const IMPORT_STATUSES = ["held", "publishing", "done", "failed", "discarded"] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** Why a full listing waits for staff. */
export const HOLD_REASONS = ["smaller", "older"] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

export const SKIP_CODES = [
  "vehicleType",
  "country",
  "state",
  "malformed",
  "lotNumber",
  "duplicate",
  "otherSource",
  "year",
  "make",
  "saleDate",
  "saleTime",
  "timeZone",
  "price",
  "odometer",
  "outdated",
  "numberTaken",
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

const lotImportSchema = z.object({
  id,
  source: z.enum(SOURCES),
  origin: z.enum(IMPORT_ORIGINS),
  fileName: z.string().nullable(),
  full: z.boolean(),
  status: z.enum(IMPORT_STATUSES),
  /** Why it failed or is held: an error's code, and the data for its message. */
  problem: z.object({ code: z.string(), data: z.record(z.string(), z.unknown()) }).nullable(),
  lotCount: z.int(),
  /** How many of `lotCount` publishing has passed. */
  checked: z.int(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  unlisted: z.int(),
  skippedCount: z.int(),
  skippedByCode: z.partialRecord(z.enum(SKIP_CODES), z.int()),
  createdAt: moment,
  finishedAt: moment.nullable(),
});
export type LotImport = z.infer<typeof lotImportSchema>;

const skippedLineSchema = z.object({
  line: z.int(),
  /** In the caller's language. */
  reason: z.string(),
  code: z.enum(SKIP_CODES),
  /** The cell at fault. */
  value: z.string(),
  lotNumber: z.string().nullable(),
});
export type SkippedLine = z.infer<typeof skippedLineSchema>;

const importResultSchema = lotImportSchema.extend({ skipped: z.array(skippedLineSchema) });
export type ImportResult = z.infer<typeof importResultSchema>;

export const importsStaffContract = {
  upload: route("POST", "/staff/lots/import", "Import a CSV or xlsx lot file of up to 500 MB")
    .input(z.object({ file: z.file(), source: z.enum(SOURCES), full: z.boolean().optional() }))
    .output(importResultSchema),
  list: route("GET", "/staff/imports", "Imports, newest first")
    .input(
      pageQuery.extend({
        status: z.enum(IMPORT_STATUSES).optional(),
        origin: z.enum(IMPORT_ORIGINS).optional(),
      }),
    )
    .output(pageOf(lotImportSchema)),
  get: route("GET", "/staff/imports/{id}", "One import")
    .input(z.object({ id }))
    .output(lotImportSchema),
  skipped: route("GET", "/staff/imports/{id}/skipped", "The rows that an import left out")
    .input(pageQuery.extend({ id, code: z.enum(SKIP_CODES).optional() }))
    .output(pageOf(skippedLineSchema)),
  decide: route(
    "POST",
    "/staff/imports/{id}/decision",
    "Publish or discard a full listing that is held",
  )
    .input(z.object({ id, decision: z.enum(["confirm", "discard"]) }))
    .output(lotImportSchema),
  feeds: route("GET", "/staff/lot-feeds", "The sources that are fetched on a schedule").output(
    z.object({ sources: z.array(z.enum(SOURCES)), everyMinutes: z.number() }),
  ),
};
