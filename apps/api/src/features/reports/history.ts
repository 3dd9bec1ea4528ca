import { setTimeout as sleep } from "node:timers/promises";
import type { Appearance, Headline, History } from "@car-auction/contract/vehicle-history";
import type { SourceCheck } from "@car-auction/rules/history";
import { SOURCES } from "@car-auction/rules/vocabulary";
import type { Context } from "../../platform/context";
import { knownRecalls, type RecallCheck, recallsFor } from "../recalls/service";
import { assessVin } from "./records";
import type { ReportRow } from "./tables";

type Recalls = RecallCheck | "pending" | "unavailable" | "model_unknown" | "not_checked";

/** `instant` answers with what is known by then, while a slow recall lookup goes on. */
type Patience = "instant" | "thorough";
const INSTANT_WAIT_MILLIS = 40;

async function checkRecalls(
  ctx: Context,
  car: Appearance | undefined,
  patience: Patience,
): Promise<Recalls> {
  if (!car) return "model_unknown";
  if (!ctx.config.RECALLS_URL) return (await knownRecalls(ctx, car)) ?? "not_checked";
  const lookup = recallsFor(ctx, car).then((check) => check ?? ("unavailable" as const));
  if (patience === "thorough") return lookup;
  const answer = await Promise.race([lookup, sleep(INSTANT_WAIT_MILLIS, null)]);
  return answer ?? (await knownRecalls(ctx, car)) ?? "pending";
}

function recallSource(recalls: Recalls): SourceCheck {
  if (typeof recalls === "string") return { source: "recalls", state: recalls, at: null };
  return {
    source: "recalls",
    state: recalls.recalls.length > 0 ? "checked" : "no_records",
    at: recalls.checkedAt.toISOString(),
  };
}

/** Everything that a report says, from today's records. Call it outside transactions. */
export async function gatherHistory(
  ctx: Context,
  report: Pick<ReportRow, "vin" | "provider" | "status">,
  patience: Patience,
): Promise<{ headline: Headline; history: History }> {
  const { provider } = report;
  const { headline, ...records } = await assessVin(ctx, report.vin, provider);
  const recalls = await checkRecalls(ctx, records.appearances.at(-1), patience);
  const checkedAt = ctx.clock.now().toISOString();
  const withoutProvider = report.status === "requested" ? "pending" : "not_checked";
  return {
    headline,
    history: {
      ...records,
      checkedAt,
      provider,
      recalls: typeof recalls === "string" ? [] : recalls.recalls,
      sources: [
        ...SOURCES.map((source): SourceCheck => {
          const seen = records.appearances.some((appearance) => appearance.source === source);
          return { source, state: seen ? "checked" : "no_records", at: checkedAt };
        }),
        { source: "vin", state: "checked", at: checkedAt },
        recallSource(recalls),
        {
          source: "provider",
          state: provider ? "checked" : withoutProvider,
          at: provider?.obtainedAt ?? null,
        },
      ],
    },
  };
}
