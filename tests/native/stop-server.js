const { once } = require("node:events");
const fs = require("node:fs");

module.exports = async () => {
  const { server, dataDir } = globalThis.demo;
  server.kill();
  await once(server, "exit");
  fs.rmSync(dataDir, { recursive: true });
};
