import type { Catalogue } from "./catalogue";
import { LONGEST_RUN, type Sense, type Word } from "./lexicon";
import { isForeign, otherSpellings, readingsOf, transliterations } from "./scripts";
import { distanceBetween, spellingOf } from "./spelling";
import { NICKNAMES } from "./words";

export interface NameMatch {
  /** How many of the parts it took. */
  length: number;
  label: string;
  variants: number[];
}

const LONGEST_WORD = 32;
const SHORTEST_MAKE = 3;

function rankOf({ kind, fit }: Sense): number {
  if (kind === "trim") return 2;
  return fit === "inside" ? 1 : 0;
}

/** Finds makes, models and trims among the variants that earlier words have left. */
export class NameMatcher {
  /** Null until a name has matched. */
  variants: number[] | null = null;
  /** One for each variant that is left. */
  private allowed: Uint8Array | null = null;

  constructor(private readonly catalogue: Catalogue) {}

  accept(match: NameMatch): void {
    this.variants = match.variants;
    this.allowed = new Uint8Array(this.catalogue.variants.values.length);
    for (const code of match.variants) this.allowed[code] = 1;
  }

  /** The longest run of leading parts that spells a known word. */
  exactly(parts: string[]): NameMatch | null {
    const { words, vehicleWords } = this.catalogue.lexicon;
    for (let length = Math.min(parts.length, LONGEST_RUN); length > 0; length--) {
      const typed = parts.slice(0, length).join("");
      const key = NICKNAMES.get(typed) ?? typed;
      const readings = isForeign(key) && key.length <= LONGEST_WORD ? readingsOf(key) : null;
      const found = readings
        ? vehicleWords.filter((word) => readings.test(word.key))
        : (words.get(key) ?? []);
      const respelled = readings
        ? otherSpellings(key).flatMap((other) => words.get(other) ?? [])
        : [];
      const match = this.meaningOf([found].flat(), length) ?? this.meaningOf(respelled, length);
      if (match) return match;
    }
    return null;
  }

  /** `toyotacamry` and the `bmwx` of `bmwx5` as two parts each; any other part as it is. */
  apart(part: string): string[] {
    const { lexicon, makes } = this.catalogue;
    if (lexicon.words.has(part) || part.length > LONGEST_WORD) return [part];
    for (let cut = part.length - 1; cut >= SHORTEST_MAKE; cut--) {
      const [make, rest] = [part.slice(0, cut), part.slice(cut)];
      const senses = makes.codeOf(make) === undefined ? undefined : lexicon.words.get(rest)?.senses;
      const variants = [...(senses?.values() ?? [])].flatMap((sense) =>
        sense.kind === "model" ? sense.variants : [],
      );
      const isOfMake = (code: number): boolean =>
        this.catalogue.variants.values[code]?.makeName.key === make;
      if (variants.some(isOfMake)) return [make, rest];
    }
    return [part];
  }

  /** The words that this unfinished one begins. */
  byBeginning(part: string): NameMatch | null {
    return this.meaningOf(this.wordsBeginning(part), 1);
  }

  wordsBeginning(part: string): Word[] {
    if (part.length > LONGEST_WORD) return [];
    const readings = readingsOf(part, { asBeginning: true });
    return this.catalogue.lexicon.vehicleWords.filter((word) => readings.test(word.key));
  }

  /** The nearest word by spelling or sound; among equals, the one with the most variants. */
  nearly(part: string): NameMatch | null {
    if (part.length > LONGEST_WORD) return null;
    const near: { distance: number; match: NameMatch }[] = [];
    for (const typed of transliterations(part).map(spellingOf)) {
      for (const word of this.catalogue.lexicon.vehicleWords) {
        const distance = distanceBetween(typed, word.spelling);
        const match = distance === null ? null : this.meaningOf([word], 1);
        if (distance !== null && match) near.push({ distance, match });
      }
    }
    near.sort(
      (a, b) => a.distance - b.distance || b.match.variants.length - a.match.variants.length,
    );
    return near[0]?.match ?? null;
  }

  /** A name's beginning wins over its inside, and both over a trim. */
  private meaningOf(words: Word[], length: number): NameMatch | null {
    const { allowed } = this;
    const possible = words
      .flatMap((word) => [...word.senses.values()])
      .filter((sense) => !allowed || sense.variants.some((code) => allowed[code]));
    const bestRank = possible.reduce((best, sense) => Math.min(best, rankOf(sense)), 2);
    const chosen = possible.filter((sense) => rankOf(sense) === bestRank);

    if (chosen.length === 0) return null;

    const lists = chosen.map((sense) => sense.variants);
    const variants = lists.length === 1 ? (lists[0] as number[]) : [...new Set(lists.flat())];
    return {
      length,
      label: labelFor(chosen),
      variants: allowed ? variants.filter((code) => allowed[code]) : variants,
    };
  }
}

const NAMES_SHOWN = 3;

/** `Prius` stands for `Prius Prime` too; otherwise the first few names are listed. */
function labelFor(chosen: Sense[]): string {
  const wholes = chosen.filter((sense) => sense.fit === "whole");
  const shown = wholes.length > 0 ? wholes : chosen;
  const labels = [...new Set(shown.map((sense) => sense.name.label))].sort();
  return labels.slice(0, NAMES_SHOWN).join(" / ") + (labels.length > NAMES_SHOWN ? " …" : "");
}
