import type { Draft } from "@/shared/rules/draft";
import { GUEST } from "./session";
import { storedState } from "./stored";

const KEPT_WEEKENDS = 4;

/** Unsent predictions, by account and then weekend. They are never sent without a tap on Submit. */
export const useDrafts = storedState<{ drafts: Record<string, Record<string, Draft>> }>("drafts", { drafts: {} });

function setDraftsOf(account: string, own: Record<string, Draft | null>): void {
  const latest = Object.entries(own)
    .filter((entry): entry is [string, Draft] => entry[1] !== null)
    .sort(([a], [b]) => b.localeCompare(a))
    .slice(0, KEPT_WEEKENDS);
  const { [account]: _replaced, ...others } = useDrafts.getState().drafts;
  useDrafts.setState({ drafts: latest.length ? { ...others, [account]: Object.fromEntries(latest) } : others });
}

export function setDraft(account: string, weekend: string, draft: Draft | null): void {
  setDraftsOf(account, { ...useDrafts.getState().drafts[account], [weekend]: draft });
}

export function forgetDrafts(account: string): void {
  setDraftsOf(account, {});
}

export function adoptGuestDrafts(account: string): void {
  const { drafts } = useDrafts.getState();
  setDraftsOf(account, { ...drafts[account], ...drafts[GUEST] });
  forgetDrafts(GUEST);
}
