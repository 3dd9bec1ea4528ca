import { useLocale } from "@car-auction/client";
import type { Translate } from "@car-auction/locales";
import type { RateProblem } from "@car-auction/rules/rate-checks";

export function useProblemText(): (problem: Pick<RateProblem, "reason" | "params">) => string {
  const { t, lookUp } = useLocale();
  return ({ reason, params }) => lookUp(`validation.${reason}`, params) ?? t("validation.invalid");
}

/** A tab's name, with how much there is to fix under it. */
export function withProblemCount(t: Translate, name: string, count: number): string {
  return count > 0 ? t("staff.calculator.toFix", { name, count }) : name;
}
