import { itemsOf, paged, useLocale } from "@car-auction/client";
import type { RateVersion } from "@car-auction/contract/rates";
import { ActionError, Badge, Button, Loaded } from "@car-auction/ui";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { MoreRows, Table } from "@/lib/table";

interface VersionsProps {
  currentId: number;
  onOpen(version: RateVersion): void;
}

export function Versions({ currentId, onOpen }: VersionsProps): ReactNode {
  const { t, format } = useLocale();
  const versions = useInfiniteQuery(
    api.staff.calculator.versions.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
    }),
  );
  const open = useMutation(
    api.staff.calculator.version.mutationOptions({ onSuccess: (version) => onOpen(version) }),
  );
  return (
    <Loaded query={versions}>
      {(data) => (
        <>
          <ActionError action={open} />
          <Table
            label={t("staff.calculator.table.versions")}
            rows={itemsOf(data)}
            keyOf={(version) => version.id}
            empty={t("common.nothingFound")}
            columns={[
              { title: t("staff.calculator.versions.version"), cell: ({ id }) => id },
              {
                title: t("staff.calculator.versions.at"),
                cell: ({ publishedAt }) => format.dateTime(publishedAt),
              },
              {
                title: t("staff.calculator.versions.by"),
                cell: ({ publishedBy }) => publishedBy ?? t("staff.calculator.versions.shipped"),
              },
              {
                title: t("staff.calculator.versions.note"),
                cell: ({ note, isSample }) =>
                  note || (isSample ? t("calculator.sampleTariff") : ""),
              },
              {
                title: t("staff.common.act"),
                cell: ({ id }) =>
                  id === currentId ? (
                    <div className="flex">
                      <Badge tone="success" text={t("staff.calculator.versions.current")} />
                    </div>
                  ) : (
                    <Button
                      small
                      variant="secondary"
                      label={t("staff.calculator.versions.restore", { id })}
                      onPress={() => open.mutate({ id })}
                    />
                  ),
              },
            ]}
          />
          <MoreRows query={versions} />
        </>
      )}
    </Loaded>
  );
}
