// The server's environment variables, parsed once.

import { resolve } from 'node:path';
import addressParser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { StartupError } from './StartupError';

const requiredSchema = z.string('is missing');

const databaseSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://'
  ),
});

const configSchema = databaseSchema
  .extend({
    SMTP_URL: requiredSchema.regex(
      /^smtps?:\/\//,
      'must start with smtp:// or smtps://'
    ),
    MAIL_FROM: requiredSchema.includes('@', 'must hold an e-mail address'),
    AUTH_SECRET: requiredSchema.min(16, 'must have at least 16 characters'),
    PHOTO_DIRECTORY: requiredSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3_000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    READ_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(3_000),
    CONTACT_EMAIL: z.email().optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    photoDirectory: resolve(variables.PHOTO_DIRECTORY),
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    readLimitPerMinute: variables.READ_LIMIT_PER_MINUTE,
    contactEmail:
      variables.CONTACT_EMAIL ?? extractAddress(variables.MAIL_FROM),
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

  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')} ${issue.message}`
  );
  throw new StartupError(`Invalid environment: ${problems.join('; ')}.`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For operator commands, which need no other variable. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
