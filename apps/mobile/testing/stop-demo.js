const { once } = require("node:events");
const { rmSync } = require("node:fs");

module.exports = async () => {
  const { server, dataDir } = globalThis.demo;
  server.kill();
  await once(server, "exit");
  rmSync(dataDir, { recursive: true });
};
