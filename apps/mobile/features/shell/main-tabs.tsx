import { useT } from "@car-auction/client";
import type { MessageKey } from "@car-auction/locales";
import {
  BottomClearance,
  cn,
  Icon,
  type IconName,
  Tappable,
  Text,
  tick,
  useColors,
} from "@car-auction/ui";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TABS: { name: string; label: MessageKey; icon: IconName }[] = [
  { name: "index", label: "common.tabs.auctions", icon: "search-outline" },
  { name: "bids", label: "common.tabs.bids", icon: "hammer-outline" },
  { name: "cars", label: "common.tabs.cars", icon: "car-sport-outline" },
  { name: "wallet", label: "common.tabs.wallet", icon: "wallet-outline" },
  { name: "more", label: "common.tabs.more", icon: "grid-outline" },
];
const BAR_CLEARANCE = 72;

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-[6px] items-center"
      style={{ bottom: bottom + 12 }}
    >
      <View
        role="tablist"
        aria-label={t("common.tabs.label")}
        className="max-w-full flex-row rounded-full bg-primary p-[6px] shadow-md shadow-scrim/30"
      >
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((each) => each.name === name);
          const active = route === state.routes[state.index];
          const open = (): void => {
            tick();
            navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
            if (!active) navigation.navigate(name, route?.params);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              label={t(label)}
              onPress={open}
              className={cn(
                "h-[48px] flex-row items-center justify-center gap-[6px] rounded-full",
                active ? "shrink bg-on-primary px-[12px]" : "w-[44px] min-[360px]:w-[50px]",
              )}
            >
              <Icon name={icon} size={23} color={active ? "primary" : "on-primary"} />
              {active && (
                // Like the systems' own tab bars, the label keeps its size: the screen's title grows.
                <Text
                  variant="label"
                  numberOfLines={1}
                  allowFontScaling={false}
                  className="shrink text-[14px] leading-[22px] text-primary max-[359px]:text-[11px]"
                >
                  {t(label)}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

/** A browser keeps the other tabs in the page, where a keyboard could still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

export function MainTabs(): ReactNode {
  const { page } = useColors();
  return (
    <BottomClearance value={BAR_CLEARANCE}>
      <Tabs
        detachInactiveScreens
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </BottomClearance>
  );
}
