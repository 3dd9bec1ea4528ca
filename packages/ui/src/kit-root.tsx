import "../global.css";
import "./web.css";
import { LocaleProvider } from "@car-auction/client";
import type { Theme } from "@car-auction/contract/account";
import type { Locale } from "@car-auction/locales";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";
import { TEXT_FONTS } from "./fonts";
import { KeyboardRoot } from "./keyboard";
import { Snackbar } from "./snackbar";
import { IsDark, useAppliedTheme } from "./theme";

interface KitRootProps {
  locale: Locale;
  theme: Theme;
  children: ReactNode;
}

/** Language, theme, fonts and toasts, for both apps. */
export function KitRoot({ locale, theme, children }: KitRootProps): ReactNode {
  const isDark = useAppliedTheme(theme);
  const [fontsLoaded, fontError] = useFonts(TEXT_FONTS);
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = locale.language;
    document.title = locale.t("common.appName");
  }, [locale]);

  // A browser swaps fonts in as they arrive; a phone would keep the wrong one.
  if (Platform.OS !== "web" && !fontsLoaded && !fontError) return null;
  return (
    <IsDark value={isDark}>
      <LocaleProvider locale={locale}>
        <KeyboardRoot>
          <View className="flex-1 bg-page">
            {children}
            <Snackbar />
          </View>
        </KeyboardRoot>
      </LocaleProvider>
    </IsDark>
  );
}
