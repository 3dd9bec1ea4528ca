import { TITLE_BRANDS } from "@car-auction/rules/history";
import { LIMITS } from "@car-auction/rules/limits";
import { LANGUAGES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { day, id, moment, pageOf, route } from "./base";
import { FAILURE_REASONS, reportSchema, reportSearch, reportSummarySchema } from "./report";
import { providerSchema } from "./vehicle-history";

export const MAX_PROVIDER_PAGES = 200;
export const MAX_PROVIDER_READINGS = 100;

const upTo = (most: number) => z.int("wholeNumber").min(0, "notNegative").max(most, "tooLarge");

export const providerFactsInput = z.strictObject({
  titleBrands: z.array(z.enum(TITLE_BRANDS)).max(TITLE_BRANDS.length).default([]),
  accidents: upTo(99).nullable().default(null),
  owners: upTo(99).nullable().default(null),
  odometerReadings: z
    .array(z.object({ date: day, miles: upTo(2_000_000) }))
    .max(MAX_PROVIDER_READINGS, "tooLong")
    .default([]),
});

export const providerName = z.string().trim().max(60, "tooLong");

// A multipart field can only be text, so beside a file the facts come as JSON.
const factsOrTheirJson = z.preprocess(
  (given: string | z.input<typeof providerFactsInput>, context) => {
    try {
      return typeof given === "string" ? JSON.parse(given) : given;
    } catch {
      context.addIssue({ code: "custom", message: "invalid" });
      return z.NEVER;
    }
  },
  providerFactsInput,
);

const releaseInput = z
  .object({
    id,
    file: z.file().optional(),
    /** A `fileId` from the report's `held`. Its name and facts apply unless new ones are given. */
    reuseFileId: id.optional(),
    providerName: providerName.optional(),
    findings: factsOrTheirJson.optional(),
  })
  .refine(({ file, reuseFileId }) => !(file && reuseFileId), {
    path: ["file"],
    message: "attachOrReuse",
  });
export type Release = z.output<typeof releaseInput>;

export const failureInput = z
  .object({
    reason: z.enum(FAILURE_REASONS, "required"),
    note: z.string().trim().max(LIMITS.messageLength, "tooLong").default(""),
  })
  .refine(({ reason, note }) => reason !== "other" || note !== "", {
    path: ["note"],
    message: "required",
  });

const queueFields = {
  buyer: z.object({ id, name: z.string(), email: z.string(), language: z.enum(LANGUAGES) }),
  /** The car's next sale. */
  saleAt: moment.nullable(),
  /** What a requested report is waiting for, if not simply for staff. */
  progress: z.enum(["rendering", "renderFailed"]).nullable(),
};

const queuedReportSchema = reportSummarySchema.extend(queueFields);
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const staffReportSchema = reportSchema.extend({
  ...queueFields,
  /** Provider PDFs from any buyer's reports on this VIN, newest first. */
  held: z.array(providerSchema.extend({ fileId: id, url: z.string() })),
});
export type StaffReport = z.infer<typeof staffReportSchema>;

export const dailyLimit = upTo(1000).min(1, "positive");
const settingsSchema = z.object({ dailyLimit });

export const reportsStaffContract = {
  list: route("GET", "/staff/reports", "Requested reports by soonest sale; others newest first")
    .input(reportSearch.extend({ buyerId: id.optional() }))
    .output(pageOf(queuedReportSchema)),
  get: route("GET", "/staff/reports/{id}", "One report, with the provider PDFs held for its VIN")
    .input(z.object({ id }))
    .output(staffReportSchema),
  release: route("POST", "/staff/reports/{id}/release", "Release, with or without a provider", {
    unwrapped: true,
  })
    .input(releaseInput)
    .output(reportSchema),
  fail: route("POST", "/staff/reports/{id}/fail", "Fail an order and tell the buyer why", {
    unwrapped: true,
  })
    .input(failureInput.safeExtend({ id }))
    .output(reportSchema),
  settings: route("GET", "/staff/report-settings", "The daily limit of orders per buyer").output(
    settingsSchema,
  ),
  saveSettings: route("PUT", "/staff/report-settings", "Change the daily limit")
    .input(settingsSchema)
    .output(settingsSchema),
};
