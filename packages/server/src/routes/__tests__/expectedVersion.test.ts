import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createReports,
  createUser,
  createVotes,
  fetchPost,
  listQueueItems,
  moderateContent,
  sendModerationAction,
  sendPostEdit,
  sendRepeatedly,
} from '../../__tests__/support/factories';
import { requestAs } from '../../__tests__/support/testServer';

let author;
let moderator;
let post;

beforeEach(async () => {
  author = await createUser();
  moderator = await createUser({ role: 'moderator' });
  post = await createPost({ author });
});

/** Reports `post` `count` times, and resolves with the version of its queue item. */
async function queuePost(count) {
  await createReports('post', post, count);
  const [item] = await listQueueItems();
  return item.version;
}

function sendAction(action, expected_version) {
  return sendModerationAction(moderator, action, 'post', post, {
    expected_version,
  });
}

describe('an outdated expected_version', () => {
  it('rejects restore after an edit of the hidden post', async () => {
    const version = await queuePost(3);
    await sendPostEdit(author, post, { title: 'Cheap pills' }).expect(200);

    const response = await sendAction('restore', version);

    expect(response.body.error.code).toBe('version_conflict');
    expect((await fetchPost(null, post)).status).toBe(404);
  });

  it('rejects dismiss after another report', async () => {
    const version = await queuePost(1);
    await createReports('post', post, 1);

    expect((await sendAction('dismiss', version)).status).toBe(409);
  });

  it("rejects dismiss after another moderator's hide", async () => {
    const version = await queuePost(1);
    await moderateContent('hide', 'post', post);

    expect((await sendAction('dismiss', version)).status).toBe(409);
  });

  it("rejects reinstate of a suspended account after another moderator's ban", async () => {
    await moderateContent('suspend_author', 'post', post);
    const { body } = await requestAs(moderator).get(
      `/moderation/accounts/${author.id}`
    );
    await moderateContent('ban', 'account', author);

    const response = await sendModerationAction(
      moderator,
      'reinstate',
      'account',
      author,
      { expected_version: body.version }
    );

    expect(response.status).toBe(409);
  });
});

describe('a current expected_version', () => {
  it('is not outdated by a vote', async () => {
    const version = await queuePost(1);
    await createVotes(post, 'confirm', 1);

    expect((await sendAction('hide', version)).status).toBe(204);
  });

  it('succeeds when the request is repeated', async () => {
    const version = await queuePost(1);

    const responses = await sendRepeatedly(() => sendAction('hide', version));

    expect(responses.map(response => response.status)).toEqual([
      204, 204, 204, 204,
    ]);
  });

  it('does not dismiss a later report when the request is repeated', async () => {
    const version = await queuePost(1);
    await sendAction('dismiss', version).expect(204);
    await createReports('post', post, 1);

    await sendAction('dismiss', version);

    expect(await listQueueItems()).toHaveLength(1);
  });
});
