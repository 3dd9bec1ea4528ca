import type { CarDetail } from "@car-auction/contract/car";
import type { Claim, ClaimMessage } from "@car-auction/contract/claim";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import type { Locale } from "./index";

/** A label and its value, worded alike in the app, the back office and the PDF. */
export type Fact = [label: string, value: string];

function stated(facts: [string, string | null | undefined | false | 0][]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [[label, value]] : []));
}

/** A lot with no city leaves only its state's code as the place, which is spelled out. */
export function placeName(place: string, { lookUp }: Locale): string {
  return (/^[A-Z]{2}$/.test(place) && lookUp(`lot.state.${place}`)) || place;
}

export function keysAsListed({ listing }: CarDetail, { t }: Locale): string {
  if (listing.hasKeys === null) return t("common.unknown");
  return t(listing.hasKeys ? "common.yes" : "common.no");
}

export function listedDamage({ listing }: CarDetail, { t }: Locale): string {
  return [listing.damage, listing.secondaryDamage]
    .flatMap((damage) => (damage ? [t(`lot.damage.${damage}`)] : []))
    .join(", ");
}

export function listingFacts(car: CarDetail, locale: Locale): Fact[] {
  const { t, format } = locale;
  const { listing } = car;
  return stated([
    [t("lot.field.vin"), listing.vin],
    [t("lot.field.lotNumber"), `${SOURCE_NAMES[listing.source]} ${listing.lotNumber}`],
    [t("cars.wonOn"), format.date(car.wonAt)],
    [t("cars.price"), format.usd(car.purchasePrice)],
    [t("lot.field.odometer"), listing.odometer !== null && format.miles(listing.odometer)],
    [t("lot.field.damage"), listedDamage(car, locale)],
    [t("lot.field.runCondition"), t(`lot.runCondition.${listing.runCondition}`)],
    [t("lot.field.hasKeys"), keysAsListed(car, locale)],
    [t("lot.field.titleType"), t(`lot.titleType.${listing.titleType}`)],
  ]);
}

/** What is claimed, each point beside the record that it can be judged against. */
export function claimFacts(claim: Claim, locale: Locale): Fact[] {
  const { t, format } = locale;
  const { type, car, delay } = claim;
  const areas = claim.areas.map((area) => t(`claims.area.${area}`));
  const items = claim.missingItems.map((item) => t(`claims.item.${item}`));
  return stated([
    [t("claims.facts.type"), t(`claims.type.${type}`)],
    [t("claims.facts.filed"), format.dateTime(claim.createdAt)],
    [t("claims.facts.areas"), areas.join(", ")],
    [t("claims.facts.listedDamage"), type === "damage" && listedDamage(car, locale)],
    [t("claims.facts.items"), items.join(", ")],
    [t("claims.facts.listedKeys"), type === "missing_item" && keysAsListed(car, locale)],
    [t("claims.facts.stageWhenFiled"), delay && t(`cars.stage.${delay.stage}`)],
    [t("claims.facts.timeInStage"), delay && t("claims.days", { count: delay.daysInStage })],
    [t("claims.facts.amount"), claim.amount && format.usd(claim.amount)],
    [t("claims.facts.credit"), claim.credit && format.usd(claim.credit)],
  ]);
}

/** The line for an entry that changed the claim's status; null for a plain message. */
export function entryHeadline({ status, credit }: ClaimMessage, { t }: Locale): string | null {
  if (credit) return t("claims.movedTo.credited", { amount: credit });
  return status && t(`claims.movedTo.${status}`);
}
