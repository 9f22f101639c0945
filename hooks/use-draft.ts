import { filledFrom, setDraft, useDrafts } from "@/lib/device/drafts";
import { accountKey } from "@/lib/device/session";
import type { Draft } from "@/shared/rules/draft";
import { useUser } from "./use-api";

/** A weekend's unsent edits, if any, and the way to change or drop them. `saved` is what the server holds. */
export function useDraft(weekend: string, saved: Draft): [Draft | undefined, (edits: Draft | null) => void] {
  const account = accountKey(useUser());
  const kept = useDrafts(({ drafts }) => drafts[account]?.[weekend]);
  // A guest never saw the saved prediction, so what they left empty is not theirs to erase.
  const edits = kept?.byGuest ? filledFrom(kept, saved) : kept;
  return [edits, (next) => setDraft(account, weekend, next)];
}
