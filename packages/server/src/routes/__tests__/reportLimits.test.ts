import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createReports,
  createUsers,
  fetchPost,
  listFeedTitles,
  listQueueItems,
  moderateContent,
  sendAccountDeletion,
  sendPostDeletion,
  sendPostEdit,
  sendReport,
} from '../../__tests__/support/factories';
import { advanceClock } from '../../__tests__/support/testServer';

let author;
let reporter;

beforeEach(async () => {
  [author, reporter] = await createUsers(2);
});

function createPosts(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createPost({ author, title: `Post ${index}` })
    )
  );
}

async function createReportedPosts(count) {
  const posts = await createPosts(count);
  for (const post of posts)
    await sendReport(reporter, 'post', post).expect(204);
  return posts;
}

describe("an account's first 24 hours", () => {
  it('hides only 5 of 30 posts that 3 accounts report', async () => {
    const reporters = await createUsers(3);

    for (const post of await createPosts(30))
      await Promise.all(reporters.map(user => sendReport(user, 'post', post)));

    expect(await listFeedTitles()).toHaveLength(25);
  });

  it('accepts 5 of 8 concurrent reports', async () => {
    const posts = await createPosts(8);

    const responses = await Promise.all(
      posts.map(post => sendReport(reporter, 'post', post))
    );

    expect(responses.filter(response => response.ok)).toHaveLength(5);
  });

  it.each([
    [DAY_MS - 1, 429],
    [DAY_MS, 204],
  ])(
    'responds to a sixth target after %i ms with %i',
    async (ageMs, status) => {
      await createReportedPosts(5);
      advanceClock(ageMs);

      expect(
        (await sendReport(reporter, 'post', await createPost())).status
      ).toBe(status);
    }
  );

  it('accepts a repeat at the limit', async () => {
    const [post] = await createReportedPosts(5);

    expect((await sendReport(reporter, 'post', post)).status).toBe(204);
  });

  it('counts targets that were deleted', async () => {
    for (const post of await createReportedPosts(5))
      await sendPostDeletion(author, post);

    const response = await sendReport(reporter, 'post', await createPost());

    expect(response.body.error.code).toBe('report_limit_exceeded');
  });
});

describe.each([
  ['frozen', () => sendAccountDeletion(reporter).expect(202)],
  ['banned', () => moderateContent('ban', 'account', reporter)],
])('the report of a %s account', (_name, deactivateReporter) => {
  it('does not count toward the threshold of 3 reports', async () => {
    const [post] = await createReportedPosts(1);
    await deactivateReporter();

    await createReports('post', post, 2);

    expect((await fetchPost(null, post)).status).toBe(200);
  });
});

describe('a repeated report after a dismissal', () => {
  let post;

  beforeEach(async () => {
    [post] = await createReportedPosts(1);
    await moderateContent('dismiss', 'post', post);
  });

  const editPost = () =>
    sendPostEdit(author, post, { title: 'Cheap pills' }).expect(200);
  const repeatReport = () => sendReport(reporter, 'post', post).expect(204);

  it('does not queue an unedited post', async () => {
    await repeatReport();

    expect(await listQueueItems()).toEqual([]);
  });

  it('counts once after an edit', async () => {
    await editPost();

    await repeatReport();
    await repeatReport();

    expect(await listQueueItems()).toMatchObject([
      { reasons: [{ report_count: 1 }] },
    ]);
  });

  it('does not queue a post whose edit precedes the last decision', async () => {
    await editPost();
    await createReports('post', post, 1);
    await moderateContent('dismiss', 'post', post);

    await repeatReport();

    expect(await listQueueItems()).toEqual([]);
  });
});

describe('the reports of a deleted post', () => {
  it('do not apply to a new post with the same id', async () => {
    const [post] = await createReportedPosts(1);
    await sendPostDeletion(author, post);

    await createPost({ id: post.id });

    expect(await listQueueItems()).toEqual([]);
  });
});
