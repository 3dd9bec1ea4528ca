import { serverNow, useAction, useLocale, useOnline } from "@car-auction/client";
import { rateNote } from "@car-auction/contract/calculator-staff";
import type { RateVersion } from "@car-auction/contract/rates";
import { compareRates } from "@car-auction/rules/rate-changes";
import type { Rates } from "@car-auction/rules/rates";
import { ActionError, Button, Field, OfflineNotice, Screen, Section, toast } from "@car-auction/ui";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { Table } from "@/lib/table";
import { type ChangeRow, describeChanges, describeExamples } from "./change-rows";

function ChangeTable({ label, rows }: { label: string; rows: ChangeRow[] }): ReactNode {
  const { t } = useLocale();
  return (
    <Table
      label={label}
      rows={rows}
      keyOf={(row) => row.what}
      empty={t("errors.RATES_UNCHANGED")}
      columns={[
        { title: t("staff.calculator.preview.what"), cell: (row) => row.what },
        { title: t("staff.calculator.preview.before"), cell: (row) => row.before },
        {
          title: t("staff.calculator.preview.after"),
          cell: (row) => (
            <span className={row.after === row.before ? "" : "font-strong text-deep"}>
              {row.after}
            </span>
          ),
        },
      ]}
    />
  );
}

interface PreviewProps {
  current: RateVersion;
  next: Rates;
  onBack(): void;
  onPublished(): void;
  /** Shown under the title. */
  children: ReactNode;
}

export function Preview({ current, next, onBack, onPublished, children }: PreviewProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const online = useOnline();
  const queryClient = useQueryClient();
  const [note, setNote] = useState("");
  const changes = compareRates(current, next);
  const publish = useAction(api.staff.calculator.publish, {
    onSuccess(version) {
      queryClient.setQueryData(api.calculator.rates.queryKey(), version);
      toast(t("staff.calculator.preview.published", { id: version.id }));
      onPublished();
    },
    onError: () => queryClient.invalidateQueries({ queryKey: api.calculator.rates.key() }),
  });

  const footer = (
    <>
      <ActionError action={publish} />
      <OfflineNotice />
      <View className="flex-row flex-wrap items-end gap-2">
        <Field
          className="min-w-[16rem] flex-1"
          label={t("staff.calculator.preview.note")}
          maxLength={rateNote.maxLength ?? undefined}
          value={note}
          onChangeText={setNote}
        />
        <Button variant="plain" label={t("staff.calculator.preview.back")} onPress={onBack} />
        <Button
          label={t("staff.calculator.preview.publish", { id: current.id + 1 })}
          busy={publish.isPending}
          disabled={!online || changes.count === 0}
          onPress={() => publish.mutate({ basedOn: current.id, rates: next, note })}
        />
      </View>
    </>
  );
  const [title, examples] = [
    t("staff.calculator.preview.title"),
    t("staff.calculator.preview.examples"),
  ];
  const changesTitle = t("staff.calculator.draft.changes", { count: changes.count });
  return (
    <Screen wide title={title} subtitle={t("staff.calculator.preview.intro")} footer={footer}>
      {children}
      <Section title={examples}>
        <ChangeTable label={examples} rows={describeExamples(locale, current, next, serverNow())} />
      </Section>
      <Section title={changesTitle}>
        <ChangeTable label={changesTitle} rows={describeChanges(locale, changes)} />
      </Section>
    </Screen>
  );
}
