import { MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createQuestion,
  createReports,
  createUser,
  createUsers,
  moderateContent,
  sendAccountDeletion,
  sendModerationAction,
  sendPostDeletion,
  sendReport,
  sendVote,
} from '../../__tests__/support/factories';
import { advanceClock, requestAs } from '../../__tests__/support/testServer';
import {
  createPetPost,
  createSightingFields,
  createUpdate,
} from '../../__tests__/support/updateFactories';

let moderator;
let user;

beforeEach(async () => {
  moderator = await createUser({ role: 'moderator' });
  user = await createUser();
});

function fetchReview(account, path = '') {
  return requestAs(moderator).get(`/moderation/accounts/${account.id}${path}`);
}

describe('GET /moderation/accounts/:userId', () => {
  it('counts the reports that the account made and those dismissed', async () => {
    const post = await createPost();
    await sendReport(user, 'post', post);
    await sendReport(user, 'post', await createPost());
    await moderateContent('dismiss', 'post', post);

    expect((await fetchReview(user)).body.reports_made).toEqual({
      total_count: 2,
      dismissed_count: 1,
    });
  });

  it('counts the reports on a post that its author deleted', async () => {
    const post = await createPost({ author: user });
    await createReports('post', post, 2);

    await sendPostDeletion(user, post).expect(204);

    expect((await fetchReview(user)).body.reports_received).toEqual({
      total_count: 2,
      deleted_content_count: 2,
    });
  });

  it('lists an account that confirmed 3 posts with a count only, and omits one that confirmed 2', async () => {
    const [frequentVoter, otherVoter] = await createUsers(2);
    for (const kind of ['confirm', 'confirm', 'dispute']) {
      const post = await createPost({ author: user });
      await sendVote(frequentVoter, post);
      await sendVote(otherVoter, post, { kind });
    }

    expect((await fetchReview(user)).body.frequent_confirmers).toEqual([
      {
        id: frequentVoter.id,
        handle: frequentVoter.handle,
        is_banned: false,
        created_at: '2026-06-15T17:00:00.000Z',
        confirmed_post_count: 3,
      },
    ]);
  });

  it('lists past actions, newest first', async () => {
    await sendModerationAction(
      moderator,
      'hide',
      'post',
      await createPost({ author: user })
    );
    await sendModerationAction(moderator, 'ban', 'account', user);

    expect((await fetchReview(user)).body.actions).toMatchObject([
      {
        action: 'ban',
        target_type: 'account',
        moderator: { handle: moderator.handle },
      },
      { action: 'hide', target_type: 'post' },
    ]);
  });
});

describe('GET /moderation/accounts/:userId/content', () => {
  it('lists the content of a banned account, newest first', async () => {
    await createPost({ author: user });
    advanceClock(MINUTE_MS);
    await createQuestion({ author: user });
    await moderateContent('ban', 'account', user);

    expect((await fetchReview(user, '/content')).body.items).toMatchObject([
      { target_type: 'question' },
      { target_type: 'post' },
    ]);
  });

  it.each([
    [0, []],
    [1, [{ text: 'Under the porch' }]],
  ])(
    'lists a private sighting with %i reports as %j',
    async (reportCount, expected) => {
      const sighting = await createUpdate(await createPetPost('lost'), {
        writer: user,
        ...createSightingFields(),
      });
      await createReports('update', sighting, reportCount);

      expect((await fetchReview(user, '/content')).body.items).toMatchObject(
        expected
      );
    }
  );

  it('has photo URLs that load although the account is banned', async () => {
    await createPost({
      author: user,
      photo_ids: [(await createPhoto(user)).id],
    });
    await moderateContent('ban', 'account', user);

    const [item] = (await fetchReview(user, '/content')).body.items;

    expect((await requestAs().get(item.photos[0].url)).status).toBe(200);
  });
});

describe.each(['', '/content'])(
  'access to /moderation/accounts/:userId%s',
  path => {
    it("responds with 403 for the moderator's own account", async () => {
      expect((await fetchReview(moderator, path)).status).toBe(403);
    });

    it('responds with 404 for a frozen account', async () => {
      await sendAccountDeletion(user);

      expect((await fetchReview(user, path)).status).toBe(404);
    });
  }
);
