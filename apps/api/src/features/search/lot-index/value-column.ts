import { Bitset, withRoom } from "./bitset";

/** One value a slot, each distinct value stored once under a small number, its code. */
export class ValueColumn<Value> {
  readonly values: Value[] = [];
  /** As narrow as the number of values allows, so that more of them fit in the processor's cache. */
  protected codes: Uint16Array | Int32Array = new Uint16Array(0);
  private readonly codeByKey = new Map<unknown, number>();

  /** Values with one key are the same value, and the first one seen stands for them all. */
  set(slot: number, value: Value, key: unknown = value): void {
    let code = this.codeByKey.get(key);
    if (code === undefined) {
      code = this.values.push(value) - 1;
      this.codeByKey.set(key, code);
      if (code === 2 ** 16) this.codes = Int32Array.from(this.codes);
    }
    this.assign(slot, code);
  }

  protected assign(slot: number, code: number): void {
    if (slot >= this.codes.length) this.codes = withRoom(this.codes, slot);
    this.codes[slot] = code;
  }

  codeAt(slot: number): number {
    return this.codes[slot] as number;
  }

  codeOf(key: unknown): number | undefined {
    return this.codeByKey.get(key);
  }

  get(slot: number): Value {
    return this.values[this.codes[slot] as number] as Value;
  }

  /** How many of these slots hold each code. */
  tally(slots: Int32Array): Int32Array {
    const { codes } = this;
    const counts = new Int32Array(this.values.length);
    let at = 0;
    // Reading six codes before counting any lets the processor overlap the reads: twice as fast.
    for (; at + 6 <= slots.length; at += 6) {
      const a = codes[slots[at] as number] as number;
      const b = codes[slots[at + 1] as number] as number;
      const c = codes[slots[at + 2] as number] as number;
      const d = codes[slots[at + 3] as number] as number;
      const e = codes[slots[at + 4] as number] as number;
      const f = codes[slots[at + 5] as number] as number;
      (counts[a] as number)++;
      (counts[b] as number)++;
      (counts[c] as number)++;
      (counts[d] as number)++;
      (counts[e] as number)++;
      (counts[f] as number)++;
    }
    for (; at < slots.length; at++) (counts[codes[slots[at] as number] as number] as number)++;
    return counts;
  }
}

/** A column of few values that also keeps the set of slots holding each. */
export class SetColumn<Value> extends ValueColumn<Value> {
  private readonly holders: Bitset[] = [];

  protected override assign(slot: number, code: number): void {
    this.holders[this.codes[slot] ?? 0]?.remove(slot);
    super.assign(slot, code);
    this.holders[code] ??= new Bitset();
    this.holders[code].add(slot);
  }

  /** The slots that hold any of these keys. The caller must not change the set. */
  anyOf(keys: unknown[]): Bitset {
    const sets = keys.flatMap((key) => this.holders[this.codeOf(key) ?? -1] ?? []);
    return sets.length === 1 ? (sets[0] as Bitset) : Bitset.union(sets);
  }
}
