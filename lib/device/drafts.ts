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

/** A guest's draft fills only what the account's own leaves untouched. */
export function adoptGuestDrafts(account: string): void {
  const { [account]: own = {}, [GUEST]: guests = {} } = useDrafts.getState().drafts;
  const joined = Object.entries(guests).map(([weekend, { pickNo1, amounts }]): [string, Draft] => [
    weekend,
    { pickNo1: own[weekend]?.pickNo1 ?? pickNo1, amounts: { ...amounts, ...own[weekend]?.amounts } },
  ]);
  setDraftsOf(account, { ...own, ...Object.fromEntries(joined) });
  forgetDrafts(GUEST);
}
