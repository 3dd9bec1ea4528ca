import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { Card, cn, Icon, Section, Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotPhoto } from "@/features/lot/lot-photo";
import { LotRow } from "@/features/lot/lot-row";
import type { ComparisonRow, ComparisonSection } from "./comparison";

interface Layout {
  lots: Lot[];
  /** Lists each row's values one under another, for when the columns would be too narrow. */
  stacked: boolean;
}

/** The number tells apart two cars of one model. */
const numbered = (name: string, position: number): string => `${position + 1}. ${name}`;

export function ComparedLots({ lots, stacked }: Layout): ReactNode {
  if (stacked) {
    return (
      <Card className="p-3">
        {lots.map((lot, position) => (
          <LotRow
            key={lot.id}
            lot={lot}
            trailing={
              <Text variant="heading" role="none">
                {position + 1}
              </Text>
            }
          />
        ))}
      </Card>
    );
  }
  return (
    <Card className="flex-row gap-1.5 p-3">
      {lots.map((lot, position) => {
        const name = numbered(lotName(lot), position);
        return (
          <Tappable key={lot.id} label={name} href={`/lots/${lot.id}`} className="flex-1 gap-1">
            <LotPhoto lot={lot} size="card" className="aspect-[4/3] rounded-xl" />
            <Text variant="label" className={cn(lots.length > 2 && "text-xs")}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

function Row({ row, lots, stacked }: Layout & { row: ComparisonRow }): ReactNode {
  const t = useT();
  const valueStyle = cn(
    "text-sm leading-5",
    !stacked && lots.length > 2 && "text-xs",
    row.differs && "font-strong",
  );
  const cells = lots.map((lot, position) => {
    const cell = row.cells[position];
    const name = numbered(lotName(lot), position);
    const lowest = cell?.isLowest && t("watchlist.compare.lowest");
    return (
      <View
        key={lot.id}
        role="listitem"
        accessible
        aria-label={[name, cell?.text, lowest].filter(Boolean).join(", ")}
        className={cn(!stacked && "flex-1")}
      >
        {stacked && <Text variant="caption">{name}</Text>}
        <Text className={valueStyle}>{cell?.text}</Text>
        {lowest ? (
          <Text variant="caption" className="text-success">
            {lowest}
          </Text>
        ) : null}
      </View>
    );
  });
  return (
    <View
      role="group"
      aria-label={row.label}
      className={cn("gap-0.5 rounded-2xl p-2", row.differs && "bg-tint")}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="muted" className="shrink">
          {row.label}
        </Text>
        {row.differs && (
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name="swap-horizontal-outline" size={14} />
            <Text variant="caption" className="shrink text-deep">
              {t("watchlist.compare.differs")}
            </Text>
          </View>
        )}
      </View>
      {stacked && !row.differs ? (
        <Text className={valueStyle}>{row.cells[0]?.text}</Text>
      ) : (
        <View role="list" className={cn("gap-1.5", !stacked && "flex-row")}>
          {cells}
        </View>
      )}
    </View>
  );
}

export function CompareSection({
  section,
  ...layout
}: Layout & { section: ComparisonSection }): ReactNode {
  return (
    <Section title={section.title}>
      <Card className="gap-1 p-1">
        {!layout.stacked && (
          <View aria-hidden className="flex-row gap-1.5 px-2 pt-2">
            {layout.lots.map((lot, position) => (
              <Text key={lot.id} variant="label" className="flex-1 text-xs text-deep">
                {numbered(lot.model, position)}
              </Text>
            ))}
          </View>
        )}
        {section.rows.map((row) => (
          <Row key={row.label} row={row} {...layout} />
        ))}
      </Card>
    </Section>
  );
}
