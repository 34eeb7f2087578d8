// Issues and redeems the single-use codes that prove an e-mail address.

import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  type SessionRequest,
} from '@hereabouts/shared';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { calculateHmac } from './hashes';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;

/** Drops a `+tag`. The schema has already trimmed and lowercased `email`. */
export function canonicalizeEmail(email: string): string {
  return email.replace(/(?<=.)\+[^@]*/, '');
}

export function calculateEmailHmac(authSecret: string, email: string): string {
  return calculateHmac(authSecret, 'email', canonicalizeEmail(email));
}

function calculateCodeHmac(
  authSecret: string,
  { email, code }: SessionRequest
): string {
  return calculateHmac(authSecret, 'code', canonicalizeEmail(email), code);
}

/**
 * Keeps an SMTP outage from locking an address out for an hour. A code that
 * received a guess still counts, or failing mails would allow unlimited guesses.
 */
async function revokeUnsentCode(
  { database, rateLimiter }: Dependencies,
  codeId: string
): Promise<void> {
  const code = await database
    .deleteFrom('sign_in_codes')
    .where('id', '=', codeId)
    .returning(['email_hmac', 'failed_attempt_count'])
    .executeTakeFirst();
  if (code?.failed_attempt_count === 0)
    await rateLimiter.refund('code_per_email', code.email_hmac);
}

/** Earlier codes stay valid, because mails can arrive late or out of order. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string
): Promise<void> {
  const { config, clock, database, logger, mailer, rateLimiter } = dependencies;
  const emailHmac = calculateEmailHmac(config.authSecret, email);
  await rateLimiter.consume(
    'code_per_ip',
    calculateHmac(config.authSecret, 'ip', ipAddress)
  );
  await rateLimiter.consume('code_per_email', emailHmac);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );
  const storedCode = await database
    .insertInto('sign_in_codes')
    .values({
      email_hmac: emailHmac,
      code_hmac: calculateCodeHmac(config.authSecret, { email, code }),
      expires_at: new Date(
        clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS
      ),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  try {
    await mailer.sendMail({
      recipient: email,
      subject: 'Your Hereabouts sign-in code',
      text: [
        `Your Hereabouts sign-in code is ${code}`,
        '',
        `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this e-mail.',
      ].join('\n'),
    });
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in mail failed');
    await revokeUnsentCode(dependencies, storedCode.id);
    throw new ApiError(
      'service_unavailable',
      'The SMTP server did not accept the mail'
    );
  }
}

export async function redeemSignInCode(
  { config, clock, database }: Dependencies,
  request: SessionRequest
): Promise<void> {
  const emailHmac = calculateEmailHmac(config.authSecret, request.email);
  const codeHmac = calculateCodeHmac(config.authSecret, request);

  const isRedeemed = await database.transaction().execute(async transaction => {
    // The lock makes concurrent guesses count one after the other.
    const validCodes = await transaction
      .selectFrom('sign_in_codes')
      .select('code_hmac')
      .where('email_hmac', '=', emailHmac)
      .where('expires_at', '>', clock.getNow())
      .where('failed_attempt_count', '<', MAX_FAILED_ATTEMPT_COUNT)
      .orderBy('id')
      .forUpdate()
      .execute();
    if (validCodes.length === 0) return false;

    if (validCodes.some(code => code.code_hmac === codeHmac)) {
      await transaction
        .deleteFrom('sign_in_codes')
        .where('email_hmac', '=', emailHmac)
        .execute();
      return true;
    }
    await transaction
      .updateTable('sign_in_codes')
      .set(eb => ({ failed_attempt_count: eb('failed_attempt_count', '+', 1) }))
      .where('email_hmac', '=', emailHmac)
      .execute();
    return false;
  });

  if (!isRedeemed)
    throw new ApiError(
      'invalid_code',
      'code is wrong, expired or already used'
    );
}

export async function deleteExpiredSignInCodes({
  clock,
  database,
}: Dependencies): Promise<void> {
  await database
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<=', clock.getNow())
    .execute();
}
