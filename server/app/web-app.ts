import fs from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { WEB_APP_DIR } from "@/server/paths";
import type { Context } from "@/server/base/context";
import { SECURITY_HEADERS } from "@/server/base/http/headers";
import { Reply } from "@/server/base/http/reply";
import { appLinkFiles } from "./app-links";
import { INVITE_PATH, invitePage } from "./invite-page";
import type { RateLimit } from "./rate-limit";

const PAGE = path.join(WEB_APP_DIR, "index.html");

export function hasWebApp(): boolean {
  return fs.existsSync(PAGE);
}

function serveFiles(notFound: RequestListener): RequestListener {
  return sirv(WEB_APP_DIR, {
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    onNoMatch: notFound,
    setHeaders(response, pathname) {
      for (const [name, value] of SECURITY_HEADERS) response.setHeader(name, value);
      const hashed = pathname.startsWith("/assets/");
      response.setHeader("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
}

export function createWebApp(ctx: Context, rateLimit: RateLimit): RequestListener {
  const text = "text/plain; charset=utf-8";
  const missing = new Reply(404, text, hasWebApp() ? "Not found." : "The web app is not built. Run: npm run build");
  const notFound: RequestListener = (request, response) => missing.send(request, response);
  const sendFile = hasWebApp() ? serveFiles(notFound) : notFound;
  const appLinks = appLinkFiles(ctx.settings);

  const sendInvite: RequestListener = async (request, response) => {
    const page = await fs.promises.readFile(PAGE, "utf8").catch(() => null);
    if (!page) return notFound(request, response);
    new Reply(200, "text/html; charset=utf-8", await invitePage(ctx, rateLimit, request, page)).send(request, response);
  };

  return (request, response) => {
    const [pathname = ""] = (request.url ?? "").split("?");
    if (pathname.startsWith("/.well-known/")) (appLinks.get(pathname) ?? missing).send(request, response);
    else if (INVITE_PATH.test(pathname)) sendInvite(request, response);
    else sendFile(request, response);
  };
}
