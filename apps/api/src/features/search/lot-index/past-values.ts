import { HOUR } from "@car-auction/rules/time";

const KEPT_FOR = 2 * HOUR;
const MOST_KEPT = 200_000;

/** What a column held before its recent changes, so that later pages can sort as the first did. */
export class PastValues {
  private changes: { stamp: number; slot: number; was: number }[] = [];

  note(stamp: number, slot: number, was: number): void {
    this.changes.push({ stamp, slot, was });
    const oldest = this.changes[0]?.stamp ?? stamp;
    if (this.changes.length > 2 * MOST_KEPT || oldest < stamp - 2 * KEPT_FOR) {
      this.changes = this.changes.slice(-MOST_KEPT).filter((kept) => kept.stamp > stamp - KEPT_FOR);
    }
  }

  /** For each slot that has changed since, the value that it held then. */
  asOf(stamp: number): Map<number, number> {
    const values = new Map<number, number>();
    for (let at = this.changes.length - 1; at >= 0; at--) {
      const change = this.changes[at];
      if (!change || change.stamp <= stamp) break;
      values.set(change.slot, change.was);
    }
    return values;
  }
}
