import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import { id, moment, pageQuery } from "./base";
import {
  findingLabelSchema,
  headlineSchema,
  historySchema,
  vinFactsSchema,
} from "./vehicle-history";

export const REPORT_STATUSES = ["requested", "ready", "failed"] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const FAILURE_REASONS = ["vin_unknown", "provider_unavailable", "other"] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const reportSummarySchema = headlineSchema.extend({
  id,
  userId: id,
  vin: z.string(),
  status: z.enum(REPORT_STATUSES),
  /** The PDF in the buyer's language: a path on this server, good for 10 to 20 minutes. */
  fileUrl: z.string().nullable(),
  createdAt: moment,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = reportSummarySchema.extend({
  failure: z.object({ reason: z.enum(FAILURE_REASONS), note: z.string().nullable() }).nullable(),
  /** Today's records until the report is ready; from then on, those that its PDF shows. */
  history: historySchema,
});
export type Report = z.infer<typeof reportSchema>;

const reportStateSchema = reportSummarySchema.pick({ id: true, status: true, createdAt: true });
export type ReportState = z.infer<typeof reportStateSchema>;

export const vinPreviewSchema = headlineSchema.extend({
  vin: z.string(),
  vinFacts: vinFactsSchema,
  appearanceCount: z.int(),
  findings: z.array(findingLabelSchema),
  /** The report that ordering this VIN now would open. */
  existing: reportStateSchema.nullable(),
  allowance: z.object({ limit: z.int(), left: z.int(), resetsAt: moment }),
});
export type VinPreview = z.infer<typeof vinPreviewSchema>;

export const reportSearch = pageQuery.extend({
  query: z.string().max(LIMITS.queryLength, "tooLong").optional(),
  status: z.enum(REPORT_STATUSES).optional(),
});
