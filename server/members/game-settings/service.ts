import type { GameSettings } from "@/shared/contracts/game-settings";
import { changeContent, remembered, type Context } from "@/server/base/context";
import { newLinkKey } from "../accounts/link-keys";
import * as queries from "./queries";

const DEFAULTS: queries.StoredSettings = {
  name: null,
  contact: null,
  privacyUrl: null,
  inviteOnly: false,
  premiumForAll: false,
  holdoverGuesses: false,
  inviteCode: null,
};

/** With the invite code, which only organisers may see. */
export async function settingsWithInvite(ctx: Context): Promise<queries.StoredSettings> {
  const stored = await remembered(ctx, "game settings", () => queries.storedSettings(ctx.db));
  const settings = { ...DEFAULTS, ...stored };
  return settings.inviteOnly ? settings : { ...settings, inviteCode: null };
}

export async function gameSettings(ctx: Context): Promise<GameSettings> {
  const { inviteCode: _secret, ...settings } = await settingsWithInvite(ctx);
  return settings;
}

export function changeSettings(
  ctx: Context,
  changes: Partial<queries.StoredSettings>,
): Promise<queries.StoredSettings> {
  return changeContent(ctx, async (inner) => {
    const { inviteCode = newLinkKey() } = await queries.storedSettings(inner.db);
    await queries.saveSettings(inner.db, { inviteCode, ...changes });
    return settingsWithInvite(inner);
  });
}

export function replaceInvite(ctx: Context): Promise<queries.StoredSettings> {
  return changeSettings(ctx, { inviteCode: newLinkKey() });
}
