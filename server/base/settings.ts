import path from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { validated } from "./errors";

const list = z.string().transform((text) => text.split(",").map((item) => item.trim()));
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must be 32 pairs of hex digits, with colons between them");

const schema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must be an address such as https://boxoffice.example" })
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z
      .string()
      .default(envPaths("boxoffice", { suffix: "" }).data)
      .transform((folder) => path.resolve(folder)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:/, "must be a postgres:// address")
      .optional(),
    ADMIN_TOKEN: z.string().optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:/, "must be an smtp:// or smtps:// address")
      .optional(),
    MAIL_FROM: z.string().optional(),
    SMS_WEBHOOK_URL: z.url().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
    GOOGLE_KEYS_URL: z.url().default("https://www.googleapis.com/oauth2/v3/certs"),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_KEYS_URL: z.url().default("https://appleid.apple.com/auth/keys"),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must be a team id and a bundle id, such as ABCDE12345.app.boxofficetracker")
      .optional(),
    ANDROID_APP_ID: z.string().default("app.boxofficetracker"),
    ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).default([]),
    LOCAL_BILLING: z.stringbool().default(false),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(1200),
    TRUST_PROXY: list.default([]),
    CORS_ORIGINS: list.default([]),
    FEEDS: z
      .string()
      .transform((file) => path.resolve(file))
      .optional(),
    FETCH_MEDIA: z.stringbool().default(true),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "is needed with SMTP_URL",
  });

export type Settings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return validated(schema, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
}
