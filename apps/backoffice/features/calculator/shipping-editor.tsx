import { useT } from "@car-auction/client";
import { US_STATES, VEHICLE_TYPES } from "@car-auction/rules/vocabulary";
import { Notice, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { CellTable } from "./cell-table";
import { SheetTools } from "./sheet-tools";
import type { Draft } from "./use-draft";

export function ShippingEditor({
  draft,
  versionId,
}: {
  draft: Draft;
  versionId: number;
}): ReactNode {
  const t = useT();
  const { shipping } = draft.cells;
  const uncovered = US_STATES.filter(
    (state) => !shipping.some((rate) => rate.usState === state && rate.inland && rate.ocean),
  );
  const states = US_STATES.map((value) => ({
    value,
    label: `${value} · ${t(`lot.state.${value}`)}`,
  }));
  const types = [
    { value: "", label: t("staff.calculator.anyType") },
    ...VEHICLE_TYPES.map((value) => ({ value, label: t(`lot.vehicleType.${value}`) })),
  ];
  return (
    <>
      <SheetTools table="shipping" draft={draft} versionId={versionId} />
      <Text variant="muted">{t("staff.calculator.hint.shipping")}</Text>
      {shipping.length > 0 && uncovered.length > 0 && (
        <Notice text={t("staff.calculator.uncovered", { states: uncovered.join(", ") })} />
      )}
      <CellTable
        label={t("staff.calculator.table.shipping")}
        columns={[
          { field: "usState", options: states },
          { field: "vehicleType", options: types },
          { field: "port", isText: true },
          { field: "inland" },
          { field: "ocean" },
        ]}
        rows={shipping}
        problems={draft.problems.filter((problem) => problem.table === "shipping")}
        empty={t("staff.calculator.noRoutes")}
        newRow={() => ({
          usState: uncovered[0] ?? US_STATES[0],
          vehicleType: "",
          port: "",
          inland: "",
          ocean: "",
        })}
        onChange={(rows) => draft.edit({ shipping: rows })}
      />
    </>
  );
}
