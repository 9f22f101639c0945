import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "@/lib/api/client";
import { isOnline, useConnection } from "@/lib/api/connection";
import { failureCode } from "@/lib/api/http";
import { i18n } from "@/lib/i18n/translator";
import { queryKey } from "@/lib/api/queries";
import { accountKey, useSession } from "@/lib/device/session";
import { showToast } from "@/lib/device/toast";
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

/** Reads a call, showing the saved answer meanwhile and offline, unless `saved` is false. */
export function useRead<C extends Call>(
  call: C,
  sent: Sent<C>,
  { saved, keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<Answer<C>> {
  // Answers are filed by language, so a change of it must reach here.
  useTranslation();
  return useQuery<unknown>({
    queryKey: queryKey(call, sent, accountKey(useUser())),
    queryFn: () => api(call, sent),
    meta: { saved },
    ...(saved === false && { gcTime: PASSING_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  }) as UseQueryResult<Answer<C>>;
}

function toastFailure(error: Error): void {
  showToast({ text: i18n.t(`errors.${failureCode(error)}`) });
}

/** An action that needs the server. A failure is shown as a toast, unless the caller shows it beside a field. */
export function useAction<Input = void, Output = unknown>(
  action: (input: Input) => Promise<Output>,
  { showsOwnError = false } = {},
): UseMutationResult<Output, Error, Input> {
  return useMutation({ mutationFn: action, onError: showsOwnError ? undefined : toastFailure });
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
