// Mails the author of a pet post about a sighting or claim, because a closed
// app receives no notification. The mail has none of the update's private fields.

import { MINUTE_MS, type PrivateUpdateType } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import type { Dependencies } from '../dependencies';
import { MailError } from '../mail/mailer';
import { isEligibleRecipient } from '../notifications/delivery';
import { enqueueJob } from '../queue/jobQueue';
import { isVisibleTo } from '../visibility';

const MAIL_INTERVAL_MINUTES = 10;

const SUBJECTS: Record<PrivateUpdateType, string> = {
  sighting: 'Someone reported a sighting of your pet',
  claim: 'Someone says the pet you found is theirs',
};

/** With `queueName`, a stalled SMTP server blocks one worker instead of all. */
export function enqueuePetAuthorMail(
  transaction: Database,
  updateId: string
): Promise<void> {
  return enqueueJob(
    transaction,
    'mail_pet_author',
    { updateId },
    { queueName: 'mail' }
  );
}

export async function mailPetAuthor(
  { clock, database, mailer }: Dependencies,
  updateId: string
): Promise<void> {
  const update = await database
    .selectFrom('updates')
    .innerJoin('posts', 'posts.id', 'updates.post_id')
    .select([
      'updates.type',
      'updates.author_id as writer_id',
      'posts.author_id as recipient_id',
      'posts.title',
    ])
    .where('updates.id', '=', updateId)
    .where(isVisibleTo(null, 'updates'))
    .executeTakeFirst();
  if (!update || update.type === 'text') return;

  // Of concurrent jobs, only the one whose update matches the row sends a mail.
  const now = clock.getNow();
  const cutoff = new Date(now.getTime() - MAIL_INTERVAL_MINUTES * MINUTE_MS);
  const updateRecipient = database
    .updateTable('users')
    .where('id', '=', update.recipient_id);
  const recipient = await updateRecipient
    .set({ last_pet_mail_at: now })
    .where(isEligibleRecipient('post_update', update.writer_id))
    .where(eb =>
      eb('last_pet_mail_at', 'is', null).or('last_pet_mail_at', '<=', cutoff)
    )
    .returning('email')
    .executeTakeFirst();
  if (!recipient) return;

  try {
    await mailer.sendMail({
      recipient: recipient.email,
      subject: SUBJECTS[update.type],
      text: [
        `${SUBJECTS[update.type]}. Open your post in Hereabouts for the details:`,
        '',
        update.title,
        '',
        `We send at most one of these e-mails in ${MAIL_INTERVAL_MINUTES} minutes, so the app may show more.`,
        'To stop them, turn off “Updates on posts” in Settings.',
      ].join('\n'),
    });
  } catch (error) {
    if (error instanceof MailError && error.isDeliveryUnknown) return;
    // Resets last_pet_mail_at, so that the job's retry sends the mail.
    await updateRecipient.set({ last_pet_mail_at: null }).execute();
    throw error;
  }
}
