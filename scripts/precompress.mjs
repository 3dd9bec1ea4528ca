import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

const COMPRESSORS = { br: brotliCompressSync, gz: (bytes) => gzipSync(bytes, { level: 9 }) };

/** Writes `.br` and `.gz` beside an export's scripts and styles. A name fixes its contents. */
export function precompress(exportFolder) {
  const folder = join(exportFolder, "_expo", "static");
  const names = readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css)$/.test(name));
  for (const name of names) {
    for (const [suffix, compress] of Object.entries(COMPRESSORS)) {
      const target = join(folder, `${name}.${suffix}`);
      if (existsSync(target)) continue;
      writeFileSync(`${target}.partial`, compress(readFileSync(join(folder, name))));
      renameSync(`${target}.partial`, target);
    }
  }
}
