import { statfsSync } from "node:fs";
import type { Config } from "./config";
import { refusal } from "./errors";

function freeMegabytes({ DATA_DIR }: Config): number {
  const { bavail, bsize } = statfsSync(DATA_DIR);
  return (bavail * bsize) / 2 ** 20;
}

/** Files and imports stop while the reserve is still free, so that bids and payments go on. */
export function hasRoom(config: Config, bytes: number): boolean {
  return freeMegabytes(config) - bytes / 2 ** 20 >= config.DISK_RESERVE_MB;
}

export function requireRoom(config: Config, bytes: number): void {
  if (!hasRoom(config, bytes)) throw refusal("STORAGE_FULL");
}

/** The embedded database cannot survive a full disk while it runs, so its writes stop short of one. */
export function requireRoomToCommit(config: Config): void {
  if (config.DATABASE_URL || freeMegabytes(config) >= config.DISK_RESERVE_MB / 4) return;
  throw refusal("STORAGE_FULL");
}
