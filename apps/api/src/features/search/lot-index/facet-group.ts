import type { Facet } from "@car-auction/rules/search";
import { ValueColumn } from "./value-column";

/** One value of a facet: its label in lists, and the key that its other spellings share. */
export interface Name {
  key: string;
  label: string;
}

/** One facet's side of a group: its names, and for each combination the one or two that apply. */
export interface Member {
  facet: Facet;
  names: Name[];
  positions: Map<string, number>;
  first: number[];
  /** A model's family. */
  second: number[];
}

export const NO_NAME = -1;

/**
 * Facets that are counted together. Each lot holds one code for its combination of their values,
 * so one pass over the lots counts all of them.
 */
export class FacetGroup {
  readonly combinations = new ValueColumn<unknown>();
  readonly members: Member[];

  constructor(readonly facets: Facet[]) {
    this.members = facets.map((facet) => ({
      facet,
      names: [],
      positions: new Map(),
      first: [],
      second: [],
    }));
  }

  /** `key` tells combinations apart. `namesOf` is asked only about a new one. */
  set(slot: number, key: unknown, namesOf: (facet: Facet, slot: number) => Name[]): void {
    const known = this.combinations.values.length;
    this.combinations.set(slot, key);
    if (this.combinations.values.length === known) return;
    for (const member of this.members) {
      const [first = NO_NAME, second = NO_NAME] = namesOf(member.facet, slot).map((name) =>
        positionIn(member, name),
      );
      member.first.push(first);
      member.second.push(second);
    }
  }
}

function positionIn({ names, positions }: Member, name: Name): number {
  const position = positions.get(name.key) ?? names.push(name) - 1;
  positions.set(name.key, position);
  return position;
}
