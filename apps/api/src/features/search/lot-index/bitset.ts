/** A set of slots, one bit each. Words past the end of the array count as empty. */
export class Bitset {
  /** The size, from when it is asked for until the set changes. */
  private counted = -1;

  constructor(public words: Int32Array = new Int32Array(0)) {}

  static withRoomFor(slots: number): Bitset {
    return new Bitset(new Int32Array((slots + 31) >>> 5));
  }

  static of(slots: number[]): Bitset {
    return new Bitset().addAll(slots);
  }

  static union(sets: Bitset[]): Bitset {
    const words = new Int32Array(Math.max(0, ...sets.map((set) => set.words.length)));
    for (const { words: other } of sets) {
      for (let at = 0; at < other.length; at++) {
        words[at] = (words[at] as number) | (other[at] as number);
      }
    }
    return new Bitset(words);
  }

  has(slot: number): boolean {
    return ((this.words[slot >>> 5] ?? 0) & (1 << slot)) !== 0;
  }

  add(slot: number): void {
    const at = slot >>> 5;
    this.counted = -1;
    if (at >= this.words.length) this.words = withRoom(this.words, at);
    this.words[at] = (this.words[at] as number) | (1 << slot);
  }

  addAll(slots: number[]): this {
    for (let at = 0; at < slots.length; at++) this.add(slots[at] as number);
    return this;
  }

  remove(slot: number): void {
    const at = slot >>> 5;
    this.counted = -1;
    if (at < this.words.length) this.words[at] = (this.words[at] as number) & ~(1 << slot);
  }

  put(slot: number, present: boolean): void {
    if (present) this.add(slot);
    else this.remove(slot);
  }

  copy(): Bitset {
    return new Bitset(this.words.slice());
  }

  /** Keeps, in place, only the slots that `other` has. */
  keep({ words: other }: Bitset): this {
    const { words } = this;
    const shared = Math.min(words.length, other.length);
    for (let at = 0; at < shared; at++) words[at] = (words[at] as number) & (other[at] as number);
    words.fill(0, shared);
    this.counted = -1;
    return this;
  }

  /** Removes, in place, the slots that `other` has. */
  drop({ words: other }: Bitset): this {
    const { words } = this;
    const shared = Math.min(words.length, other.length);
    for (let at = 0; at < shared; at++) words[at] = (words[at] as number) & ~(other[at] as number);
    this.counted = -1;
    return this;
  }

  /** The slots, in order. They share one buffer, so use them before listing another set. */
  slots(inside: Bitset = this, outside: Bitset = NOTHING): Int32Array {
    const { words } = this;
    const length = Math.min(words.length, inside.words.length);
    if (listing.length < length * 32) listing = new Int32Array(length * 32);
    const slots = listing;
    const wanted = inside.words;
    const unwanted = outside.words;
    let count = 0;
    for (let at = 0; at < length; at++) {
      let word = (words[at] as number) & (wanted[at] as number);
      if (at < unwanted.length) word &= ~(unwanted[at] as number);
      const last = (at << 5) | 31;
      for (; word !== 0; word &= word - 1) slots[count++] = last - Math.clz32(word & (0 - word));
    }
    return slots.subarray(0, count);
  }

  size(): number {
    if (this.counted < 0) this.counted = countBits(this.words);
    return this.counted;
  }
}

function bitsIn(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function countBits(words: Int32Array): number {
  let count = 0;
  for (let at = 0; at < words.length; at++) count = (count + bitsIn(words[at] as number)) | 0;
  return count;
}

export const NOTHING = new Bitset();
let listing = new Int32Array(0);

/** The array itself if it reaches `position`, or else a copy with room to grow. */
export function withRoom<Numbers extends Int32Array | Float64Array | Uint16Array>(
  numbers: Numbers,
  position: number,
): Numbers {
  if (position < numbers.length) return numbers;
  const Kind = numbers.constructor as new (length: number) => Numbers;
  const larger = new Kind(Math.ceil(position * 1.125) + 64);
  larger.set(numbers);
  return larger;
}
