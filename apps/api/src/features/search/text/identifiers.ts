import type { Understood } from "@car-auction/contract/search";
import { lotIdOf } from "@car-auction/rules/lot";
import { isVin, tidyVin } from "@car-auction/rules/vin";
import { SOURCES, type Source } from "@car-auction/rules/vocabulary";
import type { LotIndex } from "../lot-index/lot-index";
import { SHORTEST_VIN_TAIL } from "../lot-index/vin-column";

export interface Identified {
  understood: Understood;
  slots: number[];
}

const COPART_LINK = /copart\.[a-z.]+\/(?:[\w-]+\/)*?lot\/(\d+)/i;
const LOT_ID = /(?:^|\/lots\/)([AB])-(\d{4,})/i;
const VIN_TAIL = /^[A-Z0-9]*\d{4}$/;
const RUSSIAN_LOOK_ALIKES = "АВСЕНКМОРТХУ";

/** A VIN has no I, O or Q, so those are slips for 1 and 0. */
function asVin(typed: string): string {
  return tidyVin(typed)
    .replace(
      /\p{sc=Cyrillic}/gu,
      (letter) => "ABCEHKMOPTXY"[RUSSIAN_LOOK_ALIKES.indexOf(letter)] ?? letter,
    )
    .replaceAll("I", "1")
    .replace(/[OQ]/g, "0");
}

function byLotNumber(index: LotIndex, sources: readonly Source[], lotNumber: string): Identified {
  return {
    understood: { kind: "lotNumber", value: lotNumber },
    slots: sources.flatMap((source) => index.slotById.get(lotIdOf(source, lotNumber)) ?? []),
  };
}

function byVin(index: LotIndex, vin: string): Identified {
  return { understood: { kind: "vin", value: vin }, slots: index.vins.endingIn(vin) };
}

/** Reads a whole query as a pasted link, or as a VIN that was typed in groups. */
export function identifyWhole(index: LotIndex, query: string): Identified | null {
  const copartNumber = COPART_LINK.exec(query)?.[1];
  if (copartNumber) return byLotNumber(index, ["A"], copartNumber);
  const [, source, lotNumber] = LOT_ID.exec(query.trim()) ?? [];
  if (source && lotNumber) return byLotNumber(index, [source.toUpperCase() as Source], lotNumber);

  const vin = asVin(query);
  const found = isVin(vin) ? byVin(index, vin) : null;
  return found?.slots.length ? found : null;
}

/** Reads one word as a lot number, a VIN or a VIN's end. `ram1500` is left to be read as a name. */
export function identifyWord(index: LotIndex, word: string): Identified | null {
  const typed = word.replace(/^[#№]|[.,;]$/g, "");
  const vin = asVin(typed);
  if (isVin(vin) && /\d{3}$/.test(vin)) return byVin(index, vin);
  if (typed.length < SHORTEST_VIN_TAIL - 1 || !VIN_TAIL.test(vin)) return null;

  const asLot = byLotNumber(index, SOURCES, typed.toUpperCase());
  const asTail = vin.length < SHORTEST_VIN_TAIL ? null : byVin(index, vin);
  if (asLot.slots.length > 0)
    return { ...asLot, slots: [...asLot.slots, ...(asTail?.slots ?? [])] };
  if (asTail?.slots.length) return asTail;
  return /^\d{6,}$/.test(typed) ? asLot : null;
}
