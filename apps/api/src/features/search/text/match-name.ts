import type { Catalogue } from "./catalogue";
import { LONGEST_RUN, type Sense, type Word } from "./lexicon";
import { isForeign, readingsOf, transliterations } from "./scripts";
import { distanceBetween, spellingOf } from "./spelling";
import { NICKNAMES } from "./words";

export interface NameMatch {
  /** How many of the parts it took. */
  length: number;
  label: string;
  variants: number[];
}

const LONGEST_WORD = 32;

function rankOf({ kind, fit }: Sense): number {
  if (kind === "trim") return 2;
  return fit === "inside" ? 1 : 0;
}

/** Finds makes, models and trims among the variants that earlier words have left. */
export class NameMatcher {
  /** Null until a name has matched. */
  variants: number[] | null = null;
  private allowed: Set<number> | null = null;

  constructor(private readonly catalogue: Catalogue) {}

  accept(match: NameMatch): void {
    this.variants = match.variants;
    this.allowed = new Set(match.variants);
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
      const match = this.meaningOf([found].flat(), length);
      if (match) return match;
    }
    return null;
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
    const near = transliterations(part)
      .map(spellingOf)
      .flatMap((typed) =>
        this.catalogue.lexicon.vehicleWords.flatMap((word) => {
          const distance = distanceBetween(typed, word.spelling);
          const match = distance === null ? null : this.meaningOf([word], 1);
          return distance !== null && match ? { distance, match } : [];
        }),
      );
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
      .filter((sense) => !allowed || sense.variants.some((code) => allowed.has(code)));
    const bestRank = possible.reduce((best, sense) => Math.min(best, rankOf(sense)), 2);
    const chosen = possible.filter((sense) => rankOf(sense) === bestRank);

    if (chosen.length === 0) return null;

    const variants = [...new Set(chosen.flatMap((sense) => sense.variants))];
    return {
      length,
      label: labelFor(chosen),
      variants: allowed ? variants.filter((code) => allowed.has(code)) : variants,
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
