import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPost,
  createQuestion,
  createReports,
  createUser,
  createUsers,
  createVotes,
  fetchPost,
  moderateContent,
  sendAccountDeletion,
  sendModerationAction,
  sendPostClose,
  sendPostEdit,
  sendVote,
} from '../../__tests__/support/factories';
import {
  baseUrl,
  dependencies,
  selectRows,
  setClock,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { expirePosts } from '../../services/posts/endPosts';

describe.each([
  ['post', () => createPost()],
  ['question', () => createQuestion()],
  ['answer', async () => createAnswer(await createQuestion())],
])('moderating a %s', (type, createContent) => {
  it.each([
    [1, ['hide'], 'moderator', 'actioned'],
    [3, ['hide'], 'moderator', 'actioned'],
    [1, ['dismiss'], null, 'dismissed'],
    [3, ['dismiss'], null, 'dismissed'],
    [3, ['restore'], null, 'dismissed'],
    [1, ['hide', 'restore'], null, 'dismissed'],
    [1, ['hide', 'dismiss'], 'moderator', 'actioned'],
    [1, ['suspend_author'], null, 'open'],
  ])(
    'with %i reports and the actions %j sets hidden_by to %s and the report status to %s',
    async (reportCount, actions, hidden_by, status) => {
      const content = await createContent();
      await createReports(type, content, reportCount);

      for (const action of actions)
        await moderateContent(action, type, content);

      expect(await selectRows(`${type}s`)).toMatchObject([{ hidden_by }]);
      expect(await selectRows('reports')).toMatchObject(
        Array(reportCount).fill({ status })
      );
    }
  );

  it('records the action with its moderator', async () => {
    const moderator = await createUser({ role: 'moderator' });
    const content = await createContent();

    await sendModerationAction(moderator, 'hide', type, content);

    expect(await selectRows('moderation_actions')).toMatchObject([
      {
        moderator_id: moderator.id,
        author_id: content.author.id,
        target_type: type,
        target_id: content.id,
        action: 'hide',
      },
    ]);
  });

  it('rejects an unknown id', async () => {
    const moderator = await createUser({ role: 'moderator' });

    const response = await sendModerationAction(moderator, 'hide', type, {
      id: randomUUID(),
    });

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('a hidden post', () => {
  let author;
  let voter;
  let post;

  beforeEach(async () => {
    [author, voter] = await createUsers(2);
    post = await createPost({ author });
    await sendVote(voter, post);
    await createVotes(post, 'confirm', 2);
    await createReports('post', post, 3);
  });

  it('is returned to its author with hidden_status', async () => {
    expect((await fetchPost(author, post)).body).toMatchObject({
      state: 'hidden',
      hidden_status: { hidden_by: 'reports', reasons: ['spam'] },
    });
  });

  it('is readable by a moderator', async () => {
    const moderator = await createUser({ role: 'moderator' });

    expect((await fetchPost(moderator, post)).body.state).toBe('hidden');
  });

  it.each([
    [
      'an edit',
      () => sendPostEdit(author, post, { title: 'Tamales' }).expect(200),
    ],
    ['closing', () => sendPostClose(author, post).expect(200)],
    ['a recount of its votes', () => sendAccountDeletion(voter).expect(202)],
    [
      'expiry',
      () => {
        setClock(post.ends_at);
        return expirePosts(dependencies);
      },
    ],
  ])('stays hidden after %s', async (_name, changePost) => {
    await changePost();

    expect((await fetchPost(author, post)).body.state).toBe('hidden');
  });

  it('is verified again when restored', async () => {
    await moderateContent('restore', 'post', post);

    expect((await fetchPost(null, post)).body.state).toBe('verified');
  });

  it('is expired when restored after it was closed', async () => {
    await sendPostClose(author, post);

    await moderateContent('restore', 'post', post);

    expect((await fetchPost(null, post)).body.state).toBe('expired');
  });

  it('is published as post:created when restored', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await moderateContent('restore', 'post', post);

    expect(await listener.waitForEvent('post:created')).toMatchObject({
      id: post.id,
    });
  });
});

describe("a moderator's own content and account", () => {
  it.each(['hide', 'restore', 'dismiss', 'suspend_author'])(
    'rejects %s with forbidden',
    async action => {
      const moderator = await createUser({ role: 'moderator' });
      const post = await createPost({ author: moderator });

      const response = await sendModerationAction(
        moderator,
        action,
        'post',
        post
      );

      expect(response.body.error.code).toBe('forbidden');
    }
  );

  it('rejects ban with forbidden', async () => {
    const moderator = await createUser({ role: 'moderator' });

    const response = await sendModerationAction(
      moderator,
      'ban',
      'account',
      moderator
    );

    expect(response.body.error.code).toBe('forbidden');
  });
});
