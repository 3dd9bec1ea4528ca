import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import { id, pageOf, route } from "./base";
import { reportSchema, reportSearch, reportSummarySchema, vinPreviewSchema } from "./report";

const typedVin = z.object({ vin: z.string("required").max(LIMITS.queryLength, "tooLong") });

export const reportsContract = {
  preview: route("GET", "/vins/{vin}", "The car that a VIN belongs to, and its findings")
    .input(typedVin)
    .output(vinPreviewSchema),
  order: route("POST", "/reports", "Order a report, or open the one from the last 30 days", {
    unwrapped: true,
  })
    .input(typedVin)
    .output(reportSchema),
  list: route("GET", "/reports", "The buyer's reports, newest first")
    .input(reportSearch)
    .output(pageOf(reportSummarySchema)),
  get: route("GET", "/reports/{id}", "One report").input(z.object({ id })).output(reportSchema),
};

export const reportsErrors = {
  VIN_INVALID: 400,
  VIN_LOOK_ALIKE: 400,
  REPORT_LIMIT_REACHED: 429,
  REPORT_ALREADY_HANDLED: 409,
  PROVIDER_PDF_ENCRYPTED: 400,
  PROVIDER_PDF_TOO_LONG: 413,
  READING_IN_FUTURE: 400,
} as const;

export { reportsStaffContract } from "./reports-staff";
