import { existsSync } from "node:fs";
import { mkdtemp, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { Command } from "commander";
import { createBackup, type Stores } from "../backup/create";
import { describeBackup } from "../backup/manifest";
import { restoreBackup } from "../backup/restore";
import type { BackupRun } from "../backup/routes";
import { openFileStore } from "../outside/files";
import { type Config, readConfig } from "../platform/config";
import { embeddedFolderOf } from "../platform/database/embedded";
import { openDatabase } from "../platform/database/open";
import { rootCause } from "../platform/errors";
import { createLogger } from "../platform/log";
import { type CallServer, findServer } from "./connection";
import { CommandError } from "./exit";
import { progressByStage } from "./progress";

const POLL_MILLIS = 200;
const EXIT_CODES = "\nExit codes: 0 done, 1 refused or failed, 2 wrong usage";

/** These commands copy data of either mode, and need none of live mode's other settings. */
const readStorageSettings = (): Config => readConfig("demo");

/** Opens the data as it is, with no migration, jobs or sweeps. */
async function withStores<Result>(
  config: Config,
  work: (stores: Stores) => Promise<Result>,
): Promise<Result> {
  const { pool, close } = await openDatabase(config, createLogger(config), false);
  try {
    return await work({ pool, files: openFileStore(config) });
  } catch (error) {
    throw new CommandError(rootCause(error).message);
  } finally {
    await close();
  }
}

function requireEmbeddedData({ DATA_DIR }: Config): void {
  if (existsSync(embeddedFolderOf(DATA_DIR))) return;
  throw new CommandError(`${DATA_DIR} holds no database. Check DATA_DIR and DATABASE_URL.`);
}

async function backUpThroughServer(call: CallServer, folder: string): Promise<string> {
  const showProgress = progressByStage();
  let run = await call<BackupRun>("/backups", { method: "POST", body: JSON.stringify({ folder }) });
  while (!run.summary) {
    if (run.failure) throw new CommandError(run.failure);
    await sleep(POLL_MILLIS);
    run = await call<BackupRun>(`/backups/${run.id}`);
    if (run.progress) showProgress(...run.progress);
  }
  return run.summary;
}

async function backUpDirectly(config: Config, folder: string): Promise<string> {
  if (!config.DATABASE_URL) requireEmbeddedData(config);
  return describeBackup(
    await withStores(config, (stores) => createBackup(stores, folder, progressByStage())),
  );
}

export const backupCommand = new Command("backup")
  .description("copy the database and stored files to a new folder; the server may be running")
  .argument("<folder>", "the folder to create", (path) => resolve(path))
  .addHelpText("after", EXIT_CODES)
  .action(async (folder: string) => {
    const call = await findServer();
    const summary = await (call
      ? backUpThroughServer(call, folder)
      : backUpDirectly(readStorageSettings(), folder));
    console.log(`Backed up ${summary}, to ${folder}`);
  });

export const restoreCommand = new Command("restore")
  .description("load a backup into a new DATA_DIR, or into an empty database at DATABASE_URL")
  .argument("<folder>", "a folder that `backup` made", (path) => resolve(path))
  .addHelpText("after", EXIT_CODES)
  .action(async (folder: string) => {
    const manifest = await withStores(readStorageSettings(), (stores) =>
      restoreBackup(stores, folder, progressByStage()),
    );
    console.log(`Restored ${describeBackup(manifest)}`);
  });

export const moveToPostgresCommand = new Command("move-to-postgres")
  .description("move a stopped server's embedded data to DATABASE_URL, and its files to S3 if set")
  .addHelpText("after", EXIT_CODES)
  .action(async () => {
    const target = readStorageSettings();
    if (!target.DATABASE_URL) throw new CommandError("Set DATABASE_URL to an empty database.");
    requireEmbeddedData(target);
    const source = { ...target, DATABASE_URL: undefined };
    const hasLocalFiles = existsSync(join(target.DATA_DIR, "files"));
    if (hasLocalFiles) source.S3_BUCKET_URL = undefined;

    const manifest = await withStores(source, async (from) => {
      const scratch = await mkdtemp(join(target.DATA_DIR, "moving-"));
      const folder = join(scratch, "backup");
      return withStores(target, async (to) => {
        await createBackup(from, folder, progressByStage());
        return restoreBackup(to, folder, progressByStage());
      }).finally(() => rm(scratch, { recursive: true }));
    });
    // Set aside, so that a server started without DATABASE_URL cannot take bids on the old copy.
    const oldFolder = embeddedFolderOf(target.DATA_DIR);
    await rename(oldFolder, `${oldFolder}.moved`);
    console.log(`Moved ${describeBackup(manifest)}. The old database is in ${oldFolder}.moved`);
  });
