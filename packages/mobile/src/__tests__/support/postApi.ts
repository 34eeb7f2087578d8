// Mocks the post and photo routes with the server's rules for ids and times.

import {
  CITY_CENTER,
  createErrorBody,
  createPhoto,
  createPost,
} from './factories';

const POST_URL = /^\/posts\/[\w-]+$/;

/** The posts that the mocked server has stored, by id. */
export const storedPosts = new Map();

function toStoredPost({ photo_ids, duration_minutes = 180, ...fields }) {
  const startsAt = new Date(fields.starts_at ?? Date.now());
  return createPost({
    starts_at: startsAt.toISOString(),
    ends_at: new Date(+startsAt + duration_minutes * 60_000).toISOString(),
    photos: photo_ids.map(id => ({ ...createPhoto(), id })),
    ...fields,
  });
}

/** Stores the post of a request. A repeated id returns the stored post. */
export function storePostRequest({ data }) {
  const request = JSON.parse(data);
  if (!storedPosts.has(request.id))
    storedPosts.set(request.id, toStoredPost(request));
  return [201, storedPosts.get(request.id)];
}

/** Stores the post of `request`, but responds with 504. */
export function losePostResponse(request) {
  storePostRequest(request);
  return [504];
}

export function passUpload({ data }) {
  const id = data.get('id');
  const url = `/photos/${id}/image`;
  return [201, { id, check_status: 'passed', reject_reason: null, url }];
}

export function listStoredTitles() {
  return [...storedPosts.values()].map(post => post.title);
}

export function mockPostApi(api) {
  const findPost = url => storedPosts.get(url.split('/').at(-1));
  storedPosts.clear();
  api
    .onGet('/post-preview')
    .reply(200, { display_position: CITY_CENTER, similar_posts: [] });
  api.onPost('/photos').reply(passUpload);
  api.onPost('/posts').reply(storePostRequest);
  api
    .onGet(POST_URL)
    .reply(({ url }) =>
      findPost(url) ? [200, findPost(url)] : [404, createErrorBody('not_found')]
    );
  api
    .onPatch(POST_URL)
    .reply(({ url, data }) => [
      200,
      Object.assign(findPost(url), JSON.parse(data), { revision: 1 }),
    ]);
}
