import { useLocale } from "@car-auction/client";
import type { Search } from "@car-auction/contract/search";
import { Button, Card, Icon, type IconName, Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { usePreferences } from "./preferences";
import { useSuggestions } from "./queries";

interface OfferProps {
  icon: IconName;
  query: string;
  total?: number;
  onPick(query: string): void;
}

function Offer({ icon, query, total, onPick }: OfferProps): ReactNode {
  const { t, format } = useLocale();
  return (
    <Tappable
      label={total === undefined ? query : `${query}, ${t("search.lots", { count: total })}`}
      onPress={() => onPick(query)}
      className="flex-row items-center gap-3"
    >
      <Icon name={icon} size={18} color="muted" />
      <Text className="flex-1">{query}</Text>
      {total !== undefined && <Text variant="muted">{format.integer(total)}</Text>}
    </Tappable>
  );
}

/** Recent searches while the field is empty, and makes and models as it fills. */
export function Suggestions({
  search,
  onPick,
}: {
  search: Search;
  onPick(query: string): void;
}): ReactNode {
  const { t } = useLocale();
  const recent = usePreferences((preferences) => preferences.recent);
  const choose = usePreferences((preferences) => preferences.choose);
  const suggestions = useSuggestions(search);

  if (!search.query && recent.length > 0) {
    return (
      <Card role="group" aria-label={t("search.recent")} className="gap-0 py-1">
        <View className="-mr-3 flex-row flex-wrap items-center justify-between">
          <Text variant="label" className="shrink">
            {t("search.recent")}
          </Text>
          <Button
            small
            variant="plain"
            label={t("search.forgetRecent")}
            text={t("common.clear")}
            onPress={() => choose({ recent: [] })}
          />
        </View>
        {recent.map((query) => (
          <Offer key={query} icon="time-outline" query={query} onPick={onPick} />
        ))}
      </Card>
    );
  }
  if (suggestions.length === 0) return null;
  return (
    <Card role="group" aria-label={t("search.suggestions")} className="gap-0 py-1">
      {suggestions.map((suggestion) => (
        <Offer key={suggestion.query} icon="search-outline" {...suggestion} onPick={onPick} />
      ))}
    </Card>
  );
}
