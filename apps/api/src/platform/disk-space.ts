import { statfsSync } from "node:fs";
import type { Config } from "./config";
import { refusal } from "./errors";

function requireFree({ DATA_DIR }: Config, bytes: number): void {
  const { bavail, bsize } = statfsSync(DATA_DIR);
  if (bavail * bsize < bytes) throw refusal("STORAGE_FULL");
}

/** Files and imports stop while the reserve is still free, so that bids and payments go on. */
export function requireRoom(config: Config, bytes: number): void {
  requireFree(config, bytes + config.DISK_RESERVE_MB * 2 ** 20);
}

/** The embedded database cannot survive a full disk while it runs, so its writes stop short of one. */
export function requireRoomToCommit(config: Config): void {
  if (!config.DATABASE_URL) requireFree(config, (config.DISK_RESERVE_MB / 4) * 2 ** 20);
}
