import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { usersOf } from "./client";

const BUNDLE = path.resolve("dist/boxoffice.js");

export function boxoffice(env, ...args) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [BUNDLE, ...args],
      { env: { ...process.env, ...env }, maxBuffer: 1e8 },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** `env.BOXOFFICE` names an installed command, to run in place of the checkout's. */
export function launch(env, ...args) {
  const child = spawn(process.execPath, [env.BOXOFFICE ?? BUNDLE, ...args], {
    cwd: env.BOXOFFICE && env.DATA_DIR,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let log = "";
  child.stderr.on("data", (chunk) => (log += chunk));
  const exited = once(child, "close");
  return { child, exited, log: () => log, stop: (signal = "SIGTERM") => (child.kill(signal), exited) };
}

/** A server in a process of its own, on the real clock. */
export async function serve(env, command = "serve") {
  const running = launch(env, command);
  let output = "";
  const url = await new Promise((resolve, reject) => {
    running.child.stdout.on("data", (chunk) => {
      const address = /Ready at (\S+)/.exec((output += chunk))?.[1];
      if (address) resolve(address);
    });
    running.exited.then(() => reject(new Error(`The server stopped: ${output}${running.log()}`)));
  });
  return { ...usersOf(url, env.DATA_DIR), ...running, output };
}
