import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPost,
  createQuestion,
  createReports,
  createUser,
  createUsers,
  fetchPost,
  listQueueItems,
  moderateContent,
  sendPostEdit,
  sendReport,
} from '../../__tests__/support/factories';

const CONTENT_TYPES = [
  ['post', (author, title = 'Tacos on Damen') => createPost({ author, title })],
  [
    'question',
    (author, text = 'Is it open?') => createQuestion({ author, text }),
  ],
  [
    'answer',
    async (author, text = 'Yes') =>
      createAnswer(await createQuestion(), { author, text }),
  ],
];

describe.each(CONTENT_TYPES)('a %s', (type, createContent) => {
  it('is queued but not hidden by 2 reports', async () => {
    await createReports(type, await createContent(), 2);

    expect(await listQueueItems()).toMatchObject([
      { target_type: type, hidden_by: null },
    ]);
  });

  it('is hidden by 3 reports, even concurrent ones', async () => {
    const content = await createContent();
    const reporters = await createUsers(3);

    await Promise.all(
      reporters.map(reporter => sendReport(reporter, type, content))
    );

    expect(await listQueueItems()).toMatchObject([
      { target_id: content.id, hidden_by: 'reports' },
    ]);
  });

  it('cannot be reported by its author', async () => {
    const author = await createUser();

    const response = await sendReport(
      author,
      type,
      await createContent(author)
    );

    expect(response.body.error.code).toBe('forbidden');
  });

  it('cannot be reported under an unknown id', async () => {
    const response = await sendReport(await createUser(), type, {
      id: randomUUID(),
    });

    expect(response.body.error.code).toBe('not_found');
  });

  it('is queued but not hidden for abusive words', async () => {
    await createContent(null, 'Move it, a$$hole');

    expect(await listQueueItems()).toMatchObject([
      {
        target_type: type,
        hidden_by: null,
        reasons: [{ reason: 'abusive_language' }],
      },
    ]);
  });
});

describe('counting reports', () => {
  it('counts 4 reports from one user as 1', async () => {
    const post = await createPost();
    const reporter = await createUser();

    for (const reason of ['false', 'unsafe', 'spam', 'private_info'])
      await sendReport(reporter, 'post', post, reason).expect(204);

    expect(await listQueueItems()).toMatchObject([
      { hidden_by: null, reasons: [{ reason: 'false', report_count: 1 }] },
    ]);
  });

  it('does not count an auto-flag', async () => {
    const post = await createPost({ title: 'Move it, asshole' });

    await createReports('post', post, 2);

    expect((await fetchPost(null, post)).status).toBe(200);
  });

  it('does not hide a restored post after reports from the same 3 users', async () => {
    const post = await createPost();
    const reporters = await createReports('post', post, 3);
    await moderateContent('restore', 'post', post);

    for (const reporter of reporters)
      await sendReport(reporter, 'post', post).expect(204);

    expect((await fetchPost(null, post)).status).toBe(200);
  });

  it('hides a restored post after reports from 3 other users', async () => {
    const post = await createPost();
    await createReports('post', post, 3);
    await moderateContent('restore', 'post', post);

    await createReports('post', post, 3);

    expect((await fetchPost(null, post)).status).toBe(404);
  });

  it('does not queue a post that a moderator has already hidden', async () => {
    const post = await createPost();
    await moderateContent('hide', 'post', post);

    await createReports('post', post, 1);

    expect(await listQueueItems()).toEqual([]);
  });
});

describe('auto-flags on posts', () => {
  it.each([
    ['body', { body: 'Move it, asshole' }],
    ['details', { details: { vendor_name: 'Move it, asshole' } }],
  ])(
    'flags abusive words that an edit adds to the %s',
    async (_name, changes) => {
      const author = await createUser();

      await sendPostEdit(author, await createPost({ author }), changes);

      expect(await listQueueItems()).toMatchObject([
        { reasons: [{ reason: 'abusive_language' }] },
      ]);
    }
  );

  it('does not flag ordinary words that contain an abusive one', async () => {
    await createPost({ title: 'Classic cocktails and grapes in Scunthorpe' });

    expect(await listQueueItems()).toEqual([]);
  });
});
