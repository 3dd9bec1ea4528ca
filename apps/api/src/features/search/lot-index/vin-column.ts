import { withRoom } from "./bitset";

const VIN_LENGTH = 17;
export const SHORTEST_VIN_TAIL = 6;

const tailCode = (vin: string): number => Number.parseInt(vin.slice(-SHORTEST_VIN_TAIL), 36) | 0;

/** VINs as bytes, with their last six characters as a number that is quick to scan for. */
export class VinColumn {
  private bytes = Buffer.alloc(0);
  private tails = new Int32Array(0);

  set(slot: number, vin: string | null): void {
    if (slot >= this.tails.length) {
      this.tails = withRoom(this.tails, slot);
      this.bytes = Buffer.concat([this.bytes], this.tails.length * VIN_LENGTH);
    }
    this.tails[slot] = vin ? tailCode(vin) : 0;
    if (vin) this.bytes.write(vin, slot * VIN_LENGTH, VIN_LENGTH, "latin1");
    else this.bytes[slot * VIN_LENGTH] = 0;
  }

  get(slot: number): string | null {
    const start = slot * VIN_LENGTH;
    return this.bytes[start] ? this.bytes.toString("latin1", start, start + VIN_LENGTH) : null;
  }

  endingIn(tail: string): number[] {
    const code = tailCode(tail);
    const slots: number[] = [];
    for (let at = this.tails.indexOf(code); at >= 0; at = this.tails.indexOf(code, at + 1)) {
      if (this.get(at)?.endsWith(tail)) slots.push(at);
    }
    return slots;
  }
}
