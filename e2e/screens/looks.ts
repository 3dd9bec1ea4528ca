import { LANGUAGES, type Language } from "@car-auction/rules/vocabulary";

export interface Look {
  language: Language;
  theme: "light" | "dark";
  width: number;
  textPercent: number;
}

export const HEIGHTS: Record<number, number> = { 320: 640, 390: 844, 1280: 900 };

export const nameOf = ({ language, theme, width, textPercent }: Look): string =>
  `${language}-${theme}-${width}px-${textPercent}`;

export const EVERY_LOOK: Look[] = LANGUAGES.flatMap((language) =>
  (["light", "dark"] as const).flatMap((theme) =>
    [320, 390, 1280].flatMap((width) =>
      [100, 200].map((textPercent) => ({ language, theme, width, textPercent })),
    ),
  ),
);
