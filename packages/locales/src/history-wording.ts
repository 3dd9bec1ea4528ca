import {
  damagesOf,
  type Evidence,
  type Fact,
  type Listing,
  type Origin,
  type ProviderFacts,
  type Reading,
  type SourceCheck,
  type Verdict,
} from "@car-auction/rules/history";
import type { VinFacts } from "@car-auction/rules/vin-facts";
import { type Damage, SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import type { Locale } from "./index";

type Labelled = [label: string, value: string];

const KILOMETRES_PER_MILE = 1.609344;

const joined = (parts: (string | false | null)[], separator = ", "): string =>
  parts.filter(Boolean).join(separator);

/** A history report's sentences, so that the app, the back office and the PDF say the same. */
export function historyWording({ t, format }: Pick<Locale, "t" | "format">) {
  const damages = (list: Damage[]): string => joined(list.map((one) => t(`lot.damage.${one}`)));
  const distance = (miles: number): string =>
    `${format.miles(miles)} (${format.kilometres(miles * KILOMETRES_PER_MILE)})`;

  const place = ({ source, lotNumber }: Omit<Origin, "at">): string =>
    source === "provider" || source === "vin"
      ? t(`reports.origin.${source}`)
      : t("reports.origin.listing", { source: SOURCE_NAMES[source], lotNumber });

  const origin = (from: Origin): string =>
    joined([from.at && format.date(from.at), place(from)], " · ");

  function fact(given: Fact): string {
    switch (given.type) {
      case "odometer":
        return distance(given.miles);
      case "odometerBrand":
        return `${t("lot.field.odometer")}: ${t(`lot.odometerBrand.${given.brand}`)}`;
      case "title":
        return t(`lot.titleType.${given.title}`);
      case "titleFlag":
        return t(`lot.titleFlag.${given.flag}`);
      case "titleBrand":
        return `${t("reports.provider.titleBrands")}: ${t(`reports.titleBrand.${given.brand}`)}`;
      case "damage":
        return damages(given.damages);
      case "year":
        return `${t("lot.field.year")}: ${given.year}`;
      case "make":
        return `${t("lot.field.make")}: ${given.makes.join(" / ")}`;
      case "accidents":
        return `${t("reports.provider.accidents")}: ${given.count}`;
    }
  }

  return {
    place,
    fact,
    distance,
    origin,
    evidence: (cited: Evidence): string => `${origin(cited)} — ${fact(cited.fact)}`,

    verdict: (verdict: Verdict, count: number): { title: string; hint: string } => ({
      title: t(`reports.verdict.${verdict}`, { count }),
      hint: t(`reports.verdict.${verdict}Hint`),
    }),

    listingDate: ({ at, saleAt }: { at: string; saleAt: string | null }): string =>
      saleAt ? format.date(saleAt) : t("reports.timeline.firstSeen", { at }),

    listingFacts: (listing: Listing & { lastBid: number | null }): Labelled[] => [
      [
        t("lot.field.odometer"),
        listing.odometer === null
          ? t("common.unknown")
          : joined([
              distance(listing.odometer),
              listing.odometerBrand !== "actual" && t(`lot.odometerBrand.${listing.odometerBrand}`),
            ]),
      ],
      [t("lot.field.damage"), damages(damagesOf(listing))],
      [
        t("lot.field.titleType"),
        joined([
          t(`lot.titleType.${listing.titleType}`),
          ...listing.titleFlags.map((flag) => t(`lot.titleFlag.${flag}`)),
        ]),
      ],
      [
        t("reports.timeline.lastBid"),
        listing.lastBid === null ? t("reports.timeline.noBid") : format.usd(listing.lastBid),
      ],
    ],

    /** Empty for a reading with nothing wrong. */
    readingWarning: ({ miles, below, trusted }: Reading): string =>
      joined([
        below && t("reports.odometer.lower", { drop: below.miles - miles }),
        !trusted && t("lot.odometerBrand.not_actual"),
      ]),

    vinFacts: ({ makes, country, modelYear, checkDigitValid }: VinFacts): Labelled[] => {
      const unread = t("reports.vin.unread");
      return [
        [t("lot.field.make"), makes.join(" / ") || unread],
        [t("reports.vin.modelYear"), String(modelYear ?? unread)],
        [t("reports.vin.country"), country ? t(`reports.country.${country}`) : unread],
        [t("reports.vin.checkDigit"), t(`reports.vin.${checkDigitValid ? "valid" : "invalid"}`)],
      ];
    },

    providerFacts: ({
      name,
      facts,
    }: {
      name: string | null;
      facts: ProviderFacts | null;
    }): Labelled[] => {
      const named: Labelled[] = name ? [[t("reports.provider.name"), name]] : [];
      if (!facts) return named;
      const brands = joined(facts.titleBrands.map((brand) => t(`reports.titleBrand.${brand}`)));
      return [
        ...named,
        [t("reports.provider.titleBrands"), brands || t("reports.provider.noBrands")],
        [t("reports.provider.accidents"), String(facts.accidents ?? t("common.unknown"))],
        [t("reports.provider.owners"), String(facts.owners ?? t("common.unknown"))],
      ];
    },

    recallsNote(sources: SourceCheck[]): string {
      const state = sources.find(({ source }) => source === "recalls")?.state ?? "not_checked";
      if (state === "checked") return t("reports.recalls.note");
      return t(state === "no_records" ? "reports.recalls.none" : `reports.sources.state.${state}`);
    },

    sourceCheck: ({ source, state, at }: SourceCheck): Labelled => [
      source === "A" || source === "B"
        ? t("reports.sources.auction", { source: SOURCE_NAMES[source] })
        : t(`reports.sources.${source}`),
      t(`reports.sources.state.${state}`, { at }),
    ],
  };
}

export type HistoryWording = ReturnType<typeof historyWording>;
