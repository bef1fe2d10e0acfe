import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startupError';

const webUrl = z.url({ protocol: /^https?$/, error: 'must begin with https:// or http://' });

export const isLoopback = (url: string): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(URL.parse(url)?.hostname ?? '');

const origin = webUrl
  .pipe(z.string().refine((url) => new URL(url).pathname === '/', 'must have no path'))
  .transform((url) => new URL(url).origin);

function wholeNumber(min: number, max: number): z.ZodCoercedNumber<string> {
  return z.coerce
    .number<string>(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);
}

const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'must list your proxies, such as loopback or 10.0.0.0/8',
);

const variables = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: listOf(network),
  CORS_ORIGINS: listOf(origin),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),

  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  DATABASE_CONNECTIONS: wholeNumber(2, 1000).default(10),

  S3_BUCKET_URL: webUrl.optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),

  HYPERSWITCH_URL: webUrl.optional(),
  HYPERSWITCH_API_KEY: z.string().optional(),
  HYPERSWITCH_WEBHOOK_KEY: z.string().optional(),
  HYPERSWITCH_PROFILE_ID: z.string().optional(),
  HYPERSWITCH_WALLET_TYPES: listOf(
    z.string().regex(/^[a-z\d_]+$/, 'must list payment method types, such as paypal,google_pay'),
  ),

  OIDC_ISSUER_URL: webUrl
    .refine((url) => url.startsWith('https:') || isLoopback(url), 'must begin with https://')
    .optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),

  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
});

export type Settings = z.infer<typeof variables>;

/** A service that is half set up is a mistake, not a wish to do without it. */
const setTogether: (keyof Settings)[][] = [
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY', 'HYPERSWITCH_WEBHOOK_KEY'],
  ['OIDC_ISSUER_URL', 'OIDC_CLIENT_ID', 'OIDC_NAME'],
  ['SMTP_URL', 'MAIL_FROM'],
];

/** An empty variable counts as not set. No message repeats a value, which may be a secret. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = variables.safeParse(given);
  const problems = (error?.issues ?? []).map(
    ({ path, message }) => `${String(path[0])}: ${message}`,
  );
  for (const names of setTogether) {
    const present = names.find((name) => name in given);
    const missing = present ? names.filter((name) => !(name in given)) : [];
    problems.push(...missing.map((name) => `${name}: must be set, because ${present} is`));
  }
  if (data && problems.length === 0) return data;
  throw new StartupError(problems.join('\n'));
}
