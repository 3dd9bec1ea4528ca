import { useT } from "@car-auction/client";
import type { RateProblem } from "@car-auction/rules/rate-checks";
import type { FeeBand, ShippingRate } from "@car-auction/rules/rates";
import { Button, cn, IconButton } from "@car-auction/ui";
import type { ChangeEvent, ReactNode } from "react";
import { type Column, Table } from "@/lib/table";
import { useProblemText } from "./problem-text";

type FieldName = keyof FeeBand | keyof ShippingRate;

export interface CellColumn<Field> {
  field: Field;
  /** Makes the cell a list to choose from. */
  options?: { value: string; label: string }[];
  isText?: boolean;
}

interface CellTableProps<Field extends FieldName> {
  label: string;
  columns: CellColumn<NoInfer<Field>>[];
  rows: Record<Field, string>[];
  /** Narrows the table to some of `rows`. The rest are kept as they are. */
  shows?(row: Record<Field, string>): boolean;
  problems: RateProblem[];
  empty: string;
  newRow(): Record<Field, string>;
  onChange(rows: Record<Field, string>[]): void;
}

/** A table whose cells are typed into, with each problem under its cell. */
export function CellTable<Field extends FieldName>({
  label,
  columns,
  rows,
  shows = () => true,
  problems,
  empty,
  newRow,
  onChange,
}: CellTableProps<Field>): ReactNode {
  const t = useT();
  const problemText = useProblemText();
  const shown = rows
    .map((cells, position) => ({ cells, position }))
    .filter(({ cells }) => shows(cells))
    .map((row, order) => ({ ...row, number: order + 1 }));
  type Row = (typeof shown)[number];

  const editable = ({ field, options, isText }: CellColumn<Field>): Column<Row> => {
    const title = t(`staff.calculator.column.${field as FieldName}`);
    const cell = ({ cells, position, number }: Row): ReactNode => {
      const problem = problems.find((found) => found.row === position && found.field === field);
      const control = {
        "aria-label": t("staff.calculator.cell", { column: title, row: number }),
        "aria-invalid": Boolean(problem),
        value: cells[field],
        onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
          onChange(rows.with(position, { ...cells, [field]: target.value })),
        className: cn(
          "min-h-[44px] w-full min-w-[7rem] rounded-xl px-3 text-ink",
          problem ? "bg-danger-tint" : "bg-tint",
        ),
      };
      return (
        <>
          {options ? (
            <select {...control}>
              {options.map((option) => (
                <option key={option.value} value={option.value}>
                  {option.label}
                </option>
              ))}
            </select>
          ) : (
            <input {...control} inputMode={isText ? "text" : "decimal"} />
          )}
          {problem && (
            <p role="alert" className="max-w-[15rem] px-1 pt-1 text-danger">
              {problemText(problem)}
            </p>
          )}
        </>
      );
    };
    return { title, cell };
  };

  const removal: Column<Row> = {
    title: t("staff.common.act"),
    cell: ({ position, number }) => (
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t("staff.calculator.removeRow", { row: number })}
        onPress={() => onChange(rows.toSpliced(position, 1))}
      />
    ),
  };

  return (
    <>
      <Table
        label={label}
        columns={[...columns.map(editable), removal]}
        rows={shown}
        keyOf={(row) => row.position}
        empty={empty}
      />
      <Button
        small
        variant="secondary"
        icon="add-outline"
        className="self-start"
        label={t("staff.calculator.addRow")}
        onPress={() => onChange([...rows, newRow()])}
      />
    </>
  );
}
