import { useT } from "@car-auction/client";
import { Button, Card, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { later } from "@/features/shell/later";
import type { SearchControl } from "../address";
import { panelFilters } from "../chips";
import { withoutFilters } from "../edits";
import { useCounts } from "../queries";

const FilterPanel = later("FilterPanel");

/** The filters beside a wide window's grid, where each change applies at once. */
export function FilterSidebar({ search, onChange }: SearchControl): ReactNode {
  const t = useT();
  const counts = useCounts(search);
  return (
    <View role="region" aria-label={t("search.filters.title")} className="w-[312px]">
      <ScrollView keyboardShouldPersistTaps="handled">
        <Card className="mb-4 ml-4 mr-1 mt-3 gap-1 pt-2">
          <View className="min-h-[44px] flex-row flex-wrap items-center justify-between">
            <Text variant="heading">{t("search.filters.title")}</Text>
            {panelFilters(search).length > 0 && (
              <Button
                small
                variant="plain"
                className="px-0"
                label={t("search.filters.clearAll")}
                onPress={() => onChange(withoutFilters(search))}
              />
            )}
          </View>
          <FilterPanel search={search} onChange={onChange} counts={counts} />
        </Card>
      </ScrollView>
    </View>
  );
}
