import { z } from 'zod';

const textSchema = z.string().trim().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** Keys are the names of the environment variables; docs/settings.md describes each. */
const settingsSchema = z.object({
  DATABASE_URL: textSchema.regex(/^postgres(ql)?:\/\//, 'Must start with postgresql://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(12),
  HOST: textSchema.default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  SECRET_KEY: textSchema.min(32),
  SUPPORT_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: textSchema,
  MEDIA_DIR: textSchema.default('.data/media'),
  WEB_DIR: textSchema.optional(),
  TRUSTED_PROXIES: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  WEB_ORIGINS: listSchema.pipe(z.array(httpUrlSchema)),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
    z.array(z.string().regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i)),
  ),
  APPLE_TEAM_ID: textSchema.optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
  REQUEST_TIMEOUT_MS: z.coerce.number().int().min(1000).max(3_600_000).default(180_000),
  PAYMENT_TIMEOUT_MS: z.coerce.number().int().min(100).max(25_000).default(12_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  sms: z
    .object({
      SMS_URL: httpUrlSchema,
      SMS_USERNAME: textSchema,
      SMS_PASSWORD: textSchema,
      SMS_SENDER: textSchema.default('Luumo'),
      SMS_DAILY_BUDGET: z.coerce.number().int().min(1).optional(),
    })
    .optional(),
  push: z.object({ PUSH_URL: httpUrlSchema }).optional(),
  mtn: z
    .object({
      MTN_URL: httpUrlSchema,
      MTN_SUBSCRIPTION_KEY: textSchema,
      MTN_API_USER: textSchema,
      MTN_API_KEY: textSchema,
      MTN_TARGET_ENVIRONMENT: textSchema.default('mtncameroon'),
      MTN_CURRENCY: z.enum(['XAF', 'EUR']).default('XAF'),
    })
    .refine((mtn) => mtn.MTN_CURRENCY === 'XAF' || mtn.MTN_TARGET_ENVIRONMENT === 'sandbox', {
      path: ['MTN_CURRENCY'],
      error: 'Must be XAF unless MTN_TARGET_ENVIRONMENT is sandbox',
    })
    .optional(),
  orange: z
    .object({
      ORANGE_TOKEN_URL: httpUrlSchema,
      ORANGE_API_URL: httpUrlSchema,
      ORANGE_BEARER_HEADER: textSchema.regex(/^[\w-]+$/).default('Authorization'),
      ORANGE_CONSUMER_KEY: textSchema,
      ORANGE_CONSUMER_SECRET: textSchema,
      ORANGE_AUTH_TOKEN: textSchema,
      ORANGE_MERCHANT_NUMBER: textSchema.regex(/^\d{9}$/, 'Must be nine digits, without 237'),
      ORANGE_MERCHANT_PIN: textSchema,
      ORANGE_SEND_PUSH: z.stringbool().default(false),
    })
    .optional(),
  s3: z
    .object({
      S3_BUCKET_URL: httpUrlSchema,
      S3_REGION: textSchema.default('us-east-1'),
      S3_ACCESS_KEY_ID: textSchema,
      S3_SECRET_ACCESS_KEY: textSchema,
    })
    .optional(),
});

export type AppSettings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** A group is enabled by any variable with its prefix, and must then be complete. */
const OPTIONAL_GROUPS = ['sms', 'push', 'mtn', 'orange', 's3'];

export class SettingsError extends Error {
  /** Each problem starts with the name of its setting. */
  constructor(problems: string[]) {
    super(['Invalid settings:', ...problems].join('\n  '));
  }
}

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const enabledGroups = OPTIONAL_GROUPS.filter((group) =>
    Object.keys(variables).some((name) => name.startsWith(`${group.toUpperCase()}_`)),
  );
  const result = schema.safeParse(
    { ...variables, ...Object.fromEntries(enabledGroups.map((group) => [group, variables])) },
    { error: (issue) => (issue.input === undefined ? 'Required but not set' : undefined) },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${String(path.findLast((key) => typeof key === 'string'))}: ${message}`,
  );
  throw new SettingsError(problems);
}

export function readSettings(environment: Environment = process.env): AppSettings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseUrl(): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), process.env).DATABASE_URL;
}

export function readSecretKey(): string {
  return parseEnvironment(settingsSchema.pick({ SECRET_KEY: true }), process.env).SECRET_KEY;
}
