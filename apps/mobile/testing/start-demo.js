const { spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");
const { createInterface } = require("node:readline");

/** The screens talk to the real, built server, with the demo's data. */
module.exports = async () => {
  const dataDir = mkdtempSync(join(tmpdir(), "car-auction-phones-"));
  const server = spawn(process.execPath, [join(__dirname, "../../api/dist/main.js"), "demo"], {
    env: { PATH: process.env.PATH, PORT: "0", DATA_DIR: dataDir },
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.demo = { server, dataDir };
  for await (const line of createInterface(server.stdout)) {
    const port = /http:\/\/localhost:(\d+)/.exec(line)?.[1];
    if (!port) continue;
    process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${port}`;
    return;
  }
  throw new Error("The demo server did not start. Build it first: npm test does.");
};
