import type { Formatter, Locale, Translate } from "@car-auction/locales";
import { type ReactNode, useContext } from "react";
import { I18nContext, I18nextProvider } from "react-i18next";

const localesByInstance = new WeakMap<object, Locale>();

export const deviceOffset = (moment: Date): number => -moment.getTimezoneOffset();

export function LocaleProvider({
  locale,
  children,
}: {
  locale: Locale;
  children: ReactNode;
}): ReactNode {
  localesByInstance.set(locale.i18n, locale);
  return <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>;
}

export function useLocale(): Locale {
  const locale = localesByInstance.get(useContext(I18nContext)?.i18n);
  if (!locale) throw new Error("useLocale needs a LocaleProvider above it");
  return locale;
}

export const useT = (): Translate => useLocale().t;
export const useFormat = (): Formatter => useLocale().format;
