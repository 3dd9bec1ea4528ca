import { TBILISI_OFFSET_MINUTES } from "@car-auction/rules/time";
import type { Language } from "@car-auction/rules/vocabulary";
import en from "./en";
import enStaff from "./en/staff";
import { type Catalog, createLocale, type Locale } from "./index";
import ka from "./ka";
import kaStaff from "./ka/staff";
import ru from "./ru";
import ruStaff from "./ru/staff";

export const CATALOGS: Record<Language, Catalog> = {
  en: { buyer: en, staff: enStaff },
  ka: { buyer: ka, staff: kaStaff },
  ru: { buyer: ru, staff: ruStaff },
};

const locales: Partial<Record<Language, Locale>> = {};

/** For what the server writes (mail, pushes, PDFs): every text, with times in Tbilisi's zone. */
export function localeOf(language: Language): Locale {
  locales[language] ??= createLocale(language, CATALOGS[language], () => TBILISI_OFFSET_MINUTES);
  return locales[language];
}
