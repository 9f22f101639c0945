import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRef } from "react";
import { shallow } from "zustand/shallow";
import { api } from "@/lib/api/client";
import { isOnline, useConnection } from "@/lib/api/connection";
import { toastFailure } from "@/lib/api/failures";
import { queryKey } from "@/lib/api/queries";
import { accountKey, useSession } from "@/lib/device/session";
import type { Answer, Call, Sent } from "@/shared/contracts";
import type { User } from "@/shared/contracts/accounts";

type ReadOptions = { enabled?: boolean; refetchInterval?: number | false; saved?: boolean; keepPrevious?: boolean };

const PASSING_MS = 60_000;

export function useUser(): User | null {
  return useSession((session) => session.user);
}

export function useOnline(): boolean {
  return useConnection(isOnline);
}

/** Key and token come from one identity, so an answer is never filed under another account. */
export function readOptions<C extends Call>(
  call: C,
  sent: Sent<C>,
  { user, token } = useSession.getState(),
): { queryKey: QueryKey; queryFn(): Promise<unknown> } {
  return { queryKey: queryKey(call, sent, accountKey(user)), queryFn: () => api(call, sent, token) };
}

/** Reads a call, showing the saved answer meanwhile and offline, unless `saved` is false. */
export function useRead<C extends Call>(
  call: C,
  sent: Sent<C>,
  { saved, keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<Answer<C>> {
  return useQuery<unknown>({
    ...readOptions(call, sent, useSession()),
    meta: { saved },
    ...(saved === false && { gcTime: PASSING_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  }) as UseQueryResult<Answer<C>>;
}

/**
 * An action that needs the server. A failure is shown as a toast, unless the caller shows it beside a field.
 * Asking again for the very thing that is on its way, as a double tap does, is ignored.
 */
export function useAction<Input = void, Output = unknown>(
  action: (input: Input) => Promise<Output>,
  { showsOwnError = false } = {},
): UseMutationResult<Output, Error, Input> {
  const underWay = useRef<{ input: Input } | null>(null);
  const mutation = useMutation({
    mutationFn: action,
    onError: showsOwnError ? undefined : toastFailure,
    onSettled() {
      underWay.current = null;
    },
  });
  const mutate: typeof mutation.mutate = (...given) => {
    const input = given[0] as Input;
    if (underWay.current && shallow(underWay.current.input, input)) return;
    underWay.current = { input };
    mutation.mutate(...given);
  };
  return { ...mutation, mutate };
}

/** Code or data of the app's own that is too large for the first download. */
export function useOnDemand<T>(name: string, load: () => Promise<T>): UseQueryResult<T> {
  return useQuery({
    queryKey: ["on demand", name],
    queryFn: load,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { saved: false },
  });
}
