import { QueryClient, type QueryKey } from "@tanstack/react-query";
import type { Answer, Call, Sent } from "@/shared/contracts";
import { accountKey } from "@/lib/device/session";

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows a retry row at once. Saved answers are bounded by the offline cache, not by time.
    queries: { retry: false, networkMode: "always", staleTime: 15_000, gcTime: Infinity },
    mutations: { networkMode: "always" },
  },
});

/** The language is no part of it, so that an answer saved in one still shows offline in another. */
export function queryKey<C extends Call>(call: C, sent: Sent<C>, account = accountKey()): QueryKey {
  return [account, call, sent];
}

export function setAnswer<C extends Call>(call: C, sent: Sent<C>, answer: Answer<C>): void {
  const key = queryKey(call, sent);
  // A read that began earlier must not overwrite this.
  void queryClient.cancelQueries({ queryKey: key, exact: true }, { revert: false });
  queryClient.setQueryData<unknown>(key, answer);
}

/** Reads the named calls afresh, or all of them. */
export async function refresh(...calls: Call[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey: [, call] }) => !calls.length || calls.includes(call as Call),
  });
}
