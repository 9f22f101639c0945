import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import type { ErrorBody, ErrorCode } from "@/shared/contracts/common";

const TIMEOUT_MS = 12_000;
const RATE_LIMIT_WAITS_MS = [2000, 4000];
/** A proxy may send these itself, with no body of ours. */
const CODES_BY_STATUS: Record<number, ErrorCode> = { 413: "too_large", 429: "rate_limited" };

export type FailureCode = ErrorCode | "offline" | "timeout";

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** What the server said, if it answered. */
    readonly detail: (ErrorBody["error"] & { reason?: string }) | null = null,
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : "internal";
}

export function wentUnanswered(error: unknown): boolean {
  return ["offline", "timeout"].includes(failureCode(error));
}

/** Which of a code's refusals it was, where the app words them apart. */
export function failureReason(error: unknown): string | undefined {
  return error instanceof ApiError ? error.detail?.reason : undefined;
}

const client = create({
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  // The API takes no cookies, and looking for one would hold each request until the screen is drawn.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return new ApiError("internal");
  if (!error.response) return new ApiError(error.code === "ETIMEDOUT" ? "timeout" : "offline");
  const detail = error.response.data?.error;
  return new ApiError(CODES_BY_STATUS[error.response.status] ?? detail?.code ?? "unavailable", detail);
}

/** Sends a request, and after a 429 tries again in 2 s and then in 4 s. */
export async function send<T>(request: AxiosRequestConfig, waits = RATE_LIMIT_WAITS_MS): Promise<T> {
  try {
    return (await client.request<T>(request)).data;
  } catch (error) {
    const failure = toApiError(error);
    if (failure.code !== "rate_limited" || waits.length === 0) throw failure;
    await new Promise((resolve) => setTimeout(resolve, waits[0]));
    return send(request, waits.slice(1));
  }
}
