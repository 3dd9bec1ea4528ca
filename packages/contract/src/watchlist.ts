import { LEAD_MINUTES, WATCH_LIMITS } from "@car-auction/rules/watchlist";
import { z } from "zod";
import { dollars, id, listOf, moment, positiveDollars, route } from "./base";
import { bareBidSchema } from "./bids";
import { lotIdSchema, lotSchema } from "./lot";
import { REPORT_STATUSES } from "./report";

export const watchNoteSchema = z.string().trim().max(WATCH_LIMITS.noteLength, "watchNoteTooLong");

const watchItemSchema = z.object({
  lotId: z.string(),
  addedAt: moment,
  bidWhenAdded: z.int(),
  note: z.string(),
  targetPrice: z.int().nullable(),
  lot: lotSchema,
  /** Another lot with the same VIN that is on sale now. */
  relistedAs: lotSchema.nullable(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

const watchlistSchema = listOf(watchItemSchema.extend({ userId: id }));
export type Watchlist = z.infer<typeof watchlistSchema>;

const watchDetailsSchema = z.object({
  note: watchNoteSchema.optional(),
  targetPrice: positiveDollars.nullable().optional(),
  /** These two date a star that was made offline, or is put back. They never change an existing one. */
  addedAt: moment.optional(),
  bidWhenAdded: dollars.optional(),
});
export type WatchDetails = z.infer<typeof watchDetailsSchema>;

const watchSettingsSchema = z.object({
  leadMinutes: z.literal(LEAD_MINUTES, "watchLeadTime"),
  /** An IANA name, such as `Asia/Tbilisi`. */
  timeZone: z.string().max(64),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

const watchStandingSchema = z.object({
  /** The latest for each lot. */
  bids: z.array(bareBidSchema),
  reports: z.array(z.object({ id, vin: z.string(), status: z.enum(REPORT_STATUSES) })),
});
export type WatchStanding = z.infer<typeof watchStandingSchema>;

const oneLot = z.object({ lotId: lotIdSchema });

// Each of these is safe to repeat as it is, and its answer is too large to keep for a replay.
const repeatable = { unwrapped: true };

export const watchlistContract = {
  list: route("GET", "/watchlist", "Starred lots, soonest sale first").output(watchlistSchema),
  standing: route(
    "GET",
    "/watchlist/standing",
    "The buyer's bids and reports on starred lots",
  ).output(watchStandingSchema),
  star: route("PUT", "/watchlist/{lotId}", "Star a lot, or change its note or target", repeatable)
    .input(oneLot.extend(watchDetailsSchema.shape))
    .output(watchlistSchema),
  unstar: route("DELETE", "/watchlist/{lotId}", "Remove a star", repeatable)
    .input(oneLot)
    .output(watchlistSchema),
  unstarMany: route("POST", "/watchlist/removals", "Remove several stars", repeatable)
    .input(z.object({ lotIds: z.array(lotIdSchema).max(WATCH_LIMITS.lots) }))
    .output(watchlistSchema),
  move: route(
    "POST",
    "/watchlist/{lotId}/move",
    "Move a star, with its note and target, to another lot of the same VIN",
    repeatable,
  )
    .input(oneLot.extend({ toLotId: lotIdSchema }))
    .output(watchlistSchema),
  settings: route("GET", "/me/watchlist-settings", "When reminders come").output(
    watchSettingsSchema,
  ),
  changeSettings: route("PATCH", "/me/watchlist-settings", "Set the lead time or the time zone")
    .input(watchSettingsSchema.partial())
    .output(watchSettingsSchema),
};

export const watchlistStaffContract = {};

export const watchlistErrors = {
  WATCHLIST_FULL: 409,
  NOT_THE_SAME_CAR: 422,
  UNKNOWN_TIME_ZONE: 422,
} as const;
