// Factories and navigation for tests of the moderation queue and Account review.

import { HOUR_MS } from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import { createAuthor, createUser, getTimestamp } from './factories';
import { confirmSheet, openProfile } from './profile';
import { api, pressControl } from './testApp';

export const moderator = createUser({ role: 'moderator' });

export function createQueueItem(fields = {}) {
  const id = createUuid();
  return {
    target_type: 'post',
    target_id: id,
    author: createAuthor(),
    is_author_suspended: false,
    kind: { category: 'deal', details: {} },
    title: 'Earn money from home',
    text: '',
    photos: [],
    reasons: [{ reason: 'spam', report_count: 2 }],
    reporters: [],
    hidden_by: null,
    post_id: id,
    trust: { state: 'unverified', confirm_count: 0, dispute_count: 0 },
    version: 7,
    created_at: getTimestamp(),
    ...fields,
  };
}

/** Mocks the review and content routes of a new account, and returns the account. */
export function mockAccount({ items = [], ...fields } = {}) {
  const account = {
    id: createUuid(),
    handle: 'ez_cash',
    role: 'member',
    is_banned: false,
    suspended_until: null,
    created_at: getTimestamp(-2 * HOUR_MS),
    version: 9,
    content_count: items.length,
    reports_made: { total_count: 0, dismissed_count: 0 },
    reports_received: { total_count: 0, deleted_content_count: 0 },
    frequent_confirmers: [],
    actions: [],
    ...fields,
  };
  const url = `/moderation/accounts/${account.id}`;
  api.onGet(url).reply(200, account);
  api.onGet(`${url}/content`).reply(200, { items, next_cursor: null });
  return account;
}

export function mockQueue(items, status = 'open') {
  api
    .onGet('/moderation/queue')
    .reply(({ params }) => [
      200,
      { items: params.status === status ? items : [], next_cursor: null },
    ]);
}

export async function openQueue(item, status) {
  mockQueue([item], status);
  api.onPost('/moderation/actions').reply(204);
  await openProfile({ user: moderator });
  await pressControl(/^Moderation queue/);
}

export async function applyAction(label) {
  await pressControl(label);
  await confirmSheet(/\?$/, label);
}
