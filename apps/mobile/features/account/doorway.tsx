import { useT } from "@car-auction/client";
import { BRAND_GRADIENT, FormScroll, Icon, LanguagePicker, Text } from "@car-auction/ui";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { chooseLanguage } from "@/lib/session";

/** The blue backdrop and white drawer of the screens before the app itself. */
export function Doorway({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient role="main" colors={BRAND_GRADIENT} style={{ flex: 1 }}>
      <FormScroll contentContainerStyle={{ flexGrow: 1, paddingTop: top }}>
        <View className="w-full max-w-column grow self-center md:justify-center">
          <View className="grow justify-center gap-3 px-6 py-10 md:grow-0">
            <View className="h-[64px] w-[64px] items-center justify-center rounded-3xl bg-on-primary">
              <Icon name="car-sport-outline" size={38} color="primary" />
            </View>
            <Text
              variant="title"
              maxFontSizeMultiplier={1.3}
              className="text-[34px] leading-[46px] text-on-primary"
            >
              {t("common.appName")}
            </Text>
            <Text className="text-lg leading-7 text-on-primary">{t("account.tagline")}</Text>
          </View>
          <View
            className="gap-4 rounded-t-[32px] bg-card px-6 pt-7 md:mb-8 md:rounded-[32px]"
            style={{ paddingBottom: bottom + 24 }}
          >
            <Text variant="heading">{title}</Text>
            <LanguagePicker onChange={chooseLanguage} />
            {children}
            <Text variant="caption" className="text-center">
              {t("account.independent")}
            </Text>
          </View>
        </View>
      </FormScroll>
    </LinearGradient>
  );
}
