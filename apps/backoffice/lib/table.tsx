import { useT } from "@car-auction/client";
import { Button, cn, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export interface Column<Row> {
  title: string;
  /** Plain strings are styled by the table. */
  cell(row: Row): ReactNode;
  numeric?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  keyOf(row: Row): string | number;
  empty: string;
}

export function Table<Row>({ label, columns, rows, keyOf, empty }: TableProps<Row>): ReactNode {
  if (rows.length === 0) {
    return (
      <View className="rounded-3xl bg-card p-6">
        <Text className="text-center text-muted">{empty}</Text>
      </View>
    );
  }
  const cellStyle = (column: Column<Row>): string =>
    cn("px-3 py-2", column.numeric ? "whitespace-nowrap text-right" : "text-left");
  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll a wide table
    <section aria-label={label} tabIndex={0} className="overflow-x-auto rounded-3xl bg-card p-2">
      <table className="w-full font-regular text-sm text-ink">
        <thead>
          <tr>
            {columns.map((column) => (
              <th
                key={column.title}
                scope="col"
                className={cn(cellStyle(column), "font-strong font-normal text-muted")}
              >
                {column.title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={keyOf(row)} className="border-t border-line">
              {columns.map((column) => (
                <td key={column.title} className={cellStyle(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}

interface MoreRowsProps {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage(): unknown };
}

export function MoreRows({ query }: MoreRowsProps): ReactNode {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      variant="raised"
      className="self-center"
      label={t("common.showMore")}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
