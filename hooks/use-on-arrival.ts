import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

type Arrival = { isSuccess: boolean; isFetching: boolean; error: Error | null; refetch(): void };

/** Does what a link asks as soon as its screen opens. Shaped like a read, for the kit's skeleton and retry row. */
export function useOnArrival(action: (key: string) => Promise<unknown>, key: string): Arrival {
  const { mutate, isSuccess, isPending, error } = useMutation({ mutationFn: action });
  useEffect(() => mutate(key), [mutate, key]);
  return { isSuccess, isFetching: isPending, error, refetch: () => mutate(key) };
}
