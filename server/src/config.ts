import { z } from 'zod';

const wholeNumberSchema = z.string().regex(/^\d+$/, 'expected a whole number').transform(Number);

const portSchema = wholeNumberSchema.pipe(z.number().max(65_535));

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL');

const storeUrlSchema = z.url({ protocol: /^https$/ });

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected SHA-256 fingerprints such as 14:6D:E9:…');

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  TRUSTED_PROXY_COUNT: wholeNumberSchema,
  /** Shown on the contact page. Defaults to the address in MAIL_FROM. */
  CONTACT_EMAIL: z.email().optional(),
  APP_STORE_URL: storeUrlSchema.optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters or digits')
    .optional(),
  /** Of the certificates that sign the Android app, separated by commas. */
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  /** Metrics are off if it is unset. */
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  ATTACHMENT_TOTAL_MB: wholeNumberSchema.default(10_000),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${environment[name] === undefined ? 'not set' : message}`;
    });
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
