import { itemsOf, paged, useLocale } from "@car-auction/client";
import { LIMITS } from "@car-auction/rules/limits";
import { Button, Field, Icon, Loaded, Screen } from "@car-auction/ui";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { MoreRows, Table } from "@/lib/table";

export function BuyersPage(): ReactNode {
  const { t, format } = useLocale();
  const [query, setQuery] = useState("");
  const buyers = useInfiniteQuery(
    api.staff.office.buyers.infiniteOptions({
      input: (page: number) => ({ page, query }),
      ...paged,
      placeholderData: keepPreviousData,
    }),
  );
  const title = t("staff.common.pages.buyers");
  return (
    <Screen wide title={title}>
      <Field
        label={t("staff.office.findBuyer")}
        value={query}
        onChangeText={setQuery}
        maxLength={LIMITS.queryLength}
        leading={<Icon name="search-outline" />}
      />
      <Loaded query={buyers}>
        {(data) => (
          <Table
            label={title}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("common.nothingFound")}
            columns={[
              {
                title: t("account.email"),
                cell: ({ id, email }) => (
                  <Button
                    small
                    variant="plain"
                    className="self-start px-0"
                    label={email}
                    href={`/buyers/${id}`}
                  />
                ),
              },
              { title: t("account.name"), cell: ({ name }) => name },
              { title: t("account.phone"), cell: ({ phone }) => phone },
              { title: t("staff.office.joined"), cell: ({ createdAt }) => format.date(createdAt) },
              {
                title: t("staff.office.deposit"),
                numeric: true,
                cell: ({ balance }) => format.usd(balance),
              },
            ]}
          />
        )}
      </Loaded>
      <MoreRows query={buyers} />
    </Screen>
  );
}
