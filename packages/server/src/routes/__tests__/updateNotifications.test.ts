import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createPost,
  createUsers,
  createVotes,
  listNotifications,
  sendBlock,
  sendPostClose,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
  sentMails,
  waitForJobs,
} from '../../__tests__/support/testServer';
import {
  createClaimFields,
  createPetPost,
  createSightingFields,
  createUpdate,
  sendUpdateDeletion,
} from '../../__tests__/support/updateFactories';
import { MailError } from '../../services/mail/mailer';
import { expirePosts } from '../../services/posts/endPosts';
import { mailPetAuthor } from '../../services/updates/mailPetAuthor';

let author;
let writer;
let post;

beforeEach(async () => {
  [author, writer] = await createUsers(2);
});

const SUPPRESSIONS = [
  [
    'turned notify_updates off',
    () => requestAs(author).patch('/me').send({ notify_updates: false }),
  ],
  ['blocks the writer', () => sendBlock(author, writer)],
];

describe('notifications about a post', () => {
  beforeEach(async () => {
    post = await createPost({ author });
  });

  it('notifies the author of another user’s update', async () => {
    await createUpdate(post, { writer });

    expect(await listNotifications(author)).toMatchObject([
      {
        kind: 'post_update',
        title: `@${writer.handle} added an update to “Tacos on Damen”`,
        body: 'Long line',
        target_type: 'post',
        target_id: post.id,
      },
    ]);
  });

  it.each(SUPPRESSIONS)(
    'does not notify an author who %s',
    async (_description, suppress) => {
      await suppress();

      await createUpdate(post, { writer });

      expect(await listNotifications(author)).toEqual([]);
    }
  );

  it('notifies a writer of the author’s update, and not of a third user’s', async () => {
    await createUpdate(post, { writer });
    await createUpdate(post, { text: 'From a third user' });

    await createUpdate(post, { writer: author, text: 'Almost sold out' });

    expect(await listNotifications(writer)).toMatchObject([
      { body: 'Almost sold out' },
    ]);
  });

  it('notifies the writer of 2 updates once of the closing', async () => {
    await createUpdate(post, { writer });
    await createUpdate(post, { writer });

    await sendPostClose(author, post);

    expect(await listNotifications(writer)).toMatchObject([
      { title: 'Closed by the author: Moved on', body: 'Tacos on Damen' },
    ]);
  });

  it('deletes the notification of a deleted update', async () => {
    const update = await createUpdate(post, { writer });
    await waitForJobs();

    await sendUpdateDeletion(writer, update);

    expect(await listNotifications(author)).toEqual([]);
  });

  it('notifies the author once each when the post turns verified twice and disputed twice', async () => {
    for (const [kind, count] of [
      ['confirm', 3],
      ['dispute', 4],
      ['confirm', 6],
      ['dispute', 4],
    ])
      await createVotes(post, kind, count);

    const notifications = await listNotifications(author);

    expect(notifications.map(({ title }) => title).sort()).toEqual([
      'Your post is Disputed',
      'Your post is Verified',
    ]);
  });
});

describe('"Still missing?"', () => {
  async function listNotificationsAfterExpiry() {
    advanceClock(3 * HOUR_MS);
    await expirePosts(dependencies);
    return listNotifications(author);
  }

  it('is sent when a lost-pet post expires', async () => {
    post = await createPetPost('lost', { author });

    expect(await listNotificationsAfterExpiry()).toMatchObject([
      { title: 'Still missing?', target_id: post.id },
    ]);
  });

  it.each([
    ['a found pet', () => createPetPost('found', { author })],
    ['a food truck', () => createPost({ author })],
    [
      'a reunited pet',
      async () =>
        sendPostClose(
          author,
          await createPetPost('lost', { author }),
          'reunited'
        ),
    ],
  ])('is not sent for %s', async (_description, createOtherPost) => {
    await createOtherPost();

    expect(await listNotificationsAfterExpiry()).toEqual([]);
  });
});

describe('a sighting', () => {
  beforeEach(async () => {
    post = await createPetPost('lost', { author });
  });

  async function createSighting() {
    const update = await createUpdate(post, {
      writer,
      ...createSightingFields(),
    });
    await waitForJobs();
    return update;
  }

  it('notifies the owner without its text', async () => {
    await createSighting();

    expect(await listNotifications(author)).toMatchObject([
      { title: 'Sighting reported', body: 'Beagle near Damen' },
    ]);
  });

  it('mails the owner without its text, position or contact', async () => {
    await createSighting();

    expect(sentMails).toMatchObject([
      {
        recipient: author.email,
        subject: 'Someone reported a sighting of your pet',
      },
    ]);
    expect(sentMails[0].text).not.toMatch(/porch|42\.17|87\.78|555/);
  });

  it.each([
    ['1 ms before 10 minutes', 1, 10 * MINUTE_MS - 1],
    ['after 10 minutes', 2, 10 * MINUTE_MS],
  ])(
    'that is followed by another %s causes %i mails',
    async (_description, mailCount, elapsedMs) => {
      await createSighting();
      advanceClock(elapsedMs);

      await createSighting();

      expect(sentMails).toHaveLength(mailCount);
    }
  );

  it.each(SUPPRESSIONS)(
    'does not mail an owner who %s',
    async (_description, suppress) => {
      await suppress();

      await createSighting();

      expect(sentMails).toEqual([]);
    }
  );

  it('is mailed by the retry of a job that could not connect', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValueOnce(
      new MailError('ECONNECTION', false)
    );
    const update = await createSighting();

    await mailPetAuthor(dependencies, update.id);

    expect(sentMails).toHaveLength(1);
  });
});

it('mails the finder of a pet about a claim', async () => {
  await createUpdate(
    await createPetPost('found', { author }),
    createClaimFields()
  );

  await waitForJobs();

  expect(sentMails).toMatchObject([
    { subject: 'Someone says the pet you found is theirs' },
  ]);
});
