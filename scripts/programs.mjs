import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";
import { installDebianPackages, root, succeeds, toolEnv } from "./steps.mjs";

const CONDA_PREFIXES = join(root, "node_modules", ".cache", "programs");
const DEBIAN_POSTGRES = "/usr/lib/postgresql";

const binFoldersIn = (parent) =>
  existsSync(parent) ? readdirSync(parent).map((name) => join(parent, name, "bin")) : [];

/** Puts the folder that holds all of these programs on the steps' `PATH`, if there is one. */
function use(...programs) {
  const folder = [
    ...binFoldersIn(DEBIAN_POSTGRES),
    ...toolEnv.PATH.split(delimiter),
    ...binFoldersIn(CONDA_PREFIXES),
  ].find((bin) => programs.every((program) => existsSync(join(bin, program))));
  if (folder) toolEnv.PATH += delimiter + folder;
  return Boolean(folder);
}

function installCondaPackage(name) {
  const channel = ["--override-channels", "-c", "conda-forge"];
  const prefix = join(CONDA_PREFIXES, name);
  return succeeds(["micromamba", "create", "-y", "-q", "-p", prefix, ...channel, name]);
}

export function installPostgres() {
  const isThere = () => use("initdb", "postgres", "pgbench");
  if (isThere()) return;
  console.log("\n▸ No PostgreSQL found: installing one");
  if (!installDebianPackages("postgresql")) installCondaPackage("postgresql");
  if (isThere()) return;
  console.error(
    "\n✗ Install PostgreSQL (initdb, postgres, pgbench) or micromamba, then try again.",
  );
  process.exit(1);
}

/** Debian has no SeaweedFS, so this takes micromamba or a `weed` on `PATH`. */
export function installS3Server() {
  if (use("weed")) return true;
  console.log("\n▸ No SeaweedFS found: installing one");
  return installCondaPackage("seaweedfs") && use("weed");
}
