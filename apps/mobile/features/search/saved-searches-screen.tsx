import { useAction, useErrorText, useLocale, useOnline } from "@car-auction/client";
import type { SavedSearch } from "@car-auction/contract/search";
import { searchLink } from "@car-auction/rules/search";
import {
  ActionError,
  Badge,
  Button,
  Card,
  Empty,
  IconButton,
  Loaded,
  Screen,
  Tappable,
  Text,
  Toggle,
  toast,
} from "@car-auction/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { deviceZone, useSavedSearches } from "./queries";
import { searchText } from "./wording";

function SavedSearchCard({ saved }: { saved: SavedSearch & { total: number } }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const online = useOnline();
  const errorText = useErrorText();
  const { id, name, search, alerts, total } = saved;
  const setAlerts = useAction(api.search.setAlerts);
  const saveAgain = useAction(api.search.save, {
    onSuccess: (restored) => alerts || setAlerts.mutate({ id: restored.id, alerts }),
    onError: (error) => toast(errorText(error), { failed: true }),
  });
  const forget = useAction(api.search.forget, {
    onSuccess: () =>
      toast(t("search.saved.deleted"), {
        action: {
          label: t("common.undo"),
          onPress: () => saveAgain.mutate({ name, search, timeZone: deviceZone() }),
        },
      }),
  });
  const description = searchText(locale, search);
  const lots = t("search.lots", { count: total });

  return (
    <Card className="gap-1 pb-2">
      <View className="flex-row items-start gap-2">
        <Tappable
          role="link"
          label={`${name}, ${description}, ${lots}`}
          onPress={() => router.dismissTo(searchLink(search))}
          className="flex-1 gap-1"
        >
          <Text variant="strong">{name}</Text>
          {description !== name && <Text variant="muted">{description}</Text>}
          <Badge text={lots} icon="search-outline" />
        </Tappable>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("search.saved.delete", { name })}
          disabled={!online || forget.isPending}
          onPress={() => forget.mutate({ id })}
        />
      </View>
      <Toggle
        label={t("search.saved.alerts")}
        checked={setAlerts.isPending ? setAlerts.variables.alerts : alerts}
        disabled={!online}
        onChange={(checked) => setAlerts.mutate({ id, alerts: checked })}
      />
      <ActionError action={forget.error ? forget : setAlerts} />
    </Card>
  );
}

export function SavedSearchesScreen(): ReactNode {
  const { t } = useLocale();
  const searches = useSavedSearches();
  return (
    <Screen title={t("search.saved.title")} back="/" onRefresh={searches.refetch}>
      <Loaded query={searches}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((saved) => <SavedSearchCard key={saved.id} saved={saved} />)
          ) : (
            <Empty
              icon="bookmarks-outline"
              title={t("search.saved.emptyTitle")}
              text={t("search.saved.emptyText")}
            >
              <Button label={t("search.field")} onPress={() => router.dismissTo("/")} />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}
