import type { FoundLot } from "@car-auction/contract/search";
import { Bitset } from "./lot-index/bitset";
import type { LotIndex } from "./lot-index/lot-index";
import { Shortlist } from "./lot-index/order";
import { openLots } from "./open-lots";
import { narrow } from "./select";

const SIMILAR_SHOWN = 8;
/** This many miles set two cars as far apart as one model year does. */
const MILES_PER_YEAR = 25_000;
const UNKNOWN_MILES_APART = 50_000;

/** The same model first, then the same make and type, then the same type: each nearest in age. */
export function similarLots(index: LotIndex, slot: number, now: number): FoundLot[] {
  const { catalogue, numbers, sets } = index;
  const { makeName, modelNames } = catalogue.variants.get(slot);
  const sameMake = catalogue.makes.anyOf([makeName.key]);
  const sameModel = catalogue.lotsOfModels(modelNames.map(({ key }) => key));
  const sameType = sets.vehicleType.anyOf([sets.vehicleType.get(slot)]);
  const year = numbers.year.get(slot) ?? 0;
  const miles = numbers.odometer.get(slot);

  const chosen: number[] = [];
  for (const likeness of [[sameMake, sameModel], [sameMake, sameType], [sameType]]) {
    if (chosen.length === SIMILAR_SHOWN) break;
    const shortlist = new Shortlist(index, SIMILAR_SHOWN - chosen.length);
    const candidates = narrow(openLots(index, now).slots, likeness).drop(
      Bitset.of([slot, ...chosen]),
    );
    for (const other of candidates.slots()) {
      const otherMiles = numbers.odometer.get(other);
      const milesApart =
        miles === null || otherMiles === null ? UNKNOWN_MILES_APART : Math.abs(miles - otherMiles);
      const yearsApart = Math.abs(year - (numbers.year.get(other) ?? 0));
      shortlist.offer(yearsApart * MILES_PER_YEAR + milesApart, other);
    }
    chosen.push(...shortlist.first().map((place) => place.slot));
  }
  return chosen.map((other) => index.get(other));
}
