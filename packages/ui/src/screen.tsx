import { useT } from "@car-auction/client";
import { router } from "expo-router";
import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { cn } from "./class-names";
import { FormScroll } from "./keyboard";
import { Text } from "./text";

/** The height of whatever floats over the bottom of a screen. The tabs set it. */
export const BottomClearance = createContext(0);

export function useBottomClearance(): number {
  return useContext(BottomClearance) + useSafeAreaInsets().bottom + 16;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. It goes here when there is no screen to go back to. */
  back?: string;
  /** Icon buttons at the end of the title's row. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, back, actions }: HeaderProps): ReactNode {
  const t = useT();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-3">
      {back ? (
        <IconButton
          icon="arrow-back-outline"
          color="ink"
          label={t("common.back")}
          onPress={() => (router.canGoBack() ? router.back() : router.replace(back))}
        />
      ) : null}
      {/* Takes a line of its own before a word would break. */}
      <View className="shrink grow web:min-w-min" style={{ flexBasis: 128 * fontScale }}>
        <Text
          variant="title"
          className={back && "text-xl leading-7"}
          maxFontSizeMultiplier={back ? 1.6 : undefined}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      {actions ? <View className="ml-auto flex-row gap-2">{actions}</View> : null}
    </View>
  );
}

/** Spins only for a pull, not for the refetches that the change stream starts. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [pulling, setPulling] = useState(false);
  if (!refresh || Platform.OS === "web") return undefined;
  const pull = (): void => {
    setPulling(true);
    void refresh().finally(() => setPulling(false));
  };
  return <RefreshControl refreshing={pulling} onRefresh={pull} />;
}

export const columnStyle = (wide?: boolean): string =>
  cn("w-full self-center px-4", wide ? "max-w-wide" : "max-w-column");

export function ScreenFooter({
  wide,
  children,
}: {
  wide?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className="border-t border-line bg-card pt-3"
      style={{ paddingBottom: useBottomClearance() - 4 }}
    >
      <View className={cn(columnStyle(wide), "gap-2")}>{children}</View>
    </View>
  );
}

export interface ScreenProps extends HeaderProps {
  /** Fills a desktop window in place of the phone-wide column. */
  wide?: boolean;
  /** Stays at the bottom while the rest scrolls. */
  footer?: ReactNode;
}

export function Screen({
  wide,
  footer,
  onRefresh,
  children,
  ...header
}: ScreenProps & { onRefresh?(): Promise<unknown>; children?: ReactNode }): ReactNode {
  const clearance = useBottomClearance();
  return (
    <View className="flex-1 bg-page">
      <FormScroll refreshControl={usePullToRefresh(onRefresh)}>
        <View
          className={cn(columnStyle(wide), "gap-4")}
          style={{ paddingBottom: footer ? 16 : clearance }}
        >
          <ScreenHeader {...header} />
          {children}
        </View>
      </FormScroll>
      {footer ? <ScreenFooter wide={wide}>{footer}</ScreenFooter> : null}
    </View>
  );
}
