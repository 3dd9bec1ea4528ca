import { useLocale, useNow, useT } from "@car-auction/client";
import type { ClaimSummary } from "@car-auction/contract/claim";
import { toMillis } from "@car-auction/rules/time";
import { Badge, Card, Tappable, Text } from "@car-auction/ui";
import { ClaimStatusBadge } from "@car-auction/ui/evidence";
import type { ReactNode } from "react";
import { View } from "react-native";

/** When staff will answer, or null if the buyer is not waiting. */
export function useReplyDue({
  replyDueAt: at,
}: ClaimSummary): { text: string; late: boolean } | null {
  const t = useT();
  const now = useNow();
  if (!at) return null;
  const late = toMillis(at) < toMillis(now);
  return { late, text: t(late ? "claims.replyOverdue" : "claims.replyDue", { at }) };
}

export function ClaimCard({ claim }: { claim: ClaimSummary }): ReactNode {
  const { t, format } = useLocale();
  const due = useReplyDue(claim);
  const unread = claim.unread > 0 ? t("claims.unread", { number: claim.unread }) : null;
  const title = `${t(`claims.type.${claim.type}`)} · ${claim.carName}`;
  const credit = claim.credit && `${t("claims.facts.credit")}: ${format.usd(claim.credit)}`;
  const news = due?.text ?? credit;
  const label = [title, claim.number, t(`claims.status.${claim.status}`), unread, news];
  return (
    <Tappable href={`/claims/${claim.id}`} label={label.filter(Boolean).join(", ")}>
      <Card className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <ClaimStatusBadge status={claim.status} />
          {unread ? <Badge icon="chatbubble-outline" tone="danger" text={unread} /> : null}
          <Text variant="caption" className="ml-auto shrink">
            {`${claim.number} · ${format.date(claim.updatedAt)}`}
          </Text>
        </View>
        <Text variant="strong">{title}</Text>
        <Text variant="muted" numberOfLines={2}>
          {claim.description}
        </Text>
        {news ? (
          <Text variant="label" className={due?.late ? "text-warning" : "text-deep"}>
            {news}
          </Text>
        ) : null}
      </Card>
    </Tappable>
  );
}
