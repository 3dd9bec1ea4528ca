import { paged, useLocale } from "@car-auction/client";
import {
  type LotImport,
  SKIP_CODES,
  type SkipCode,
  type SkippedLine,
} from "@car-auction/contract/imports-staff";
import { Loaded, Segments } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";

export function SkippedRows({ lotImport }: { lotImport: LotImport }): ReactNode {
  const { t, format } = useLocale();
  const { id, skippedByCode, skippedCount } = lotImport;
  const [shown, setShown] = useState<SkipCode | "all">("all");
  const rows = useInfiniteQuery(
    api.staff.imports.skipped.infiniteOptions({
      input: (page: number) => ({ id, page, code: shown === "all" ? undefined : shown }),
      ...paged,
    }),
  );
  const kinds = SKIP_CODES.filter((code) => skippedByCode[code]).map((code) => ({
    value: code,
    label: `${t(`staff.imports.skipKind.${code}`)} · ${format.integer(skippedByCode[code] ?? 0)}`,
  }));
  const columns: Column<SkippedLine>[] = [
    { title: t("staff.imports.line"), cell: ({ line }) => String(line) },
    { title: t("staff.common.lot"), cell: ({ lotNumber }) => lotNumber },
    {
      title: t("staff.imports.whySkipped"),
      cell: ({ code, value }) => t(`staff.imports.skip.${code}`, { value }),
    },
  ];

  return (
    <>
      {kinds.length > 1 && (
        <Segments
          label={t("staff.common.reason")}
          value={shown}
          onChange={(value: typeof shown) => setShown(value)}
          options={[
            { value: "all", label: `${t("common.all")} · ${format.integer(skippedCount)}` },
            ...kinds,
          ]}
        />
      )}
      <Loaded query={rows}>
        {({ pages }) => (
          <Table
            label={t("staff.imports.skippedRows")}
            columns={columns}
            rows={pages.flatMap(({ items }) => items)}
            keyOf={({ line }) => line}
            empty={t("common.nothingFound")}
          />
        )}
      </Loaded>
      <MoreRows query={rows} />
    </>
  );
}
