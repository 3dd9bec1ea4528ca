import { createReadStream } from "node:fs";
import { access, constants, stat } from "node:fs/promises";
import { basename } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { LotImport, SkippedLine } from "@car-auction/contract/imports-staff";
import { localeOf } from "@car-auction/locales/all";
import { LIMITS } from "@car-auction/rules/limits";
import type { Source } from "@car-auction/rules/vocabulary";
import { Command, InvalidArgumentError } from "commander";
import { readSource } from "../features/imports/reading/codes";
import { type CallServer, demoOption, withServer } from "./connection";
import { CommandError, EXIT } from "./exit";
import { progressOf } from "./progress";

const POLL_MILLIS = 250;
const SKIPPED_SHOWN = 20;

interface Options {
  source: Source;
  full?: boolean;
  confirm?: boolean;
  json?: boolean;
  demo?: boolean;
}

function parseSource(typed: string): Source {
  const source = readSource(typed);
  if (!source) throw new InvalidArgumentError("Use A (Copart) or B (IAA).");
  return source;
}

async function sizeOf(path: string): Promise<number> {
  const file = await access(path, constants.R_OK).then(
    () => stat(path),
    () => null,
  );
  if (!file?.isFile()) throw new CommandError(`${path} is not a file that can be read.`);
  if (file.size <= LIMITS.lotFileBytes) return file.size;
  throw new CommandError(
    localeOf("en").t("errors.IMPORT_TOO_LARGE", { limitMb: LIMITS.lotFileBytes / 2 ** 20 }),
  );
}

function streamOf(path: string, size: number): ReadableStream<Uint8Array> {
  const showSent = progressOf("Sending", size);
  const file = createReadStream(path);
  const chunks = file[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      showSent(file.bytesRead);
      if (!done) return controller.enqueue(value);
      console.error("Checking the whole file");
      controller.close();
    },
  });
}

async function runImport(
  call: CallServer,
  path: string,
  size: number,
  options: Options,
): Promise<LotImport> {
  const query = new URLSearchParams({
    source: options.source,
    fileName: basename(path),
    full: String(options.full ?? false),
    confirm: String(options.confirm ?? false),
  });
  const upload = { method: "POST", body: streamOf(path, size), duplex: "half" };
  let state = await call<LotImport>(`/imports?${query}`, upload);
  const showChecked = progressOf("Publishing", state.lotCount);
  while (state.status === "publishing") {
    await sleep(POLL_MILLIS);
    state = await call<LotImport>(`/imports/${state.id}`);
    showChecked(state.checked);
  }
  if (!state.problem) return state;
  const cause =
    localeOf("en").lookUp(`errors.${state.problem.code}`, state.problem.data) ?? state.problem.code;
  if (state.status !== "held") throw new CommandError(cause);
  const advice = "Confirm it in the back office, or run this again with --confirm.";
  throw new CommandError(`${cause}\n${advice}`, EXIT.needsConfirmation);
}

function printSummary(
  { added, updated, unchanged, unlisted }: LotImport,
  skipped: SkippedLine[],
): void {
  console.log(
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${unlisted} no longer listed, ${skipped.length} skipped`,
  );
  for (const { line, reason } of skipped.slice(0, SKIPPED_SHOWN))
    console.log(`  line ${line}: ${reason}`);
  if (skipped.length > SKIPPED_SHOWN)
    console.log("  The back office and --json list every skipped row.");
}

export const importLotsCommand = new Command("import-lots")
  .description("import a CSV or xlsx lot file into the server that owns DATA_DIR")
  .argument("<file>", "Copart's sales data, or a table of IAA lots")
  .requiredOption("--source <source>", "A (Copart) or B (IAA)", parseSource)
  .option("--full", "the file is the whole listing: lots that it lacks are no longer listed")
  .option("--confirm", "publish a full listing even if it is far smaller or older than the last")
  .option("--json", "print the result, with every skipped row, as JSON")
  .addOption(demoOption)
  .addHelpText(
    "after",
    "\nExit codes: 0 imported, 1 refused or failed, 2 wrong usage, 3 waits for confirmation",
  )
  .action(async (path: string, options: Options) => {
    const size = await sizeOf(path);
    await withServer(options, async (call) => {
      const result = await runImport(call, path, size, options);
      const skipped = await call<SkippedLine[]>(`/imports/${result.id}/skipped`);
      if (options.json) console.log(JSON.stringify({ ...result, skipped }));
      else printSummary(result, skipped);
    });
  });
