import { deviceOffset, useNow, useT } from "@car-auction/client";
import type { WatchItem } from "@car-auction/contract/watchlist";
import { SECOND } from "@car-auction/rules/time";
import {
  type SaleGroup,
  saleGroupOf,
  sortBySale,
  WATCH_LIMITS,
} from "@car-auction/rules/watchlist";
import { Button, Empty, IconButton, ListScreen, Text, toast } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { AlertsSheet } from "./alerts-sheet";
import { CompareChoice, CompareFooter } from "./compare-picker";
import { NoteSheet } from "./note-sheet";
import { queueRestore, queueUnstar } from "./outbox";
import { useStanding, useWatchlist } from "./queries";
import { RefusedNotes } from "./refused-notes";
import { RelistedNotice } from "./relisted-notice";
import { TargetsSummary } from "./targets-summary";
import { WatchCard } from "./watch-card";

type Heading = { group: SaleGroup; members: WatchItem[] };
type Entry = Heading | WatchItem;

function inGroups(items: WatchItem[], now: Date): Entry[] {
  const entries: Entry[] = [];
  let heading: Heading | undefined;
  for (const item of sortBySale(items, now)) {
    const group = saleGroupOf(item.lot, now, deviceOffset);
    if (heading?.group !== group) {
      heading = { group, members: [] };
      entries.push(heading);
    }
    heading.members.push(item);
    entries.push(item);
  }
  return entries;
}

function GroupHeading({ group, members, canClear }: Heading & { canClear: boolean }): ReactNode {
  const t = useT();
  const clear = (): void => {
    queueUnstar(members);
    toast(t("watchlist.ended.cleared", { count: members.length }), {
      action: { label: t("common.undo"), onPress: () => queueRestore(members) },
    });
  };
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1 pt-1">
      <Text variant="heading" className="shrink">
        {t(`watchlist.group.${group}`)}
      </Text>
      {group === "ended" && canClear && (
        <Button
          small
          variant="raised"
          icon="trash-outline"
          label={t("watchlist.ended.clear")}
          onPress={clear}
        />
      )}
    </View>
  );
}

export function WatchlistScreen(): ReactNode {
  const t = useT();
  const now = useNow(15 * SECOND);
  const { query, items } = useWatchlist();
  const standing = useStanding();
  const { relisted } = useLocalSearchParams<{ relisted?: string }>();
  const [editing, setEditing] = useState<WatchItem | null>(null);
  const [alertsOpen, setAlertsOpen] = useState(false);
  /** The lots chosen for comparing, or null while the buyer is not choosing. */
  const [picked, setPicked] = useState<string[] | null>(null);
  const entries = useMemo(() => inGroups(items, now), [items, now]);
  const chosen = picked?.filter((lotId) => items.some((item) => item.lotId === lotId));
  // An alert's link names a star that is far down the list, among the ended.
  const announced = items.find(({ lotId }) => lotId === relisted);

  const renderEntry = (entry: Entry): ReactNode => {
    if ("group" in entry) return <GroupHeading {...entry} canClear={!chosen} />;
    if (chosen) return <CompareChoice lot={entry.lot} chosen={chosen} onChange={setPicked} />;
    return (
      <WatchCard
        item={entry}
        standing={standing.of(entry.lot)}
        now={now}
        onEdit={() => setEditing(entry)}
      />
    );
  };

  return (
    <>
      <ListScreen
        title={t("watchlist.title")}
        subtitle={items.length > 0 ? t("watchlist.count", { count: items.length }) : undefined}
        back="/more"
        actions={
          <IconButton
            icon="notifications-outline"
            label={t("watchlist.alerts.title")}
            onPress={() => setAlertsOpen(true)}
          />
        }
        query={query}
        items={entries}
        keyOf={(entry) => ("group" in entry ? entry.group : entry.lotId)}
        kindOf={(entry) => ("group" in entry ? "heading" : chosen ? "choice" : "lot")}
        renderItem={renderEntry}
        footer={chosen && <CompareFooter chosen={chosen} onCancel={() => setPicked(null)} />}
        empty={
          <Empty
            icon="star-outline"
            title={t("watchlist.empty.title")}
            text={t("watchlist.empty.body")}
          >
            <Button label={t("watchlist.empty.action")} href="/" />
          </Empty>
        }
      >
        <RefusedNotes />
        {announced && <RelistedNotice item={announced} />}
        {!chosen && items.length > 0 && <TargetsSummary items={items} now={now} />}
        {!chosen && items.length >= WATCH_LIMITS.comparedMin && (
          <Button
            small
            variant="secondary"
            icon="git-compare-outline"
            label={t("watchlist.compare.start")}
            onPress={() => setPicked([])}
          />
        )}
      </ListScreen>
      {editing && <NoteSheet item={editing} onClose={() => setEditing(null)} />}
      {alertsOpen && <AlertsSheet onClose={() => setAlertsOpen(false)} />}
    </>
  );
}
