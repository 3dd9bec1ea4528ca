import { readFile, rm } from "node:fs/promises";
import { build } from "esbuild";

// The package installs only the libraries that load files of their own. The rest are bundled.
const { dependencies } = JSON.parse(await readFile("../../package.json", "utf8"));
const workspace = JSON.parse(await readFile("package.json", "utf8"));
for (const [name, range] of Object.entries(dependencies)) {
  if (workspace.dependencies[name] === range) continue;
  throw new Error(`Give ${name} the same version in the root's and the API's package.json.`);
}

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["src/cli/main.ts", "src/**/*.worker.ts"],
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: 'import { createRequire as requireFor } from "node:module"; const require = requireFor(import.meta.url);',
  },
});
