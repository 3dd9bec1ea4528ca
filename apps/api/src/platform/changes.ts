import type { AreaName } from "@car-auction/contract/buyer";
import { defineChannel } from "./channels";
import type { Tx } from "./context";

/** `to` holds user ids, or one of the two audiences. */
export const changeChannel = defineChannel<{ to: string[]; areas: AreaName[] }>("change");

export const STAFF = "staff";
export const EVERYONE = "everyone";
const USERS_PER_MESSAGE = 150;

/** Makes these users' open apps refetch those areas once the transaction commits. */
export function announce(tx: Tx, audience: string | string[], ...areas: AreaName[]): void {
  const everyId = [...new Set([audience].flat())];
  for (let start = 0; start < everyId.length; start += USERS_PER_MESSAGE) {
    changeChannel.send(tx, { to: everyId.slice(start, start + USERS_PER_MESSAGE), areas });
  }
}
