import { itemsOf, paged, useLocale, useT } from "@car-auction/client";
import { Button, Loaded, Screen } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { MoreRows, Table } from "@/lib/table";

export function ActionLog({ buyerId }: { buyerId?: string }): ReactNode {
  const { t, lookUp, format } = useLocale();
  const log = useInfiniteQuery(
    api.staff.office.log.infiniteOptions({
      input: (page: number) => ({ page, buyerId }),
      ...paged,
      staleTime: 0,
      meta: { alsoAreas: ["wallet", "bids"] },
    }),
  );
  return (
    <>
      <Loaded query={log}>
        {(data) => (
          <Table
            label={t("staff.common.pages.log")}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("staff.office.logEmpty")}
            columns={[
              { title: t("staff.common.when"), cell: ({ at }) => format.dateTime(at) },
              { title: t("staff.office.who"), cell: ({ staffEmail }) => staffEmail },
              {
                title: t("staff.office.what"),
                cell: ({ action, details }) => lookUp(action, details) ?? action,
              },
              {
                title: t("staff.common.buyer"),
                cell: (entry) =>
                  entry.buyerEmail && (
                    <Button
                      small
                      variant="plain"
                      className="self-start px-0"
                      label={entry.buyerEmail}
                      href={`/buyers/${entry.buyerId}`}
                    />
                  ),
              },
            ]}
          />
        )}
      </Loaded>
      <MoreRows query={log} />
    </>
  );
}

export function LogPage(): ReactNode {
  return (
    <Screen wide title={useT()("staff.common.pages.log")}>
      <ActionLog />
    </Screen>
  );
}
