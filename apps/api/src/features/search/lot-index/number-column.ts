import { Bitset, NOTHING, withRoom } from "./bitset";

/** Stands for null. It passes no range and sorts last. */
export const UNKNOWN = Number.POSITIVE_INFINITY;

const BANDS = 64;
const SAMPLE_SIZE = 2048;

/** The slots whose values run from `from` up to, but not including, `below`. */
export interface Band {
  from: number;
  below: number;
  /** This band and every lower one. */
  upTo: Bitset;
  lower: Bitset;
}

/**
 * One whole number a slot, cut into bands of about equal size. A range takes whole bands by set
 * operations and reads values only in the two at its ends; a sort reads only the first bands.
 */
export class NumberColumn {
  values = new Float64Array(0);
  private size = 0;
  /** Null until needed, and again once enough has changed to unbalance the bands. */
  private cut: Band[] | null = null;
  private writesSinceCut = 0;

  set(slot: number, given: number | null): void {
    const value = given ?? UNKNOWN;
    if (slot < this.size && this.values[slot] === value) return;
    if (slot >= this.values.length) this.values = withRoom(this.values, slot);
    this.values[slot] = value;
    if (slot >= this.size) this.size = slot + 1;

    if (!this.cut) return;
    if (++this.writesSinceCut > this.size / 8) this.cut = null;
    else for (const band of this.cut) band.upTo.put(slot, value < band.below);
  }

  get(slot: number): number | null {
    const value = this.values[slot] as number;
    return value === UNKNOWN ? null : value;
  }

  /** From the lowest values to the highest. Unknown values are in none. */
  bands(): Band[] {
    this.cut ??= this.cutBands();
    return this.cut;
  }

  /** Narrows `slots`, in place, to values from `least` to `most`. */
  keepBetween(slots: Bitset, least = Number.NEGATIVE_INFINITY, most = Number.MAX_VALUE): Bitset {
    const bands = this.bands();
    const first = bands.find((band) => least < band.below) as Band;
    const last = bands.find((band) => most < band.below) as Band;
    slots.keep(last.upTo);
    if (first.lower !== NOTHING) slots.drop(first.lower);
    if (least > first.from) this.dropOutside(slots, first, least, most);
    if (most < Math.min(last.below - 1, Number.MAX_VALUE))
      this.dropOutside(slots, last, least, most);
    return slots;
  }

  private dropOutside(slots: Bitset, band: Band, least: number, most: number): void {
    const { values } = this;
    const inBand = slots.slots(band.upTo, band.lower);
    for (let at = 0; at < inBand.length; at++) {
      const slot = inBand[at] as number;
      const value = values[slot] as number;
      if (value < least || value > most) slots.remove(slot);
    }
  }

  private findLimits(): number[] {
    const step = Math.ceil(this.size / SAMPLE_SIZE);
    const sample: number[] = [];
    for (let slot = 0; slot < this.size; slot += step) sample.push(this.values[slot] as number);
    const known = sample.filter((value) => value !== UNKNOWN).sort((a, b) => a - b);
    const quantiles = Array.from(
      { length: BANDS },
      (_, band) => known[Math.floor((known.length * (band + 1)) / BANDS)] ?? UNKNOWN,
    );
    return [...new Set(quantiles)];
  }

  private cutBands(): Band[] {
    const limits = this.findLimits();
    const sets = limits.map(() => Bitset.withRoomFor(this.size));
    for (let slot = 0; slot < this.size; slot++) {
      const value = this.values[slot] as number;
      if (value !== UNKNOWN) (sets[firstAbove(limits, value)] as Bitset).add(slot);
    }
    this.writesSinceCut = 0;

    const bands: Band[] = [];
    for (const [position, own] of sets.entries()) {
      const { below: from = Number.NEGATIVE_INFINITY, upTo: lower = NOTHING } = bands.at(-1) ?? {};
      const below = limits[position] as number;
      bands.push({ from, below, lower, upTo: Bitset.union([lower, own]) });
    }
    return bands;
  }
}

function firstAbove(limits: number[], value: number): number {
  let low = 0;
  let high = limits.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (value < (limits[middle] as number)) high = middle;
    else low = middle + 1;
  }
  return low;
}
