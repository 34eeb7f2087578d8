// Factories that set up a test's data through the HTTP API.

import { randomBytes, randomUUID } from 'node:crypto';
import { API_PATH, CONTROL_PATH } from '@hereabouts/dev/previewContract';
import { DELETION_CONFIRMATION } from '@hereabouts/shared';

/** Positions default to `area`. A response with an error status throws. */
export function createApi(request, area) {
  const users = [];

  async function fetchJson(url, options) {
    const response = await request.fetch(url, {
      failOnStatusCode: true,
      ...options,
    });
    const isJson = response.headers()['content-type']?.includes('json');
    return isJson ? response.json() : null;
  }

  /** `options` are Playwright's, such as `data` and `params`, and `user`. */
  function sendRequest(method, path, { user, ...options } = {}) {
    const headers = user ? { Authorization: `Bearer ${user.token}` } : {};
    return fetchJson(API_PATH + path, { method, headers, ...options });
  }

  return {
    sendRequest,

    /** Resolves with `{ id, handle, email, token }`. */
    async createUser({
      handle = `user_${randomBytes(4).toString('hex')}`,
      role = 'member',
    } = {}) {
      const user = await fetchJson(`${CONTROL_PATH}/sessions`, {
        method: 'POST',
        data: { handle, role },
      });
      users.push(user);
      return user;
    },

    createPost: (user, { position = area, ...fields } = {}) =>
      sendRequest('POST', '/posts', {
        user,
        data: {
          id: randomUUID(),
          category: 'food_truck',
          title: 'Taco truck by the park',
          ...position,
          ...fields,
        },
      }),

    sendVote: (user, post, { kind = 'confirm', position = area } = {}) =>
      sendRequest('PUT', `/posts/${post.id}/vote`, {
        user,
        data: { kind, ...position },
      }),

    /** Casts `count` votes from new users. */
    async createVotes(post, kind, count) {
      for (let index = 0; index < count; index++) {
        await this.sendVote(await this.createUser(), post, { kind });
      }
    },

    createQuestion: (user, { position = area, ...fields } = {}) =>
      sendRequest('POST', '/questions', {
        user,
        data: {
          id: randomUUID(),
          text: 'How long is the line?',
          lifetime_hours: 1,
          ...position,
          ...fields,
        },
      }),

    /** Resolves with null until a code has been mailed to `email`. */
    async getLatestCode(email) {
      const mail = await fetchJson(`${CONTROL_PATH}/latest-code`, {
        params: { email },
      });
      return mail?.code ?? null;
    },

    /** Requests deletion of every created user, which hides their content from later tests. */
    async deleteUsers() {
      for (const user of users) {
        await sendRequest('POST', '/me/deletion', {
          user,
          data: { confirmation: DELETION_CONFIRMATION },
          // The test may have ended the session or deleted the account.
          failOnStatusCode: false,
        });
      }
    },
  };
}
