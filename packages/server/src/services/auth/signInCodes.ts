// Issues and redeems the single-use codes that verify an e-mail address.
// Requests and attempts are counted per network, so that one network cannot
// exhaust the limit of a mailbox.

import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  type SessionRequest,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors/ApiError';
import { getNetworkKey } from '../limits/clientKey';
import type { Counter } from '../limits/rateLimiter';
import { MailError, type Mail } from '../mail/mailer';
import {
  calculateEmailHmac,
  toDeliveryAddress,
  toMailboxKey,
} from './emailAddresses';
import { calculateHmac } from './hashes';

type StoredCode = Row<'sign_in_codes'>;

interface CodeParameters {
  email: string;
  ip: string | undefined;
  /** Names the code in the mail. */
  purpose: 'sign-in' | 'account deletion';
}

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS_PER_NETWORK = 5;
const MAX_FAILED_ATTEMPTS_PER_CODE = 10;
// Shorter than the app's request timeout of 10 s, so that the app gets the error.
const MAIL_DEADLINE_MS = 7_000;

function calculateCodeHmac(
  authSecret: string,
  { email, code }: SessionRequest
): string {
  return calculateHmac(authSecret, 'code', toMailboxKey(email), code);
}

function calculateNetworkHmac(
  authSecret: string,
  ip: string | undefined
): string {
  return calculateHmac(authSecret, 'ip', getNetworkKey(ip));
}

/**
 * The most specific counter is first, so that a request that it rejects
 * increments no shared counter.
 */
function listCounters({
  email_hmac,
  network_hmac,
}: Pick<StoredCode, 'email_hmac' | 'network_hmac'>): Counter[] {
  return [
    ['code_per_email_and_ip', `${email_hmac}:${network_hmac}`],
    ['code_per_email', email_hmac],
    ['code_per_ip', network_hmac],
  ];
}

function createCodeMail(
  { email, purpose }: CodeParameters,
  code: string
): Mail {
  return {
    recipient: toDeliveryAddress(email),
    subject: `Your Hereabouts ${purpose} code`,
    text: [
      `Your Hereabouts ${purpose} code is ${code}`,
      '',
      `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n'),
  };
}

/**
 * Refunds the counters, so that an SMTP outage does not exhaust the hourly
 * limit. A code with a failed attempt is not refunded, or attempts would be
 * unlimited.
 */
async function revokeUnsentCode(
  { database, rateLimiter }: Dependencies,
  codeId: string
): Promise<void> {
  const code = await database
    .deleteFrom('sign_in_codes')
    .where('id', '=', codeId)
    .returningAll()
    .executeTakeFirst();
  if (code?.failed_network_hmacs.length === 0)
    await rateLimiter.refundAll(listCounters(code));
}

/** Resolves with true if the SMTP server accepted `mail`. */
async function deliverCode(
  dependencies: Dependencies,
  codeId: string,
  mail: Mail
): Promise<boolean> {
  try {
    await dependencies.mailer.sendMail(mail);
    return true;
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Sending a sign-in mail failed');
    if (!(error instanceof MailError && error.isDeliveryUnknown))
      await revokeUnsentCode(dependencies, codeId);
    return false;
  }
}

/**
 * Earlier codes stay valid, because mails can arrive late or out of order. After
 * `deadlineMs` it rejects, while delivery continues and the code stays valid.
 */
export async function sendSignInCode(
  dependencies: Dependencies,
  parameters: CodeParameters,
  deadlineMs = MAIL_DEADLINE_MS
): Promise<void> {
  const { config, clock, database, rateLimiter } = dependencies;
  const { email, ip } = parameters;
  const requester = {
    email_hmac: calculateEmailHmac(config.authSecret, email),
    network_hmac: calculateNetworkHmac(config.authSecret, ip),
  };
  await rateLimiter.consumeAll(listCounters(requester));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );
  const { id } = await database
    .insertInto('sign_in_codes')
    .values({
      ...requester,
      code_hmac: calculateCodeHmac(config.authSecret, { email, code }),
      expires_at: new Date(
        clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS
      ),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const isAccepted = await Promise.race([
    deliverCode(dependencies, id, createCodeMail(parameters, code)),
    setTimeout(deadlineMs, false, { ref: false }),
  ]);
  if (!isAccepted)
    throw new ApiError(
      'service_unavailable',
      `The SMTP server did not accept the mail within ${deadlineMs} ms`
    );
}

/** Failed attempts from other networks do not count against `code.network_hmac`. */
function canAttemptCode(code: StoredCode, networkHmac: string): boolean {
  const failures = code.failed_network_hmacs;
  const ownFailures = failures.filter(hmac => hmac === networkHmac);
  return (
    ownFailures.length < MAX_FAILED_ATTEMPTS_PER_NETWORK &&
    (networkHmac === code.network_hmac ||
      failures.length < MAX_FAILED_ATTEMPTS_PER_CODE)
  );
}

export async function redeemSignInCode(
  { config, clock, database }: Dependencies,
  request: SessionRequest,
  ip: string | undefined
): Promise<void> {
  const emailHmac = calculateEmailHmac(config.authSecret, request.email);
  const codeHmac = calculateCodeHmac(config.authSecret, request);
  const networkHmac = calculateNetworkHmac(config.authSecret, ip);

  const isRedeemed = await database.transaction().execute(async transaction => {
    // The lock serializes concurrent attempts, so that each one is counted.
    const unexpiredCodes = await transaction
      .selectFrom('sign_in_codes')
      .selectAll()
      .where('email_hmac', '=', emailHmac)
      .where('expires_at', '>', clock.getNow())
      .orderBy('id')
      .forUpdate()
      .execute();
    const codes = unexpiredCodes.filter(code =>
      canAttemptCode(code, networkHmac)
    );
    if (codes.length === 0) return false;

    if (codes.some(code => code.code_hmac === codeHmac)) {
      await transaction
        .deleteFrom('sign_in_codes')
        .where('email_hmac', '=', emailHmac)
        .execute();
      return true;
    }
    await transaction
      .updateTable('sign_in_codes')
      .set({
        failed_network_hmacs: sql`array_append(failed_network_hmacs, ${networkHmac})`,
      })
      .where(
        'id',
        'in',
        codes.map(code => code.id)
      )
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
