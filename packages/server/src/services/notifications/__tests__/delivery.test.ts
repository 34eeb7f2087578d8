import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createAnswer,
  createPost,
  createQuestion,
  createUser,
  createUsers,
  moderateContent,
  sendPostDeletion,
} from '../../../__tests__/support/factories';
import {
  dependencies,
  selectRows,
} from '../../../__tests__/support/testServer';
import {
  createPetPost,
  createSightingFields,
  createUpdate,
} from '../../../__tests__/support/updateFactories';
import { deliverNotification } from '../delivery';

/** Runs the delivery job for `post`, and resolves with the number of pushes. */
async function deliverFollowNotification(post, recipients) {
  const send = vi.fn();
  await deliverNotification(
    { ...dependencies, pushGateway: { ...dependencies.pushGateway, send } },
    {
      eventKey: `post_created:${post.id}`,
      actorId: post.author.id,
      recipientIds: recipients.map(recipient => recipient.id),
      notification: {
        kind: 'follow',
        target_type: 'post',
        target_id: post.id,
        post_id: post.id,
      },
    }
  );
  return send.mock.calls.length;
}

describe('deliverNotification', () => {
  it('succeeds without a push if the post was deleted while the job was queued', async () => {
    const author = await createUser();
    const post = await createPost({ author });
    await sendPostDeletion(author, post).expect(204);

    expect(await deliverFollowNotification(post, await createUsers(1))).toBe(0);
  });

  it('pushes nothing about a hidden post if the first recipient is a moderator', async () => {
    const post = await createPost();
    const recipients = [
      await createUser({
        id: '00000000-0000-4000-8000-000000000000',
        role: 'moderator',
      }),
      await createUser(),
    ];
    await moderateContent('hide', 'post', post);

    expect(await deliverFollowNotification(post, recipients)).toBe(0);
  });

  it('runs while 3 sighting mails wait for a stalled SMTP server', async () => {
    const stall = new Promise<void>(resolve => onTestFinished(() => resolve()));
    vi.spyOn(dependencies.mailer, 'sendMail').mockReturnValue(stall);
    for (let index = 0; index < 3; index++)
      await createUpdate(await createPetPost('lost'), createSightingFields());

    await createAnswer(await createQuestion());

    await expect
      .poll(() => selectRows('notifications'))
      .toContainEqual(expect.objectContaining({ kind: 'pulse_answer' }));
  });
});
