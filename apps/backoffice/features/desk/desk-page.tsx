import { paged, useLocale } from "@car-auction/client";
import { DESK_QUEUES } from "@car-auction/contract/bids-staff";
import { LIMITS } from "@car-auction/rules/limits";
import { Empty, Field, Icon, Loaded, Screen, Segments } from "@car-auction/ui";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { api } from "@/lib/api";
import { MoreRows } from "@/lib/table";
import { DeskLotCard } from "./desk-lot-card";
import { type DeskTask, TaskSheet } from "./task-sheet";

export function DeskPage(): ReactNode {
  const { t, format } = useLocale();
  const params = useLocalSearchParams<{ queue?: string; buyerId?: string }>();
  const { buyerId } = params;
  const queue = DESK_QUEUES.find((name) => name === params.queue) ?? "toPlace";
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());
  const [task, setTask] = useState<DeskTask | null>(null);

  const counts: Record<string, number> =
    useQuery(api.staff.bids.deskCounts.queryOptions()).data ?? {};
  const lots = useInfiniteQuery(
    api.staff.bids.desk.infiniteOptions({
      input: (page: number) => ({ queue, query, buyerId, page }),
      ...paged,
    }),
  );
  const labelOf = (name: (typeof DESK_QUEUES)[number]): string => {
    const count = counts[name];
    return (
      t(`staff.bids.queue.${name}`) + (count === undefined ? "" : ` · ${format.integer(count)}`)
    );
  };

  return (
    <Screen wide title={t("staff.common.pages.desk")} subtitle={t("staff.bids.subtitle")}>
      <Field
        hideLabel
        label={t("staff.bids.find")}
        placeholder={t("staff.bids.find")}
        maxLength={LIMITS.queryLength}
        value={typed}
        onChangeText={setTyped}
        leading={<Icon name="search-outline" />}
      />
      <Segments
        label={t("staff.bids.queues")}
        options={DESK_QUEUES.map((value) => ({ value, label: labelOf(value) }))}
        value={query || buyerId ? null : queue}
        onChange={(chosen) => {
          setTyped("");
          router.setParams({ queue: chosen, buyerId: undefined });
        }}
      />
      <Loaded query={lots}>
        {({ pages }) => {
          const entries = new Map(
            pages.flatMap(({ items }) => items).map((entry) => [entry.lot.id, entry]),
          );
          if (entries.size === 0) {
            return query ? (
              <Empty
                icon="search-outline"
                title={t("common.nothingFound")}
                text={t("staff.bids.findHint")}
              />
            ) : (
              <Empty icon="checkmark-circle-outline" title={t("staff.bids.queueEmpty")} />
            );
          }
          return [...entries].map(([id, entry]) => (
            <DeskLotCard key={id} entry={entry} onTask={setTask} />
          ));
        }}
      </Loaded>
      <MoreRows query={lots} />
      {task && <TaskSheet task={task} onClose={() => setTask(null)} />}
    </Screen>
  );
}
