import type { z } from "zod";
import type { ErrorCode, RowError } from "@/shared/contracts/common";

/** A request that we decline on purpose. Its message is safe to show to the caller. */
export class Refusal extends Error {
  reason?: string;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly rows?: RowError[],
  ) {
    super(message);
  }

  /** Names the cause, so that the app can word it in the user's language. */
  because(reason: string): this {
    this.reason = reason;
    return this;
  }
}

export function found<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw new Refusal("not_found", `No such ${what}.`);
  return value;
}

export function validated<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.slice(0, 5).map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`);
  throw new Refusal("invalid", causes.join("; "));
}

/** A failed query's own message lists its values, which may be secrets, so only its cause is logged. */
export function loggable(error: unknown): { cause: string; stack?: string } {
  const { message, stack } = ((error as Error).cause ?? error) as Error;
  return { cause: message, stack };
}
