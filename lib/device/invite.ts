import { storedState } from "./stored";

/** The code of the last invite link that was opened here, kept for whenever its visitor signs up. */
export const useInvite = storedState<{ code: string | null }>("invite", { code: null });
