// The checks before a moderator's action, and its record in moderation_actions.

import type { ModerationActionRequest } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { calculateHmac } from '../auth/hashes';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors/ApiError';

type ActionRecord = ModerationActionRequest & {
  moderator_id: string;
  /** The author of the content, or the account itself. */
  author_id: string;
  created_at: Date;
};

/** A 31-bit hash of `fields`. It is keyed, so that an author cannot craft a collision. */
export function calculateVersion(
  { config }: Dependencies,
  fields: unknown[]
): number {
  const hmac = calculateHmac(
    config.authSecret,
    'version',
    JSON.stringify(fields)
  );
  return Buffer.from(hmac, 'base64url').readUInt32BE() % 2 ** 31;
}

export function assertNotOwnAccount(moderatorId: string, userId: string): void {
  if (moderatorId === userId)
    throw new ApiError(
      'forbidden',
      'A moderator cannot review their own content or account'
    );
}

/** The actions on a user's account and content, newest first. */
export function selectActionRecords(database: Database, userId: string) {
  return database
    .selectFrom('moderation_actions')
    .where('author_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('sequence_number', 'desc');
}

/**
 * Resolves with `repeated` if `record` is the retry of the action that changed
 * the version. Any other mismatch rejects with `version_conflict`.
 */
export async function checkExpectedVersion(
  transaction: Database,
  record: ActionRecord,
  version: number
): Promise<'current' | 'repeated'> {
  const { expected_version = version } = record;
  if (expected_version === version) return 'current';

  const lastRecord = await selectActionRecords(transaction, record.author_id)
    .selectAll()
    .where('target_id', '=', record.target_id)
    .limit(1)
    .executeTakeFirst();
  if (
    lastRecord?.moderator_id === record.moderator_id &&
    lastRecord.action === record.action &&
    lastRecord.expected_version === expected_version
  )
    return 'repeated';

  throw new ApiError(
    'version_conflict',
    `expected_version ${expected_version} is not the current version of the ${record.target_type}`
  );
}

export async function recordAction(
  transaction: Database,
  record: ActionRecord
): Promise<void> {
  await transaction.insertInto('moderation_actions').values(record).execute();
}
