import { z } from "zod";
import { isTimeZone } from "../rules/calendar";
import { LANGUAGES } from "../rules/languages";
import { isSeason, isWeekend } from "../rules/weekends";

const MAX_ID = 2 ** 31 - 1;

export const id = z.int().min(1).max(MAX_ID);
export const idParam = z.coerce.number().pipe(id);
export const date = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const usd = z.int().min(0);
export const weekend = z.string().regex(/^[12]/).refine(isWeekend, "must be a Friday, as YYYY-MM-DD");
export const period = z
  .string()
  .refine(
    (text) => weekend.safeParse(text).success || isSeason(text),
    "must be a Friday (2027-01-08) or a season (2027-Q1)",
  );
export const timeZone = z.string().max(64).refine(isTimeZone, "must be an IANA time zone, such as Europe/Berlin");

export const region = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "must be a two-letter country code");
export const language = z.enum(LANGUAGES);

/** Any read may ask for titles in a language. */
export const contentLanguage = z.object({ lang: language.optional() });

/** One line of a user's text. Control characters and direction overrides could disguise it or break what follows. */
export function line(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]*$/u, "must not hold control characters");
}

export const titleKind = z.enum(["movie", "tv", "person"]);
export const titleRef = z.object({
  id,
  kind: titleKind,
  name: line(500),
  posterPath: line(200).nullable().default(null),
  year: z.int().nullable().default(null),
});

export const errorCode = z.enum([
  "unauthenticated",
  "forbidden",
  "premium_required",
  "not_found",
  "locked",
  "too_large",
  "invalid",
  "rate_limited",
  "unavailable",
  "internal",
]);
export const rowError = z.object({
  file: z.string().nullable(),
  line: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});
export const errorBody = z.object({
  error: z.object({
    code: errorCode,
    message: z.string(),
    reason: z.string().optional(),
    rows: z.array(rowError).optional(),
  }),
});

export type TitleKind = z.infer<typeof titleKind>;
export type TitleRef = z.infer<typeof titleRef>;
export type ErrorCode = z.infer<typeof errorCode>;
export type ErrorBody = z.infer<typeof errorBody>;
export type RowError = z.infer<typeof rowError>;

/**
 * `optional` answers guests too, and adds the caller's own part when a token is sent.
 * `admin` takes the admin token or an organiser's sign-in. `operator` takes the admin token alone.
 */
export type Access = "public" | "optional" | "user" | "admin" | "operator";
export type Endpoint = {
  summary: string;
  access: Access;
  /** A POST that changes nothing, and is one only because its question needs a body. */
  readOnly?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent for a 204, and for the media types below. */
  response?: z.ZodType;
  accepts?: string[];
  /** The media type of a body that is too large to hold, and so is streamed. */
  uploads?: string;
  produces?: string;
};
export type EndpointTable = Record<`${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`, Endpoint>;

export const flag = z.stringbool().default(false);
export const titleName = line(500).describe("A title's id, feed key or name");
