import { errorCodeOf, useErrorText, useOnline, useT } from "@car-auction/client";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Notice } from "./notice";
import { Text } from "./text";
import { useColors } from "./theme";

/** The part of a TanStack query's result that decides what a screen shows. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useT()("common.loading")}
      size="large"
      color={useColors().primary}
      className="py-10"
    />
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={34} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {text ? <Text className="max-w-full text-center text-muted">{text}</Text> : null}
      {children}
    </View>
  );
}

/** Stands in for data that is not there: loading, offline, or an error with a retry. */
export function QueryFallback({ query }: { query: QueryLike }): ReactNode {
  const t = useT();
  const errorText = useErrorText();
  if (!useOnline())
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t("common.offline")}
        text={t("common.offlineEmpty")}
      />
    );
  if (!query.error || query.isFetching) return <Spinner />;
  if (errorCodeOf(query.error).endsWith("NOT_FOUND"))
    return <Empty icon="search-outline" title={errorText(query.error)} />;
  return (
    <Empty icon="alert-circle-outline" title={t("common.failed")} text={errorText(query.error)}>
      <Button label={t("common.retry")} icon="refresh-outline" onPress={() => query.refetch()} />
    </Empty>
  );
}

/** Says when the data on show was last right, if it could not be refreshed. */
export function StaleNotice({ query }: { query: QueryLike }): ReactNode {
  const t = useT();
  const online = useOnline();
  if (query.data === undefined || !query.dataUpdatedAt || (online && !query.error)) return null;
  const at = query.dataUpdatedAt;
  if (!online)
    return (
      <Notice tone="warning" icon="cloud-offline-outline" text={t("common.offlineSince", { at })} />
    );
  return (
    <Notice tone="warning" text={t("common.staleSince", { at })}>
      <Button
        small
        variant="raised"
        label={t("common.retry")}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}
