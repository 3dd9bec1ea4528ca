import type { RateVersion } from "@car-auction/contract/rates";
import type { Translate } from "@car-auction/locales";
import type { MissingRate, Shipment } from "@car-auction/rules/pricing";
import type { LariRate } from "@car-auction/rules/rates";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";

export function noQuoteReason(t: Translate, missing: MissingRate, car: Shipment): string {
  return t(`calculator.missing.${missing}`, {
    state: t(`lot.state.${car.usState}`),
    type: t(`lot.vehicleType.${car.vehicleType}`),
  });
}

/** `Copart · Sedan · New Jersey` */
export function describeShipment(t: Translate, car: Shipment): string {
  return [
    SOURCE_NAMES[car.source],
    t(`lot.vehicleType.${car.vehicleType}`),
    t(`lot.state.${car.usState}`),
  ].join(" · ");
}

export function lariRateNote(t: Translate, lari: LariRate): string {
  return t("calculator.lariRate", { rate: lari.perDollar, at: lari.asOf });
}

/** The dates that a quote's figures rest on. */
export function rateNotes(t: Translate, rates: RateVersion, inLari: boolean): string[] {
  const published = t("calculator.ratesOf", { at: rates.publishedAt });
  return inLari && rates.lari
    ? [published, lariRateNote(t, rates.lari), t("calculator.billedInDollars")]
    : [published];
}
