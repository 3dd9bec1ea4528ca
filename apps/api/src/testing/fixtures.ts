import { createReadStream, createWriteStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { fileURLToPath } from "node:url";
import { createBrotliDecompress } from "node:zlib";
import { extract } from "tar";

export const FIXTURES = fileURLToPath(new URL("../../fixtures", import.meta.url));
export const FIXTURE_NOTES = "notes.json";

/** Unpacks a release's data folder, and returns what its buyer saw when it was stored. */
export async function unpackFixture(name: string, folder: string) {
  const file = join(folder, "data.tar");
  await pipeline(
    createReadStream(join(FIXTURES, name)),
    createBrotliDecompress(),
    createWriteStream(file),
  );
  await extract({ file, cwd: folder, preserveOwner: false });
  return JSON.parse(await readFile(join(folder, FIXTURE_NOTES), "utf8"));
}
