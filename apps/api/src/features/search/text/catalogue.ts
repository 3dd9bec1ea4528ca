import { nameKey } from "@car-auction/rules/search";
import { LRUCache } from "lru-cache";
import { Bitset } from "../lot-index/bitset";
import type { Name } from "../lot-index/facet-group";
import { SetColumn, ValueColumn } from "../lot-index/value-column";
import { Lexicon, partsOf } from "./lexicon";
import { NICKNAMES } from "./words";

/** A bit for every lot makes a set 50 kB at 400,000 lots. */
const SETS_KEPT = 300;

interface Named {
  make: string;
  model: string;
  modelGroup: string | null;
  trim: string | null;
}

/** One spelling of one make, model and trim. */
export interface Variant {
  make: string;
  model: string;
  trim: string | null;
  makeName: Name;
  /** The model, then its family if it has one. */
  modelNames: Name[];
  /** The same for every trim and spelling of one make and model. */
  vehicleKey: string;
  slots: number[];
}

/** Only Copart names families, so the two makes that number their models get theirs by rule. */
function familyOf({ make, model, modelGroup }: Named): string | null {
  const makeKey = nameKey(make);
  const series = makeKey === "bmw" && /^M?([1-8])\d\d(?!\d)/i.exec(model)?.[1];
  if (series) return `${series} Series`;
  const letters = makeKey.startsWith("mercedes") && /^([A-Z]{1,3})[ -]?\d{2,3}/i.exec(model)?.[1];
  if (modelGroup || !letters || letters === "AMG") return modelGroup;
  return `${letters.toUpperCase()}-Class`;
}

/** The make, model and trim of every lot, and the words by which they are found. */
export class Catalogue {
  readonly variants = new ValueColumn<Variant>();
  readonly makes = new SetColumn<Name>();
  readonly lexicon = new Lexicon();
  private size = 0;
  private readonly makeNames = new Map<string, Name>();
  private readonly modelNames = new Map<string, Name>();
  private readonly variantsByModel = new Map<string, number[]>();
  /** By the model with the first word of its trim, as in `RX 350` and `530i`. */
  private readonly variantsByVersion = new Map<string, number[]>();
  private readonly makeKeyByFirstWord = new Map<string, string>();
  private readonly recentSets = new LRUCache<string, Bitset>({ max: SETS_KEPT });

  set(slot: number, lot: Named): void {
    const spelling = `${lot.make}\n${lot.model}\n${lot.modelGroup}\n${lot.trim}`;
    const variant = this.variants.values[this.variants.codeOf(spelling) ?? -1] ?? this.learn(lot);
    const earlier = slot < this.size ? this.variants.get(slot) : null;
    if (earlier === variant) return;
    earlier?.slots.splice(earlier.slots.indexOf(slot), 1);
    variant.slots.push(slot);
    if (this.recentSets.size > 0) this.recentSets.clear();
    this.size = Math.max(this.size, slot + 1);
    this.variants.set(slot, variant, spelling);
    this.makes.set(slot, variant.makeName, variant.makeName.key);
  }

  /** A make may be given by its nickname or its first word: `chevy`, `mercedes`. */
  lotsOfMakes(keys: string[]): Bitset {
    const meant = (key: string): string | undefined =>
      this.makeNames.has(key) ? key : this.makeKeyByFirstWord.get(NICKNAMES.get(key) ?? key);
    return this.makes.anyOf(keys.map(meant));
  }

  /** The lots of these models, families or versions. */
  lotsOfModels(keys: string[]): Bitset {
    return this.lotsOf(
      keys.flatMap((key) => this.variantsByModel.get(key) ?? this.variantsByVersion.get(key) ?? []),
    );
  }

  /** The lots of these variants. The caller must not change the set. */
  lotsOf(codes: number[]): Bitset {
    const key = codes.join();
    const known = this.recentSets.get(key);
    if (known) return known;
    const lots = Bitset.withRoomFor(this.size);
    for (const code of codes) lots.addAll(this.variants.values[code]?.slots ?? []);
    this.recentSets.set(key, lots);
    return lots;
  }

  private learn(lot: Named): Variant {
    const { make, model, trim } = lot;
    const code = this.variants.values.length;
    const makeName = nameIn(this.makeNames, make);
    const spellings = [model, familyOf(lot) ?? model];
    const modelNames = [...new Set(spellings.map((name) => nameIn(this.modelNames, name)))];

    this.makeKeyByFirstWord.set(partsOf(make)[0] ?? "", makeName.key);
    this.lexicon.add(code, "make", partsOf(make), makeName);
    for (const name of modelNames) {
      this.lexicon.add(code, "model", withoutMake(partsOf(name.label), makeName), name);
      listUnder(this.variantsByModel, name.key, code);
    }
    if (trim) {
      this.lexicon.add(code, "trim", partsOf(trim), { key: nameKey(trim), label: trim });
      listUnder(this.variantsByVersion, nameKey(model + trim.split(" ")[0]), code);
    }

    const vehicleKey = [makeName, ...modelNames].map((name) => name.key).join();
    return { make, model, trim, makeName, modelNames, vehicleKey, slots: [] };
  }
}

function listUnder(lists: Map<string, number[]>, key: string, code: number): void {
  const list = lists.get(key);
  if (list) list.push(code);
  else lists.set(key, [code]);
}

/** One auction's `Mazda3` is the other's `3`. */
function withoutMake(parts: string[], make: Name): string[] {
  return parts.length > 1 && parts[0] === make.key ? parts.slice(1) : parts;
}

/** Of a name's spellings the fullest is shown: `F-150` rather than `F150`. */
function nameIn(names: Map<string, Name>, spelling: string): Name {
  const key = nameKey(spelling);
  // A comma would split the name when it comes back as a filter.
  const label = spelling.replace(/\s*,\s*/g, " ");
  const name = names.get(key) ?? { key, label };
  if (label.length > name.label.length) name.label = label;
  names.set(key, name);
  return name;
}
