import type { Language } from "@car-auction/rules/vocabulary";
import { createInstance, type i18n } from "i18next";
import type english from "./en";
import type englishStaff from "./en/staff";
import { createFormatter, type Formatter, type OffsetOf } from "./formatter";
import type { KeysOf, Pooled, Translation } from "./shape";

export type { Formatter };

type BuyerTexts = typeof english;
type StaffTexts = typeof englishStaff;

/** Sections that any area may add to, looked up without the area's name. */
const POOLED_SECTIONS = ["errors", "validation", "notices"] as const;
type PooledSection = (typeof POOLED_SECTIONS)[number];

type PooledKey = {
  [Section in PooledSection]: `${Section}.${KeysOf<Pooled<BuyerTexts, Section> | Pooled<StaffTexts, Section>>}`;
}[PooledSection];

export type MessageKey = KeysOf<BuyerTexts> | `staff.${KeysOf<StaffTexts>}` | PooledKey;
export type NoticeName = PooledKey extends infer Key
  ? Key extends `notices.${infer Name}.title`
    ? Name
    : never
  : never;

export type MessageParams = Record<string, unknown>;
export type Translate = (key: MessageKey, params?: MessageParams) => string;

export interface Catalog {
  buyer: Translation<BuyerTexts>;
  staff?: Translation<StaffTexts>;
}

export interface Locale {
  language: Language;
  i18n: i18n;
  t: Translate;
  /** For keys that arrive as data, such as an error's code. Null when the key is unknown. */
  lookUp(key: string, params?: MessageParams): string | null;
  format: Formatter;
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  ka: "ქართული",
  en: "English",
  ru: "Русский",
};

function pool({ buyer, staff }: Catalog): Record<string, object> {
  const areas: Record<string, unknown>[] = [...Object.values(buyer), ...Object.values(staff ?? {})];
  return Object.fromEntries(
    POOLED_SECTIONS.map((section) => [
      section,
      Object.assign({}, ...areas.map((area) => area[section])),
    ]),
  );
}

/** Texts may call any formatter by name: `{{amount, usd}}`, `{{at, dateTime}}`. */
export function createLocale(language: Language, catalog: Catalog, offsetOf: OffsetOf): Locale {
  const i18n = createInstance({
    lng: language,
    initAsync: false,
    fallbackLng: false,
    nsSeparator: false,
    resources: {
      [language]: { translation: { ...catalog.buyer, staff: catalog.staff, ...pool(catalog) } },
    },
    interpolation: { escapeValue: false },
  });
  void i18n.init();

  // `replace` keeps a param from being read as one of i18next's options.
  const options = (params: MessageParams = {}) => ({
    replace: params,
    count: typeof params.count === "number" ? params.count : undefined,
  });
  const t = (key: string, params?: MessageParams): string => i18n.t(key, options(params));
  const format = createFormatter(catalog.buyer.format, offsetOf);
  for (const [name, formatValue] of Object.entries(format)) {
    i18n.services.formatter?.add(name, (value) => formatValue(value));
  }
  return {
    language,
    i18n,
    t,
    lookUp: (key, params) => (i18n.exists(key, options(params)) ? t(key, params) : null),
    format,
  };
}
