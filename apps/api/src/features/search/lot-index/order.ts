import type { Sort } from "@car-auction/rules/search";
import { Bitset } from "./bitset";
import type { LotIndex, NumberField } from "./lot-index";
import { type Band, UNKNOWN } from "./number-column";

/** Up to this many, reading every match is quicker than looking through one band after another. */
const FEW_MATCHES = 250;

/** A lot's place in an order: by key, then by the hash of its id, then by its id. */
export interface Place {
  key: number;
  slot: number;
}

export interface Stretch {
  count: number;
  skip?: number;
  /** Starts after this place, in the order that lots had at the index's stamp `asOf`. */
  resume?: { after: Place; asOf: number };
}

/** Keeps the first `count` of the places offered to it, sorting only now and then. */
export class Shortlist {
  private places: Place[] = [];
  private cutOff: Place | null = null;

  constructor(
    private readonly index: LotIndex,
    private readonly count: number,
    private readonly after?: Place,
  ) {}

  get isFull(): boolean {
    return this.places.length >= this.count;
  }

  offer(key: number, slot: number): void {
    if (this.cutOff && this.compare(key, slot, this.cutOff) > 0) return;
    if (this.after && this.compare(key, slot, this.after) <= 0) return;
    if (this.places.push({ key, slot }) >= 2 * this.count)
      this.cutOff = this.first().at(-1) ?? null;
  }

  first(): Place[] {
    this.places = this.places.sort((a, b) => this.compare(a.key, a.slot, b)).slice(0, this.count);
    return this.places;
  }

  private compare(key: number, slot: number, other: Place): number {
    if (key !== other.key) return key < other.key ? -1 : 1;
    if (slot === other.slot) return 0;
    const { idHashes, ids } = this.index;
    const byHash = (idHashes[slot] as number) - (idHashes[other.slot] as number);
    return byHash || ((ids[slot] as string) < (ids[other.slot] as string) ? -1 : 1);
  }
}

/**
 * The matches in the bands ahead, then those with no value. Every part costs a pass over all lots,
 * so the first spans as many bands as should hold the wanted number, and each later one twice that.
 */
function* partsOf(
  matches: Bitset,
  ahead: Band[],
  bands: Band[],
  wanted: number,
): Generator<Int32Array> {
  if (matches.size() <= FEW_MATCHES) return yield matches.slots();
  let span = Math.ceil((1.5 * wanted * bands.length) / matches.size());
  for (let at = 0; at < ahead.length; at += span, span *= 2) {
    const spanned = ahead.slice(at, at + span).sort((a, b) => a.below - b.below);
    yield matches.slots(spanned.at(-1)?.upTo, spanned[0]?.lower);
  }
  yield matches.slots(matches, bands.at(-1)?.upTo);
}

/** A stretch of the matches in sorted order. */
export function inOrder(index: LotIndex, matches: Bitset, sort: Sort, stretch: Stretch): Place[] {
  const { count, resume } = stretch;
  const direction = sort.startsWith("-") ? -1 : 1;
  const field = sort.replace("-", "") as NumberField;
  const keyOf = (value: number): number => (value === UNKNOWN ? UNKNOWN : value * direction);
  const column = index.numbers[field];
  const bands = column.bands();

  const moved = resume ? [...index.past[field].asOf(resume.asOf)] : [];
  const unmoved = moved.length
    ? matches.copy().drop(Bitset.of(moved.map(([slot]) => slot)))
    : matches;
  const ahead = (direction > 0 ? bands : bands.toReversed()).filter(
    ({ from, below }) => !resume || Math.max(keyOf(from), below * direction) >= resume.after.key,
  );

  let skip = stretch.skip ?? 0;
  let shortlist: Shortlist | undefined;
  for (const slots of partsOf(unmoved, ahead, bands, skip + count)) {
    if (!shortlist && slots.length <= skip) {
      skip -= slots.length;
      continue;
    }
    shortlist ??= new Shortlist(index, skip + count, resume?.after);
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] as number;
      shortlist.offer(keyOf(column.values[slot] as number), slot);
    }
    if (shortlist.isFull) break;
  }

  shortlist ??= new Shortlist(index, count, resume?.after);
  for (const [slot, was] of moved) if (matches.has(slot)) shortlist.offer(keyOf(was), slot);
  return shortlist.first().slice(skip);
}
