import { deviceOffset } from "@car-auction/client";
import { type Catalog, createLocale, type Locale } from "@car-auction/locales";
import type { Language } from "@car-auction/rules/vocabulary";
import { useEffect, useState } from "react";
import "./polyfills";

// Imported on demand, so that the website downloads one language.
export const TEXTS: Record<Language, () => Promise<{ default: Catalog["buyer"] }>> = {
  ka: () => import("@car-auction/locales/ka/index"),
  en: () => import("@car-auction/locales/en/index"),
  ru: () => import("@car-auction/locales/ru/index"),
};

/** Keeps the previous language on show until the new one has loaded. */
export function useLoadedLocale(language: Language | null): Locale | null {
  const [locale, setLocale] = useState<Locale | null>(null);
  useEffect(() => {
    if (!language) return;
    let wanted = true;
    void TEXTS[language]().then(
      (texts) =>
        wanted && setLocale(createLocale(language, { buyer: texts.default }, deviceOffset)),
    );
    return () => {
      wanted = false;
    };
  }, [language]);
  return locale;
}
