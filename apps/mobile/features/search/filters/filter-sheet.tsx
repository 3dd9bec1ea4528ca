import { useT } from "@car-auction/client";
import type { Search } from "@car-auction/contract/search";
import { Button, Sheet } from "@car-auction/ui";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { later } from "@/features/shell/later";
import { withoutFilters } from "../edits";
import { useCounts } from "../queries";

const FilterPanel = later("FilterPanel");

/** The search as the open sheet has it. The list behind keeps its own until the sheet closes. */
const useDraft = create<{ draft: Search | null }>(() => ({ draft: null }));
const setDraft = (draft: Search | null): void => useDraft.setState({ draft });

export const openFilterSheet: (search: Search) => void = setDraft;

function OpenSheet({
  draft,
  onApply,
}: {
  draft: Search;
  onApply(search: Search): void;
}): ReactNode {
  const t = useT();
  const counts = useCounts(draft);
  // Closing applies too, so that a stray tap outside the sheet loses nothing.
  const apply = (): void => {
    setDraft(null);
    onApply(draft);
  };
  return (
    <Sheet
      open
      title={t("search.filters.title")}
      onClose={apply}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="plain"
            className="px-3"
            label={t("search.filters.clearAll")}
            onPress={() => setDraft(withoutFilters(draft))}
          />
          <Button
            className="grow px-4"
            label={
              counts.data
                ? t("search.showLots", { count: counts.data.total })
                : t("search.showResults")
            }
            onPress={apply}
          />
        </View>
      }
    >
      <FilterPanel search={draft} onChange={setDraft} counts={counts} />
    </Sheet>
  );
}

export function FilterSheet({ onApply }: { onApply(search: Search): void }): ReactNode {
  const { draft } = useDraft();
  useEffect(() => () => setDraft(null), []);
  return draft && <OpenSheet draft={draft} onApply={onApply} />;
}
