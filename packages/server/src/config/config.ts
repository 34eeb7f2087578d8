// Parses and validates the server's environment variables.

import { resolve } from 'node:path';
import { HOUR_MS } from '@hereabouts/shared';
import addressParser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { StartupError } from './StartupError';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const requiredSchema = z.string('is missing');

function createUrlSchema(...schemes: string[]) {
  const prefixes = schemes.map(scheme => `${scheme}://`);
  return requiredSchema
    .refine(url => prefixes.some(prefix => url.startsWith(prefix)), {
      error: `must start with ${prefixes.join(' or ')}`,
      abort: true,
    })
    .refine(
      // The address of a Unix socket has credentials but no host.
      url => URL.canParse(url.replace('@/', '@localhost/')),
      'must be a URL, with special characters in its password percent-encoded'
    );
}

function createIntegerSchema(min: number, max: number) {
  return z.coerce
    .number(`must be an integer from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);
}

const timeoutSchema = createIntegerSchema(100, HOUR_MS);
const positiveIntegerSchema = z.coerce
  .number('must be a positive integer')
  .int()
  .min(1);

const originSchema = z
  .string()
  .regex(
    /^https?:\/\/[^\s/?#@]+\/?$/,
    'must be an http:// or https:// URL without a path'
  )
  .transform(url => url.replace(/\/$/, ''));

const fingerprintsSchema = z
  .string()
  .transform(list =>
    list
      .trim()
      .toUpperCase()
      .split(/\s*,\s*/)
  )
  .refine(
    list => list.every(item => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(item)),
    'must be comma-separated SHA-256 fingerprints of 32 colon-separated bytes'
  );

const databaseSchema = z.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
});

const configSchema = databaseSchema
  .extend({
    SMTP_URL: createUrlSchema('smtp', 'smtps'),
    MAIL_FROM: requiredSchema.includes('@', 'must hold an e-mail address'),
    AUTH_SECRET: requiredSchema.min(16, 'must have at least 16 characters'),
    PHOTO_DIRECTORY: requiredSchema,
    PORT: createIntegerSchema(0, 65_535).default(3_000),
    LISTEN_HOST: z.string().optional(),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 100).default(0),
    READ_LIMIT_PER_MINUTE: positiveIntegerSchema.default(3_000),
    SOCKET_LIMIT_PER_ADDRESS: positiveIntegerSchema.default(1_000),
    CLIENT_TIMEOUT_MS: timeoutSchema.default(20_000),
    // Below the app's request timeout of 10 s, so that the app gets the error.
    DATABASE_TIMEOUT_MS: timeoutSchema.default(8_000),
    CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
    PUBLIC_URL: originSchema.optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: fingerprintsSchema.optional(),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
      .default('info'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    photoDirectory: resolve(variables.PHOTO_DIRECTORY),
    port: variables.PORT,
    listenHost: variables.LISTEN_HOST,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    readLimitPerMinute: variables.READ_LIMIT_PER_MINUTE,
    socketLimitPerAddress: variables.SOCKET_LIMIT_PER_ADDRESS,
    clientTimeoutMs: variables.CLIENT_TIMEOUT_MS,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    contactEmail:
      variables.CONTACT_EMAIL ?? extractAddress(variables.MAIL_FROM),
    publicUrl: variables.PUBLIC_URL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.infer<typeof configSchema>;

function extractAddress(mailbox: string): string {
  return addressParser(mailbox)[0]?.address ?? mailbox;
}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const issueMessages = result.error.issues.map(
    issue => `${issue.path.join('.')} ${issue.message}`
  );
  throw new StartupError(`Invalid environment: ${issueMessages.join('; ')}.`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For operator commands, which need no other variable. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
