import type { DiaryEntry } from "@/shared/contracts/sync";
import { storedState } from "./stored";

/** `seen` is the entry as the form opened with it, and `edits` holds only what the user has touched since. */
export type EntryDraft = { seen?: DiaryEntry; edits: Partial<DiaryEntry> };

/** Diary forms that are not saved yet, by account and then by entry or title. They outlive an expired sign-in and a restart. */
export const useEntryDrafts = storedState<{ drafts: Record<string, Record<string, EntryDraft>> }>("entry-drafts", {
  drafts: {},
});

export function setEntryDraft(account: string, key: string, draft: EntryDraft | null): void {
  const { drafts } = useEntryDrafts.getState();
  const { [key]: _replaced, ...others } = drafts[account] ?? {};
  useEntryDrafts.setState({ drafts: { ...drafts, [account]: draft ? { ...others, [key]: draft } : others } });
}

export function forgetEntryDrafts(account: string): void {
  const { [account]: _forgotten, ...drafts } = useEntryDrafts.getState().drafts;
  useEntryDrafts.setState({ drafts });
}
