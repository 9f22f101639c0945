// Loaded into a server with --require. While DATA_DIR holds a file named "full", no write to a file succeeds.
const fs = require("node:fs");
const path = require("node:path");

const flag = (name) => path.join(process.env.DATA_DIR, name);

function failWhile(name, owner, call) {
  const real = owner[call];
  owner[call] = (target, ...rest) => {
    if (target !== 1 && target !== 2 && fs.existsSync(flag(name)))
      throw Object.assign(new Error("ENOSPC: no space left on device"), { code: "ENOSPC" });
    return real(target, ...rest);
  };
}

failWhile("full", fs, "writeSync");
failWhile("full", fs.promises, "writeFile");
// Some file systems take every write, and own up only when asked to sync.
failWhile("full-at-sync", fs, "fsyncSync");
