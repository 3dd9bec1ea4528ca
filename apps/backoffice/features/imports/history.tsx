import { itemsOf, paged, useLocale } from "@car-auction/client";
import {
  IMPORT_ORIGINS,
  type ImportOrigin,
  type ImportStatus,
  type LotImport,
} from "@car-auction/contract/imports-staff";
import { SECOND } from "@car-auction/rules/time";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Badge, Button, Loaded, Section, Segments, Sheet, Text, type Tone } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";
import { useProblemText } from "./problem-text";
import { ProgressBar } from "./progress-bar";
import { SkippedRows } from "./skipped-rows";

const COUNTS = ["added", "updated", "unchanged", "unlisted"] as const;
const STATUS_TONES: Record<ImportStatus, Tone> = {
  held: "warning",
  publishing: "info",
  done: "success",
  failed: "danger",
  discarded: "neutral",
};

function Status({ lotImport }: { lotImport: LotImport }): ReactNode {
  const { t } = useLocale();
  const problemText = useProblemText();
  const { status, checked, lotCount } = lotImport;
  const text = t(`staff.imports.status.${status}`);
  if (status === "publishing")
    return <ProgressBar label={text} share={checked / (lotCount || 1)} />;
  return (
    <View className="max-w-[20rem] gap-1">
      <Badge text={text} tone={STATUS_TONES[status]} />
      {status === "failed" && <Text variant="muted">{problemText(lotImport)}</Text>}
    </View>
  );
}

function useColumns(showSkipped: (lotImport: LotImport) => void): Column<LotImport>[] {
  const { t, format } = useLocale();
  return [
    {
      title: t("staff.imports.file"),
      cell: ({ source, origin, fileName, full, createdAt }) => (
        <View>
          <Text variant="label">{`${SOURCE_NAMES[source]} · ${fileName ?? t(`staff.imports.origin.${origin}`)}`}</Text>
          <Text variant="muted">{format.dayTime(createdAt)}</Text>
          {full && <Text variant="muted">{t("staff.imports.full")}</Text>}
        </View>
      ),
    },
    { title: t("staff.common.status"), cell: (lotImport) => <Status lotImport={lotImport} /> },
    ...COUNTS.map((count) => ({
      title: t(`staff.imports.count.${count}`),
      numeric: true,
      cell: (row: LotImport) =>
        row.status === "done" || row[count] > 0 ? format.integer(row[count]) : "–",
    })),
    {
      title: t("staff.imports.count.skipped"),
      numeric: true,
      cell: (row) =>
        row.skippedCount === 0 ? (
          row.status === "done" ? (
            "0"
          ) : (
            "–"
          )
        ) : (
          <Button
            small
            variant="secondary"
            className="ml-auto w-fit"
            text={format.integer(row.skippedCount)}
            label={`${t("staff.imports.skippedRows")}: ${format.integer(row.skippedCount)}`}
            onPress={() => showSkipped(row)}
          />
        ),
    },
  ];
}

export function ImportHistory(): ReactNode {
  const { t } = useLocale();
  const [shown, setShown] = useState<ImportOrigin | "all">("all");
  const [opened, setOpened] = useState<LotImport | null>(null);
  const imports = useInfiniteQuery({
    ...api.staff.imports.list.infiniteOptions({
      input: (page: number) => ({ page, origin: shown === "all" ? undefined : shown }),
      ...paged,
    }),
    refetchInterval: ({ state }) =>
      itemsOf(state.data).some(({ status }) => status === "publishing") && SECOND,
  });
  const columns = useColumns(setOpened);

  return (
    <Section
      title={t("staff.imports.history")}
      action={
        <Segments
          label={t("staff.imports.history")}
          value={shown}
          onChange={(value: typeof shown) => setShown(value)}
          options={[
            { value: "all", label: t("common.all") },
            ...IMPORT_ORIGINS.map((value) => ({
              value,
              label: t(`staff.imports.origin.${value}`),
            })),
          ]}
        />
      }
    >
      <Loaded query={imports}>
        {(data) => (
          <Table
            label={t("staff.imports.history")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("staff.imports.empty")}
          />
        )}
      </Loaded>
      <MoreRows query={imports} />
      <Sheet
        open={opened !== null}
        title={t("staff.imports.skippedRows")}
        onClose={() => setOpened(null)}
      >
        {opened && <SkippedRows lotImport={opened} />}
      </Sheet>
    </Section>
  );
}
