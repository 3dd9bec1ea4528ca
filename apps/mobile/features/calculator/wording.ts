import type { Translate } from "@car-auction/locales";
import type { MissingRate, Shipment } from "@car-auction/rules/pricing";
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
