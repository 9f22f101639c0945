import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import type { AddressInfo } from "node:net";
import os from "node:os";
import path from "node:path";
import type { Context } from "@/server/base/context";
import { ownerFile, storeFolder, type Owner } from "@/server/base/db/folder-lock";
import { Refusal } from "@/server/base/errors";
import { createListener } from "./listener";
import { newSecret } from "@/server/base/secrets";
import type { Settings } from "@/server/base/settings";

const GRACE_MS = 5000;
const SWEEP_MS = 100;
/** Longer than the usual proxy's idle time, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 65_000;
const PRIVATE = { mode: 0o600 };

type RunningServer = { url: string; networkUrls: string[]; stop(): Promise<void> };

export function adminTokenFile(settings: Settings): string {
  return path.join(settings.DATA_DIR, "admin-token");
}

function adminToken(settings: Settings): string {
  if (settings.ADMIN_TOKEN) return settings.ADMIN_TOKEN;
  const file = adminTokenFile(settings);
  const saved = fs.existsSync(file) && fs.readFileSync(file, "utf8").trim();
  const token = saved || newSecret();
  if (!saved) fs.writeFileSync(file, `${token}\n`, PRIVATE);
  return token;
}

function urlOf({ address, family, port }: AddressInfo): string {
  const host = address === "0.0.0.0" ? "127.0.0.1" : address === "::" ? "::1" : address;
  return `http://${family === "IPv6" ? `[${host}]` : host}:${port}`;
}

/** Where other devices reach a server that listens on every interface. */
function networkUrlsOf({ address, port }: AddressInfo): string[] {
  if (address !== "0.0.0.0" && address !== "::") return [];
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map((one) => `http://${one.address}:${port}`);
}

export async function listen(ctx: Context): Promise<RunningServer> {
  const { HOST, PORT, DATA_DIR, DATABASE_URL } = ctx.settings;
  fs.mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  // Commands get a token of their own, so the operator's ADMIN_TOKEN is never written to disk.
  const commandToken = newSecret();
  const listener = createListener(ctx, [adminToken(ctx.settings), commandToken]);
  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, listener).listen(PORT, HOST);
  await once(server, "listening").catch((error: Error) => {
    throw new Refusal("unavailable", `Cannot listen on ${HOST}:${PORT} (${error.message}). Set another PORT or HOST.`);
  });

  const url = urlOf(server.address() as AddressInfo);
  if (!DATABASE_URL)
    fs.writeFileSync(
      ownerFile(storeFolder(ctx)),
      JSON.stringify({ url, token: commandToken } satisfies Owner),
      PRIVATE,
    );
  return {
    url,
    networkUrls: networkUrlsOf(server.address() as AddressInfo),
    async stop() {
      const impatient = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      // A connection that is busy now would be kept alive after its answer.
      const sweeper = setInterval(() => {
        ctx.changes.releaseAll();
        server.closeIdleConnections();
      }, SWEEP_MS);
      server.prependListener("request", (_request, response) => void (response.shouldKeepAlive = false));
      await once(server.close(), "close");
      clearTimeout(impatient);
      clearInterval(sweeper);
    },
  };
}
