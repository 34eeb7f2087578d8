// One valid request for every route and socket event, with all optional fields.

import { randomUUID } from 'node:crypto';
import { extractCode } from '@hereabouts/dev/standIns/extractCode';
import { HOUR_MS } from '@hereabouts/shared';
import {
  CITY_CENTER,
  createPhoto,
  createPost,
  createQuestion,
  createUser,
} from './factories';
import { getTimestamp, requestAs, sentMails } from './testServer';
import { createUpdate } from './updateFactories';

/** The user's own position, which must never be stored, unlike a post's or a place's. */
export const VIEWER_POSITION = { lat: 41.9091234, lng: -87.6785432 };

const AREA = { ...VIEWER_POSITION, radius_km: 3 };
const SEARCH = { ...AREA, tab: 'today', time_zone: 'America/Chicago' };
const PLACE_FOLLOW = {
  target_type: 'place',
  place_name: 'Home',
  place_lat: CITY_CENTER.lat,
  place_lng: CITY_CENTER.lng,
  place_radius_m: 1_000,
};

/** Creates the rows that the requests refer to. `user` is authorized for all requests. */
export async function createScenario() {
  const user = await createUser({ role: 'moderator' });
  const neighbor = await createUser();
  const [ownPost, post, question, photo, follow] = await Promise.all([
    createPost({ author: user }),
    createPhoto(neighbor).then(({ id }) =>
      createPost({ author: neighbor, photo_ids: [id] })
    ),
    createQuestion({ author: user }),
    createPhoto(user, { category: 'lost_pet' }),
    requestAs(user).post('/follows').send(PLACE_FOLLOW),
    requestAs().post('/auth/codes').send({ email: user.email }),
  ]);
  const code = extractCode(sentMails.at(-1));
  const followId = follow.body.id;
  const update = await createUpdate(ownPost, { writer: user });
  return {
    user,
    neighbor,
    ownPost,
    post,
    update,
    question,
    photo,
    followId,
    code,
  };
}

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const createCursor = (...leadingKeys) =>
  encodeCursor([...leadingKeys, getTimestamp(), randomUUID()]);

const createContent = () => ({
  title: 'Seen on Damen',
  body: 'Near the park',
  starts_at: getTimestamp(),
  ends_at: getTimestamp(HOUR_MS),
});

const createMessage = () => ({
  id: randomUUID(),
  text: 'Open until two',
  ...VIEWER_POSITION,
});

export const ROUTE_REQUESTS = {
  'GET /health': () => ({}),
  'GET /about': () => ({}),
  'GET /p/:postId': ({ post }) => ({ params: { postId: post.id } }),
  'GET /posts/:postId/map': ({ post }) => ({ params: { postId: post.id } }),
  'GET /privacy': () => ({}),
  'GET /guidelines': () => ({}),
  'GET /delete-account': () => ({}),
  'POST /delete-account': ({ user }) => ({ body: { email: user.email } }),
  'POST /delete-account/confirm': ({ user, code }) => ({
    body: { email: user.email, code, confirmation: 'DELETE' },
  }),
  'GET /feed': () => ({
    query: {
      ...SEARCH,
      category: 'food_truck',
      cursor: createCursor('verified', 10),
    },
  }),
  'GET /map': () => ({
    query: { ...SEARCH, followed: true, h3_cell: '882664cac5fffff' },
  }),
  'GET /post-preview': () => ({
    query: { ...VIEWER_POSITION, category: 'food_truck', is_sensitive: true },
  }),
  'GET /alerts': () => ({ query: AREA }),
  'GET /city': () => ({ query: VIEWER_POSITION }),
  'GET /places': () => ({ query: { q: 'chicago, il', ...VIEWER_POSITION } }),
  'GET /geocode': () => ({ query: VIEWER_POSITION }),

  'POST /posts': () => ({
    body: {
      id: randomUUID(),
      category: 'lost_pet',
      details: { pet_name: 'Rex', last_seen_at: getTimestamp() },
      is_sensitive: true,
      photo_ids: [],
      ...createContent(),
      ...CITY_CENTER,
    },
  }),
  'GET /posts/:postId': ({ post }) => ({
    params: { postId: post.id },
    query: VIEWER_POSITION,
  }),
  'PATCH /posts/:postId': ({ ownPost }) => ({
    params: { postId: ownPost.id },
    body: { ...createContent(), details: { cuisine: 'Thai' } },
  }),
  'DELETE /posts/:postId': ({ ownPost }) => ({
    params: { postId: ownPost.id },
  }),
  'POST /posts/:postId/close': ({ ownPost }) => ({
    params: { postId: ownPost.id },
    body: { close_reason: 'departed' },
  }),
  'PUT /posts/:postId/vote': ({ post }) => ({
    params: { postId: post.id },
    body: { kind: 'confirm', ...VIEWER_POSITION },
  }),
  'POST /posts/:postId/updates': ({ post }) => ({
    params: { postId: post.id },
    body: createMessage(),
  }),
  'GET /posts/:postId/updates': ({ ownPost }) => ({
    params: { postId: ownPost.id },
    query: { cursor: createCursor() },
  }),
  'DELETE /updates/:updateId': ({ update }) => ({
    params: { updateId: update.id },
  }),
  'POST /photos': () => ({ fields: { id: randomUUID(), category: 'deal' } }),
  'GET /photos/:photoId/:variant': ({ post }) => ({
    params: { photoId: post.photos[0].id, variant: 'image' },
    query: { expires: 1, signature: 'expired-signature' },
  }),

  'GET /questions': () => ({ query: AREA }),
  'GET /question-preview': () => ({ query: VIEWER_POSITION }),
  'POST /questions': () => ({
    body: { ...createMessage(), lifetime_hours: 1 },
  }),
  'GET /questions/:questionId': ({ question }) => ({
    params: { questionId: question.id },
    query: { cursor: createCursor() },
  }),
  'POST /questions/:questionId/answers': ({ question }) => ({
    params: { questionId: question.id },
    body: createMessage(),
  }),
  'POST /questions/:questionId/close': ({ question }) => ({
    params: { questionId: question.id },
  }),

  'POST /auth/codes': ({ user }) => ({ body: { email: user.email } }),
  'POST /auth/sessions': ({ user, code }) => ({
    body: { email: user.email, code },
  }),
  'DELETE /auth/sessions/current': () => ({}),
  'DELETE /auth/sessions': () => ({}),
  'GET /auth/accounts/:userId': ({ neighbor }) => ({
    params: { userId: neighbor.id },
  }),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { handle: 'maple', notify_pulse: false } }),
  'POST /me/deletion': () => ({ body: { confirmation: 'DELETE' } }),
  'GET /me/posts': () => ({ query: { cursor: createCursor() } }),
  'GET /me/questions': () => ({ query: { cursor: createCursor() } }),
  'GET /me/answers': () => ({ query: { cursor: createCursor() } }),
  'GET /me/notifications': () => ({ query: { cursor: createCursor() } }),
  'POST /me/notifications/read': ({ post }) => ({
    body: { target_type: 'post', target_id: post.id },
  }),
  'PUT /me/device-token': () => ({
    body: { token: randomUUID(), platform: 'ios' },
  }),
  'GET /me/blocks': () => ({}),
  'PUT /me/blocks/:userId': ({ neighbor }) => ({
    params: { userId: neighbor.id },
  }),
  'DELETE /me/blocks/:userId': ({ neighbor }) => ({
    params: { userId: neighbor.id },
  }),

  'GET /follows': () => ({}),
  'POST /follows': () => ({ body: PLACE_FOLLOW }),
  'DELETE /follows/:followId': ({ followId }) => ({ params: { followId } }),
  'POST /reports': ({ post }) => ({
    body: { target_type: 'post', target_id: post.id, reason: 'spam' },
  }),
  'GET /moderation/queue': () => ({
    query: { status: 'open', cursor: createCursor() },
  }),
  'GET /moderation/accounts/:userId': ({ neighbor }) => ({
    params: { userId: neighbor.id },
  }),
  'GET /moderation/accounts/:userId/content': ({ neighbor }) => ({
    params: { userId: neighbor.id },
    query: { cursor: createCursor() },
  }),
  'POST /moderation/actions': ({ post }) => ({
    body: { target_type: 'post', target_id: post.id, action: 'hide' },
  }),
};

export const EVENT_PAYLOADS = {
  'room:join': ({ post }) => ({ room_id: post.room_id }),
  'room:leave': ({ post }) => ({ room_id: post.room_id }),
  'answer:new': ({ question }) => ({
    ...createMessage(),
    question_id: question.id,
  }),
  'question:close': ({ question }) => ({ question_id: question.id }),
};
