import { useT } from "@car-auction/client";
import type { WorkQueue } from "@car-auction/contract/office";
import { SECOND } from "@car-auction/rules/time";
import { Card, Empty, type IconName, Loaded, MenuRow, Screen } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";

const QUEUES: Record<WorkQueue, { href: string; icon: IconName }> = {
  toPlace: { href: "/desk?queue=toPlace", icon: "hammer-outline" },
  toRelay: { href: "/desk?queue=toRelay", icon: "swap-horizontal-outline" },
  toRecord: { href: "/desk?queue=toRecord", icon: "flag-outline" },
  payments: { href: "/payments", icon: "wallet-outline" },
  rates: { href: "/rates", icon: "calculator-outline" },
  imports: { href: "/imports", icon: "cloud-upload-outline" },
  reports: { href: "/reports", icon: "document-text-outline" },
  claims: { href: "/claims", icon: "chatbubbles-outline" },
  noShipping: { href: "/invoices?status=noShipping", icon: "boat-outline" },
  overdue: { href: "/invoices?status=overdue", icon: "time-outline" },
};
const alsoAreas = ["bids", "wallet", "calculator", "imports", "reports", "claims"];

export function HomePage(): ReactNode {
  const t = useT();
  // Some queues fill by the clock alone, with no event.
  const waiting = useQuery(
    api.staff.office.waiting.queryOptions({ meta: { alsoAreas }, refetchInterval: 30 * SECOND }),
  );
  return (
    <Screen title={t("staff.office.waiting")}>
      <Loaded query={waiting}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="checkmark-done-outline" title={t("staff.office.nothingWaiting")} />
          ) : (
            <Card>
              {items.map(({ queue, count, oldestAt }) => (
                <MenuRow
                  key={queue}
                  {...QUEUES[queue]}
                  label={t(`staff.office.queues.${queue}`)}
                  badge={String(count)}
                  detail={oldestAt ? t("staff.office.since", { at: oldestAt }) : undefined}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
