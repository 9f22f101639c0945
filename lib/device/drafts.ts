import type { Draft } from "@/shared/rules/draft";
import { GUEST } from "./session";
import { storedState } from "./stored";

const KEPT_WEEKENDS = 4;

type KeptDraft = Draft & { byGuest?: boolean };

/** Unsent predictions, by account and then weekend. They are never sent without a tap on Submit. */
export const useDrafts = storedState<{ drafts: Record<string, Record<string, KeptDraft>> }>("drafts", { drafts: {} });

function setDraftsOf(account: string, own: Record<string, KeptDraft | null>): void {
  const latest = Object.entries(own)
    .filter((entry): entry is [string, KeptDraft] => entry[1] !== null)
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

/** A draft, with whatever it leaves empty taken from another. */
export function filledFrom(draft: Draft, other: Draft): Draft {
  const typed = Object.entries(draft.amounts).filter(([, amount]) => amount.trim());
  return { pickNo1: draft.pickNo1 ?? other.pickNo1, amounts: { ...other.amounts, ...Object.fromEntries(typed) } };
}

export function adoptGuestDrafts(account: string): void {
  const { [account]: own = {}, [GUEST]: guests = {} } = useDrafts.getState().drafts;
  const joined = Object.entries(guests).map(([weekend, draft]): [string, KeptDraft] => {
    const earlier = own[weekend];
    return [weekend, earlier ? { ...earlier, ...filledFrom(earlier, draft) } : { ...draft, byGuest: true }];
  });
  setDraftsOf(account, { ...own, ...Object.fromEntries(joined) });
  forgetDrafts(GUEST);
}
