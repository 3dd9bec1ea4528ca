import { useLocale } from "@car-auction/client";
import type { Understood } from "@car-auction/contract/search";
import { SORTS } from "@car-auction/rules/search";
import { Badge, Button, Icon, IconButton, Segments, Sheet, Tappable, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { later } from "@/features/shell/later";
import type { SearchControl } from "./address";
import { usePreferences } from "./preferences";
import type { Results } from "./queries";
import { understoodText } from "./wording";

const SaveSearchButton = later("SaveSearchButton", { quiet: true });

export function UnderstoodLine({ understood }: { understood: Understood[] }): ReactNode {
  const locale = useLocale();
  if (understood.length === 0) return null;
  const badges = new Map(understood.map((part) => [understoodText(locale, part), part.kind]));
  return (
    <View
      role="group"
      aria-label={locale.t("search.understood")}
      className="flex-row flex-wrap items-center gap-1.5 px-1 py-1"
    >
      <Text variant="muted">{locale.t("search.understood")}</Text>
      {[...badges].map(([text, kind]) => (
        <Badge key={text} text={text} tone={kind === "unknown" ? "warning" : "info"} />
      ))}
    </View>
  );
}

function SortButton({ search, onChange }: SearchControl): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const { sort = "saleAt" } = search;
  const name = t(`search.sort.${sort}`);
  return (
    <>
      <Button
        small
        variant="plain"
        className="shrink gap-1 px-1"
        icon="swap-vertical-outline"
        text={name}
        label={`${t("search.sort.title")}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t("search.sort.title")} onClose={() => setOpen(false)}>
        <Segments
          label={t("search.sort.title")}
          options={SORTS.map((value) => ({ value, label: t(`search.sort.${value}`) }))}
          value={sort}
          onChange={(chosen) => {
            setOpen(false);
            onChange({ ...search, sort: chosen === "saleAt" ? undefined : chosen });
          }}
        />
      </Sheet>
    </>
  );
}

export function ResultsBar({
  results,
  ...control
}: SearchControl & { results: Results }): ReactNode {
  const { t } = useLocale();
  const total = results.data?.pages[0]?.total;
  const found = total === undefined ? "" : t("search.lots", { count: total });
  const asCards = usePreferences(({ layout }) => layout === "cards");
  const choose = usePreferences((preferences) => preferences.choose);
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-1">
      <Tappable
        label={`${t("common.refresh")}: ${found}`}
        disabled={!found}
        onPress={() => results.refetch()}
        className="max-w-full flex-row items-center gap-1 pr-1"
      >
        <Text variant="strong" aria-live="polite" className="shrink">
          {found}
        </Text>
        {found ? <Icon name="refresh-outline" size={16} color="muted" /> : null}
      </Tappable>
      <View className="max-w-full flex-row items-center">
        <SortButton {...control} />
        <SaveSearchButton search={control.search} />
        <IconButton
          variant="plain"
          icon={asCards ? "list-outline" : "albums-outline"}
          label={t(asCards ? "search.asRows" : "search.asCards")}
          onPress={() => choose({ layout: asCards ? "rows" : "cards" })}
        />
      </View>
    </View>
  );
}
