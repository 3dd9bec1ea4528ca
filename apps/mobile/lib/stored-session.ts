import { LANGUAGES, type Language } from "@car-auction/rules/vocabulary";
import { getLocales } from "expo-localization";

export const USER_KEY = "user";

export function deviceLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return spoken.find(Boolean) ?? "ka";
}
