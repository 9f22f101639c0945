import fs from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { WEB_APP_DIR } from "@/server/paths";
import { SECURITY_HEADERS } from "@/server/base/http/headers";
import { Reply } from "@/server/base/http/reply";

export function hasWebApp(): boolean {
  return fs.existsSync(path.join(WEB_APP_DIR, "index.html"));
}

export function createWebApp(): RequestListener {
  const text = "text/plain; charset=utf-8";
  const missing = new Reply(404, text, hasWebApp() ? "Not found." : "The web app is not built. Run: npm run build");
  const notFound: RequestListener = (request, response) => missing.send(request, response);
  if (!hasWebApp()) return notFound;
  return sirv(WEB_APP_DIR, {
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    onNoMatch: notFound,
    setHeaders(response, pathname) {
      for (const [name, value] of SECURITY_HEADERS) response.setHeader(name, value);
      const hashed = /^\/(_expo|assets)\//.test(pathname);
      response.setHeader("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
}
