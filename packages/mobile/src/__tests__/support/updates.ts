// Factories for updates, and the set-up that opens a post's detail with them.

import {
  CITY_CENTER,
  createAuthor,
  createFeed,
  createPost,
  createUser,
  getTimestamp,
} from './factories';
import { v4 as createUuid } from 'uuid';
import { api, listRequests, pressPostCard, renderApp } from './testApp';

export function createUpdate(fields = {}) {
  return {
    id: createUuid(),
    type: 'text',
    author: { ...createAuthor(), handle: 'kedzie_k' },
    text: 'Second oven is on',
    created_at: getTimestamp(),
    ...fields,
  };
}

export function createSighting({ text = 'Under the porch', ...sighting } = {}) {
  return createUpdate({
    type: 'sighting',
    text,
    sighting: {
      ...CITY_CENTER,
      seen_at: getTimestamp(),
      contact_text: null,
      photo: null,
      ...sighting,
    },
  });
}

export function mockUpdates(post, updates) {
  api.onGet(`/posts/${post.id}/updates`).reply(200, {
    updates: updates.map(update => ({ ...update, post_id: post.id })),
    next_cursor: null,
  });
}

export async function openPost({
  user = createUser(),
  updates = [],
  ...fields
} = {}) {
  const post = createPost({ update_count: updates.length, ...fields });
  api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
  api.onGet(`/posts/${post.id}`).reply(200, post);
  api.onPost(`/posts/${post.id}/updates`).reply(201);
  mockUpdates(post, updates);
  await renderApp({ user });
  await pressPostCard(post.title);
  return post;
}

export function listUpdateRequests(post) {
  return listRequests('post', `/posts/${post.id}/updates`).map(
    request => request.body
  );
}
