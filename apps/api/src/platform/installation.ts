import { randomBytes } from "node:crypto";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Mode } from "./config";
import { only } from "./database/orm";
import { StartupError } from "./startup-error";
import { installation } from "./tables";

/** Records the mode on first use and returns the secret. Demo sign-ins must never open live data. */
export async function claimInstallation(db: NodePgDatabase, mode: Mode): Promise<string> {
  await db
    .insert(installation)
    .values({ mode, secret: randomBytes(32).toString("hex") })
    .onConflictDoNothing();
  const stored = only(await db.select().from(installation));
  if (stored.mode !== mode) {
    throw new StartupError(
      `This data belongs to ${stored.mode} mode, so ${mode} mode will not open it. Set another DATA_DIR or DATABASE_URL.`,
    );
  }
  return stored.secret;
}
