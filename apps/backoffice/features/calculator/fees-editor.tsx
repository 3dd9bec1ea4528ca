import { useT } from "@car-auction/client";
import type { Cells } from "@car-auction/contract/rate-draft";
import { amountOrNull } from "@car-auction/rules/amount";
import { FEE_PARTS, type FeeBand, type FeePart } from "@car-auction/rules/rates";
import { SOURCE_NAMES, SOURCES, type Source } from "@car-auction/rules/vocabulary";
import { Notice, Segments, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CellTable } from "./cell-table";
import { useProblemText, withProblemCount } from "./problem-text";
import { SheetTools } from "./sheet-tools";
import type { Draft } from "./use-draft";

export function FeesEditor({ draft, versionId }: { draft: Draft; versionId: number }): ReactNode {
  const t = useT();
  const problemText = useProblemText();
  const [source, setSource] = useState<Source>("A");
  const [part, setPart] = useState<FeePart>("buyer");
  const { fees } = draft.cells;
  const problems = draft.problems.filter((problem) => problem.table === "fees");
  const faulty = problems.flatMap(({ row }) => (row === null ? [] : (fees[row] ?? [])));
  const isShown = (band: Cells<FeeBand>): boolean => band.source === source && band.part === part;

  const nextBand = (): Cells<FeeBand> => {
    const last = fees.findLast(isShown);
    const end = last ? amountOrNull(last.bidTo) : -1;
    return {
      source,
      part,
      bidFrom: end === null ? "" : String(end + 1),
      bidTo: "",
      auctionFee: "",
      percent: "",
    };
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-x-8">
        <Segments
          label={t("staff.calculator.column.source")}
          options={SOURCES.map((value) => ({
            value,
            label: withProblemCount(
              t,
              SOURCE_NAMES[value],
              faulty.filter((band) => band.source === value).length,
            ),
          }))}
          value={source}
          onChange={(chosen) => setSource(chosen)}
        />
        <View className="max-w-full">
          <Segments
            label={t("staff.calculator.column.part")}
            options={FEE_PARTS.map((value) => ({
              value,
              label: withProblemCount(
                t,
                t(`calculator.feePart.${value}`),
                faulty.filter((band) => band.source === source && band.part === value).length,
              ),
            }))}
            value={part}
            onChange={(chosen) => setPart(chosen)}
          />
        </View>
      </View>
      <SheetTools table="fees" unnamed={{ source, part }} draft={draft} versionId={versionId} />
      <Text variant="muted">{t("staff.calculator.hint.fees")}</Text>
      {problems
        .filter((problem) => problem.row === null)
        .map(problemText)
        .map((text) => (
          <Notice key={text} tone="danger" text={text} />
        ))}
      <CellTable
        label={`${SOURCE_NAMES[source]}: ${t(`calculator.feePart.${part}`)}`}
        columns={[
          { field: "bidFrom" },
          { field: "bidTo" },
          { field: "auctionFee" },
          { field: "percent" },
        ]}
        rows={fees}
        shows={isShown}
        problems={problems}
        empty={t("staff.calculator.noBands")}
        newRow={nextBand}
        onChange={(rows) => draft.edit({ fees: rows })}
      />
    </>
  );
}
