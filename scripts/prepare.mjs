// npm runs this before it packs, and when it installs from a git URL. pnpm runs it too, after
// the workspace's own install, which needs no build and is itself a step of this one.
import { basename } from "node:path";
import { build, install } from "./steps.mjs";

if (!basename(process.env.npm_execpath ?? "").includes("pnpm")) {
  install();
  build();
}
