import { itemsOf, paged, useLocale } from "@car-auction/client";
import { CLAIM_VIEWS, type ClaimView, type QueuedClaim } from "@car-auction/contract/claims-staff";
import { CLAIM_TYPES, type ClaimType } from "@car-auction/rules/claims";
import { LIMITS } from "@car-auction/rules/limits";
import { Field, Icon, Loaded, Screen, Segments, Select } from "@car-auction/ui";
import { ClaimStatusBadge } from "@car-auction/ui/evidence";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { BuyerLink, TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";
import { NOBODY, useAssignees } from "./assignees";
import { Waiting } from "./waiting";

export function ClaimQueuePage(): ReactNode {
  const { t, format } = useLocale();
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const assignees = useAssignees();
  const [view, setView] = useState<ClaimView>(buyerId ? "all" : "active");
  const [type, setType] = useState<ClaimType | "">("");
  const [assignee, setAssignee] = useState("");
  const [query, setQuery] = useState("");
  const filters = {
    view,
    query,
    buyerId,
    type: type || undefined,
    assignee: assignee || undefined,
  };
  const claims = useInfiniteQuery({
    ...api.staff.claims.list.infiniteOptions({
      input: (page: number) => ({ ...filters, page }),
      ...paged,
    }),
    placeholderData: keepPreviousData,
  });

  const nameOfView = (value: ClaimView): string => {
    if (value === "all") return t("common.all");
    if (value === "active" || value === "overdue") return t(`staff.claims.${value}`);
    return t(`claims.status.${value}`);
  };
  const any = { value: "" as const, label: t("common.all") };
  const columns: Column<QueuedClaim>[] = [
    {
      title: t("claims.claim"),
      cell: ({ id, number, carName }) => (
        <TextLink href={`/claims/${id}`} text={number} detail={carName} />
      ),
    },
    { title: t("staff.claims.waiting"), cell: (claim) => <Waiting claim={claim} /> },
    { title: t("claims.facts.type"), cell: (claim) => t(`claims.type.${claim.type}`) },
    {
      title: t("staff.common.status"),
      cell: ({ status }) => (
        <View>
          <ClaimStatusBadge status={status} />
        </View>
      ),
    },
    { title: t("staff.common.buyer"), cell: ({ buyer }) => <BuyerLink buyer={buyer} /> },
    {
      title: t("staff.claims.assignee"),
      cell: ({ assigneeId }) =>
        assignees.find(({ value }) => value === (assigneeId ?? NOBODY))?.label,
    },
    {
      title: t("staff.common.amount"),
      numeric: true,
      cell: ({ amount }) => amount && format.usd(amount),
    },
  ];

  return (
    <Screen wide title={t("staff.common.pages.claims")}>
      <Segments<ClaimView>
        label={t("staff.claims.show")}
        options={CLAIM_VIEWS.map((value) => ({ value, label: nameOfView(value) }))}
        value={view}
        onChange={setView}
      />
      <View className="flex-row flex-wrap items-end gap-3">
        <Field
          className="min-w-[14rem] flex-[2]"
          label={t("staff.claims.search")}
          value={query}
          onChangeText={setQuery}
          maxLength={LIMITS.queryLength}
          leading={<Icon name="search-outline" />}
        />
        <Select<typeof type>
          className="min-w-[10rem] flex-1"
          label={t("claims.facts.type")}
          options={[
            any,
            ...CLAIM_TYPES.map((value) => ({ value, label: t(`claims.type.${value}`) })),
          ]}
          value={type}
          onChange={setType}
        />
        <Select<string>
          className="min-w-[10rem] flex-1"
          label={t("staff.claims.assignee")}
          options={[any, ...assignees]}
          value={assignee}
          onChange={setAssignee}
        />
      </View>
      <Loaded query={claims}>
        {(data) => (
          <Table
            label={t("staff.common.pages.claims")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("staff.claims.empty")}
          />
        )}
      </Loaded>
      <MoreRows query={claims} />
    </Screen>
  );
}
