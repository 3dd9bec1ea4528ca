#!/usr/bin/env node
import { Command } from "commander";
import { StartupError } from "../platform/startup-error";
import { demoCommand, serveCommand } from "./serve";

const program = new Command("car-auction")
  .description("The server for buying cars at US auctions from Georgia")
  .addCommand(demoCommand)
  .addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
