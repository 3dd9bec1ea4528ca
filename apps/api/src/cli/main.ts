#!/usr/bin/env node
import { Command } from "commander";
import { StartupError } from "../platform/startup-error";
import { addStaffCommand } from "./add-staff";
import { backupCommand, moveToPostgresCommand, restoreCommand } from "./backup";
import { CommandError, EXIT } from "./exit";
import { importLotsCommand } from "./import-lots";
import { demoCommand, serveCommand } from "./serve";

const program = new Command("car-auction")
  .description("The server for buying cars at US auctions from Georgia")
  .showHelpAfterError("Add --help for usage.")
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT.usage));

for (const command of [
  demoCommand,
  serveCommand,
  importLotsCommand,
  addStaffCommand,
  backupCommand,
  restoreCommand,
  moveToPostgresCommand,
]) {
  program.addCommand(command.copyInheritedSettings(program));
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError || error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exitCode = error instanceof CommandError ? error.exitCode : EXIT.failed;
}
