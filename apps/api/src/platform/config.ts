import { resolve } from "node:path";
import { z } from "zod";
import { StartupError } from "./startup-error";

export type Mode = "demo" | "live";

const optional = z.string().optional();
const httpUrl = z.url({ protocol: /^https?$/ });
const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: httpUrl.optional(),
  DATA_DIR: z
    .string()
    .default(".data")
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "not an address or range")))
    .default([]),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).max(1e9).default(3000),
  DISK_RESERVE_MB: z.coerce.number().min(0).default(200),
  METRICS_TOKEN: z.string().min(16).optional(),

  // Files in an S3-compatible store
  S3_BUCKET_URL: httpUrl.optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: optional,
  S3_SECRET_ACCESS_KEY: optional,

  // Mail
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: optional,

  // Lot files, photos and recalls
  LOT_FEED_A_URL: httpUrl.optional(),
  LOT_FEED_B_URL: httpUrl.optional(),
  LOT_FEED_MINUTES: z.coerce.number().min(1).default(15),
  PHOTO_HOSTS: list.default([]),
  PHOTO_CACHE_MB: z.coerce.number().min(1).default(2048),
  RECALLS_URL: httpUrl.optional(),

  // Sign-in provider
  OIDC_ISSUER: httpUrl.optional(),
  OIDC_CLIENT_ID: optional,
  OIDC_CLIENT_SECRET: optional,

  // Push
  APNS_KEY_FILE: optional,
  APNS_KEY_ID: optional,
  APNS_TEAM_ID: optional,
  APNS_TOPIC: optional,
  APNS_URL: httpUrl.default("https://api.push.apple.com"),
  FCM_KEY_FILE: optional,
  FCM_URL: httpUrl.default("https://fcm.googleapis.com"),
});

export type Config = z.infer<typeof settingsSchema> & { mode: Mode };

const REQUIRED_IN_LIVE = ["PUBLIC_URL", "DATA_DIR", "SMTP_URL", "MAIL_FROM"];
const SET_TOGETHER = [
  ["S3_BUCKET_URL", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["OIDC_ISSUER", "OIDC_CLIENT_ID"],
  ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"],
];

/** The one place that reads the environment. Names every problem at once, and never a value. */
export function readConfig(mode: Mode, env: NodeJS.ProcessEnv = process.env): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const parsed = settingsSchema.safeParse(given);
  const problems = [
    ...[
      ...(mode === "live" ? REQUIRED_IN_LIVE : []),
      ...SET_TOGETHER.filter((names) => names.some((name) => name in given)).flat(),
    ]
      .filter((name) => !(name in given))
      .map((name) => `${name}: missing`),
    ...(parsed.error?.issues ?? []).map((issue) => `${issue.path.join(".")}: ${issue.message}`),
  ];
  if (!parsed.success || problems.length > 0) {
    throw new StartupError(`These settings need attention:\n  ${problems.join("\n  ")}`);
  }
  return { ...parsed.data, mode };
}
