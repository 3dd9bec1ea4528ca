import { useLocale } from "@car-auction/client";
import { LANGUAGE_NAMES } from "@car-auction/locales";
import { LANGUAGES, type Language } from "@car-auction/rules/vocabulary";
import type { ReactNode } from "react";
import { Segments } from "./chip";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker({ onChange }: { onChange(language: Language): void }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Segments
      label={t("account.language")}
      options={OPTIONS}
      value={language}
      onChange={onChange}
    />
  );
}
