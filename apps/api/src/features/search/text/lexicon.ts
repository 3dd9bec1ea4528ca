import { nameKey } from "@car-auction/rules/search";
import type { Name } from "../lot-index/facet-group";
import { type Spelling, spellingOf } from "./spelling";

export type NameKind = "make" | "model" | "trim";

/** What a word can mean: a whole name, its beginning (`mercedes`) or its inside (`cherokee`). */
export interface Sense {
  kind: NameKind;
  fit: "whole" | "beginning" | "inside";
  name: Name;
  variants: number[];
}

export interface Word {
  key: string;
  spelling: Spelling;
  senses: Map<string, Sense>;
  /** False when it occurs only in trims, which are too many and too odd to correct typos toward. */
  namesVehicle: boolean;
}

/** The most parts that are joined into one word: `GLE 63 S` has three. */
export const LONGEST_RUN = 4;

/** Runs of letters and runs of digits: `F-150` and `f150` both give `f`, `150`. */
export function partsOf(text: string): string[] {
  const runs = text.normalize("NFKC").match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
  // Georgian and Russian letters keep their marks: й is not и.
  return runs.map((run) => (/\p{sc=Latin}/u.test(run) ? nameKey(run) : run.toLowerCase()));
}

/** Every run of neighbouring parts of every name, joined into a word. */
export class Lexicon {
  readonly words = new Map<string, Word>();
  readonly vehicleWords: Word[] = [];

  add(variant: number, kind: NameKind, parts: string[], name: Name): void {
    for (let start = 0; start < parts.length; start++) {
      for (let end = start + 1; end <= Math.min(parts.length, start + LONGEST_RUN); end++) {
        const { senses } = this.wordFor(parts.slice(start, end).join(""), kind);
        const fit = start > 0 ? "inside" : end < parts.length ? "beginning" : "whole";
        const senseKey = `${kind} ${fit} ${name.key}`;
        const sense = senses.get(senseKey) ?? { kind, fit, name, variants: [] };
        sense.variants.push(variant);
        senses.set(senseKey, sense);
      }
    }
  }

  private wordFor(key: string, kind: NameKind): Word {
    let word = this.words.get(key);
    if (!word) {
      word = { key, spelling: spellingOf(key), senses: new Map(), namesVehicle: false };
      this.words.set(key, word);
    }
    if (kind !== "trim" && !word.namesVehicle) {
      word.namesVehicle = true;
      this.vehicleWords.push(word);
    }
    return word;
  }
}
