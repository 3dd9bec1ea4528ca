import type { Finding, Verdict } from "@car-auction/rules/history";
import type { Translate } from "./index";

type FindingLabel = Pick<Finding, "kind" | "severity">;

// Each function gives a badge's words and look, for the app and the back office alike.

const FINDING_LOOKS = {
  serious: { tone: "danger", icon: "alert-circle-outline" },
  caution: { tone: "warning", icon: "warning-outline" },
} as const;

const STATUS_LOOKS = {
  requested: { tone: "info", icon: "time-outline" },
  ready: { tone: "success", icon: "document-text-outline" },
  failed: { tone: "danger", icon: "close-circle-outline" },
} as const;

export function statusBadge(t: Translate, status: keyof typeof STATUS_LOOKS) {
  return { text: t(`reports.status.${status}`), ...STATUS_LOOKS[status] };
}

export function findingBadge(t: Translate, { kind, severity }: FindingLabel) {
  return { text: t(`reports.finding.${kind}.title`), ...FINDING_LOOKS[severity] };
}

/** The worst finding. With none it stays grey, because no finding is not a clean bill. */
export function verdictBadge(
  t: Translate,
  { verdict, worstFinding }: { verdict: Verdict; worstFinding: FindingLabel | null },
) {
  if (worstFinding) return findingBadge(t, worstFinding);
  return { text: t(`reports.verdict.${verdict}`), tone: "neutral" as const };
}
