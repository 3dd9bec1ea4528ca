import { errorDataOf, useAction, useLocale } from "@car-auction/client";
import {
  type RateSheet,
  SHEET_FORMATS,
  type SheetProblem,
} from "@car-auction/contract/calculator-staff";
import { cellsOf, type RateDraft } from "@car-auction/contract/rate-draft";
import type { RateTable } from "@car-auction/rules/rate-checks";
import type { FeePart } from "@car-auction/rules/rates";
import type { Source } from "@car-auction/rules/vocabulary";
import { ActionError, Button, Notice, Text, toast } from "@car-auction/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { FileButton } from "@/lib/inputs";
import { useProblemText } from "./problem-text";
import type { Draft } from "./use-draft";

/** A tariff replaces the whole table. Fee and rule sheets replace only the fees or rules that they name. */
function withSheet(cells: RateDraft, sheet: RateSheet): Partial<RateDraft> {
  if (sheet.table === "shipping") return { shipping: sheet.shipping.map(cellsOf) };
  if (sheet.table === "rules") return { rules: { ...cells.rules, ...sheet.rules } };
  const kept = cells.fees.filter(
    ({ source, part }) => !sheet.fees.some((band) => band.source === source && band.part === part),
  );
  return { fees: [...kept, ...sheet.fees.map(cellsOf)] };
}

function download(file: File): void {
  const link = Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

function SheetRefusal({ error }: { error: unknown }): ReactNode {
  const { t, lookUp } = useLocale();
  const problemText = useProblemText();
  const { problems, count } = errorDataOf(error) as { problems?: SheetProblem[]; count?: number };
  if (!problems) return <ActionError action={{ error }} />;
  return (
    <Notice tone="danger" text={t("staff.calculator.sheet.refused", { count })}>
      {problems.map((problem) => (
        <Text
          key={`${problem.line} ${problem.column}`}
          variant="muted"
          className="max-w-full text-danger"
        >
          {t("staff.calculator.sheet.problem", {
            line: problem.line,
            column: lookUp(`staff.calculator.column.${problem.column}`),
            value: problem.value,
            cause: problemText(problem),
          })}
        </Text>
      ))}
    </Notice>
  );
}

interface SheetToolsProps {
  table: RateTable;
  /** Where fee rows go when the sheet does not say. */
  unnamed?: { source: Source; part: FeePart };
  draft: Draft;
  versionId: number;
}

export function SheetTools({ table, unnamed, draft, versionId }: SheetToolsProps): ReactNode {
  const { t } = useLocale();
  const read = useAction(api.staff.calculator.readSheet, {
    onSuccess(sheet, { file }) {
      draft.edit(withSheet(draft.cells, sheet));
      toast(t("staff.calculator.sheet.loaded", { file: file.name }));
    },
  });
  const save = useMutation(
    api.staff.calculator.exportSheet.mutationOptions({ onSuccess: download }),
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <FileButton
          label={t("staff.calculator.sheet.load")}
          accept=".csv,.tsv,.txt,.xlsx"
          busy={read.isPending}
          onPick={([file]) => file && read.mutate({ file, table, ...unnamed })}
        />
        {SHEET_FORMATS.map((format) => (
          <Button
            key={format}
            small
            variant="raised"
            icon="download-outline"
            label={t("staff.calculator.sheet.download", { format, id: versionId })}
            onPress={() => save.mutate({ id: versionId, table, format })}
          />
        ))}
      </View>
      <SheetRefusal error={read.error} />
      <ActionError action={save} />
    </>
  );
}
