import type { RateVersion } from "@car-auction/contract/rates";
import { compareRates } from "@car-auction/rules/rate-changes";
import { findRateProblems } from "@car-auction/rules/rate-checks";
import type { Rates } from "@car-auction/rules/rates";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { logStaffAction } from "../audit/service";
import { addRateVersion, latestRates } from "./service";

/** The sample mark stays for as long as most of the demo's tariff does. */
function keepsSampleTariff(current: RateVersion, changedRoutes: number): boolean {
  return current.isSample && changedRoutes * 2 < current.shipping.length;
}

/** Refuses if anyone has published since `basedOn`, so that the preview was the whole change. */
export function publishRates(
  ctx: Context,
  staffId: string,
  { basedOn, rates, note }: { basedOn: number; rates: Rates; note: string },
): Promise<RateVersion> {
  const problems = findRateProblems(rates);
  if (problems.length > 0) throw refusal("RATES_INVALID", { problems: problems.slice(0, 20) });

  return inTransaction(ctx, async (tx) => {
    const current = await latestRates(tx);
    if (current.id !== basedOn) throw refusal("RATES_OUTDATED");
    const changes = compareRates(current, rates);
    if (changes.count === 0) throw refusal("RATES_UNCHANGED");

    const version = await addRateVersion(tx, {
      id: current.id + 1,
      rates,
      note,
      isSample: keepsSampleTariff(current, changes.shipping.length),
      publishedBy: staffId,
    });
    if (!version) throw refusal("RATES_OUTDATED");
    await logStaffAction(tx, {
      staffId,
      action: "staff.calculator.actions.published",
      subjectId: String(version.id),
      details: { version: version.id, changes: changes.count },
    });
    return version;
  });
}
