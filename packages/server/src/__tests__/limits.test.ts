import { describe, expect, it, vi } from 'vitest';
import { createUser, sendPhoto, sendPost } from './support/factories';
import { sendRequest } from './support/sendRequest';
import { dependencies, requestAs } from './support/testServer';
import { createScenario, ROUTE_REQUESTS } from './support/validRequests';

function setUseCount(limitName, useCount) {
  return dependencies.database
    .updateTable('rate_limits')
    .set({ points: useCount })
    .where('key', 'like', `${limitName}:%`)
    .execute();
}

/** Runs `insertStatement` for each of 499 new users, with `user.id` as $1. */
function insertFor499Users(user, insertStatement) {
  return dependencies.pool.query(
    `with new_users as (
      insert into users (email, handle, created_at)
      select n || '@example.org', 'other_' || n, now()
      from generate_series(1, 499) n
      returning id
    ) ${insertStatement} from new_users`,
    [user.id]
  );
}

describe.each([
  ['code_per_email_and_ip', 5, 'POST /auth/codes'],
  ['code_per_email', 15, 'POST /auth/codes'],
  ['code_per_ip', 300, 'POST /auth/codes'],
  ['post', 30, 'POST /posts'],
  ['photo', 120, 'POST /photos'],
  ['vote', 200, 'PUT /posts/:postId/vote'],
  ['question', 30, 'POST /questions'],
  ['answer', 60, 'POST /questions/:questionId/answers'],
  ['update', 60, 'POST /posts/:postId/updates'],
  ['report', 30, 'POST /reports'],
])('the %s limit of %i per hour', (limitName, limit, route) => {
  /** Resolves with the response to the `ordinal`th request of the hour. */
  async function sendNthRequest(ordinal) {
    const scenario = await createScenario();
    const sendNextRequest = () =>
      sendRequest(scenario.user, route, ROUTE_REQUESTS[route](scenario));
    await sendNextRequest();
    await setUseCount(limitName, ordinal - 1);
    return sendNextRequest();
  }

  it(`accepts request ${limit}`, async () => {
    const response = await sendNthRequest(limit);

    expect(response.ok).toBe(true);
  });

  it(`rejects request ${limit + 1} with rate_limited`, async () => {
    const response = await sendNthRequest(limit + 1);

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('an hourly limit', () => {
  it('sets the Retry-After header to the remaining seconds of the window', async () => {
    const author = await createUser();
    await sendPost(author);
    await setUseCount('post', 30);

    const response = await sendPost(author);

    expect(Number(response.get('Retry-After'))).toBeGreaterThan(3_500);
    expect(Number(response.get('Retry-After'))).toBeLessThanOrEqual(3_600);
  });

  it('rejects a photo without calling checkPhoto', async () => {
    const owner = await createUser();
    await sendPhoto(owner);
    await setUseCount('photo', 120);
    const checkPhoto = vi.spyOn(dependencies.photoChecker, 'checkPhoto');

    await sendPhoto(owner).expect(429);

    expect(checkPhoto).not.toHaveBeenCalled();
  });

  it('returns the stored photo for a repeated id at the limit', async () => {
    const owner = await createUser();
    const { id } = (await sendPhoto(owner)).body;
    await setUseCount('photo', 120);

    const response = await sendPhoto(owner, { id });

    expect(response.body).toMatchObject({ id, check_status: 'passed' });
  });

  it('counts each user separately', async () => {
    await sendPost(await createUser());
    await setUseCount('post', 30);

    expect((await sendPost(await createUser())).status).toBe(201);
  });

  it('allows writes again after the hour', async () => {
    const author = await createUser();
    await sendPost(author);
    await setUseCount('post', 30);

    await dependencies.pool.query(
      'update rate_limits set expire = expire - 3600000'
    );

    expect((await sendPost(author)).status).toBe(201);
  });
});

describe('size limits', () => {
  it.each([
    [32_768, 200],
    [32_769, 413],
  ])(
    'responds to a JSON body of %i bytes with %i',
    async (byteCount, status) => {
      const response = await requestAs(await createUser())
        .patch('/me')
        .type('json')
        .send('{"notify_pulse":false}'.padEnd(byteCount));

      expect(response.status).toBe(status);
    }
  );

  it.each([
    [10 * 1024 * 1024, 201],
    [10 * 1024 * 1024 + 1, 413],
  ])('responds to a photo of %i bytes with %i', async (byteCount, status) => {
    const bytes = Buffer.alloc(byteCount);

    const response = await sendPhoto(await createUser(), { bytes });

    expect(response.status).toBe(status);
  });
});

describe('list limits', () => {
  it('rejects the 501st follow', async () => {
    const user = await createUser();
    await insertFor499Users(
      user,
      `insert into follows (user_id, target_type, person_id, created_at)
       select $1, 'person', id, now()`
    );
    const followTopic = topic =>
      requestAs(user).post('/follows').send({ target_type: 'topic', topic });
    await followTopic('deal').expect(201);

    const response = await followTopic('event');

    expect(response.body.error.code).toBe('follow_limit_exceeded');
  });

  it('rejects the 501st block', async () => {
    const user = await createUser();
    await insertFor499Users(
      user,
      'insert into blocks (blocker_id, blocked_id) select $1, id'
    );
    const blockUser = ({ id }) => requestAs(user).put(`/me/blocks/${id}`);
    await blockUser(await createUser()).expect(204);

    const response = await blockUser(await createUser());

    expect(response.body.error.code).toBe('block_limit_exceeded');
  });
});
