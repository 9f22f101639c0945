import type { IncomingMessage } from "node:http";
import escapeHtml from "escape-html";
import { LANGUAGES } from "@/shared/rules/languages";
import type { Context } from "@/server/base/context";
import { translatorFor } from "@/server/base/i18n";
import { inviteOf } from "@/server/game/leagues/service";
import { gameSettings } from "@/server/members/game-settings/service";
import type { RateLimit } from "./rate-limit";

/** An invite to a league, whose code it captures, or to the game. */
export const INVITE_PATH = /^\/(?:(?:play\/)?join\/([\w-]+)|invite\/)/;

type Names = { game: string | null; league: string | null };

/** A league's name confirms its code, so this counts as a try at one. Whatever fails, the page must still open. */
async function namesFor(ctx: Context, rateLimit: RateLimit, request: IncomingMessage): Promise<Names> {
  if (!(await rateLimit.allows(request))) return { game: null, league: null };
  const code = INVITE_PATH.exec(request.url ?? "")?.[1];
  const [game, league] = await Promise.all([
    gameSettings(ctx).catch(() => null),
    code ? rateLimit.guardCodes(request, "GET /invites/{code}", () => inviteOf(ctx, code)).catch(() => null) : null,
  ]);
  return { game: game?.name ?? null, league: league?.name ?? null };
}

/** The web app's page, with the title and line that a chat app shows under the link. */
export async function invitePage(
  ctx: Context,
  rateLimit: RateLimit,
  request: IncomingMessage,
  page: string,
): Promise<string> {
  const accepted = request.headers["accept-language"] ?? "";
  const t = translatorFor(LANGUAGES.find((language) => accepted.startsWith(language)) ?? "en");
  const names = await namesFor(ctx, rateLimit, request);
  const game = names.game ?? t("common.appName");
  const preview = {
    title: t("invitePreview.title", { name: names.league ?? game }),
    description: t("invitePreview.text"),
    site_name: game,
  };
  const tags = Object.entries(preview).map(
    ([name, text]) => `<meta property="og:${name}" content="${escapeHtml(text)}" />`,
  );
  // A function, since `replace` would read a name's dollar signs as patterns.
  return page.replace(/<title>.*?<\/title>/s, () => `<title>${escapeHtml(preview.title)}</title>${tags.join("")}`);
}
