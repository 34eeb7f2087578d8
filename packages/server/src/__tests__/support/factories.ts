// Test data. create* functions return the stored resource; send* and fetch*
// functions return the HTTP response.

import { randomUUID } from 'node:crypto';
import { offsetPosition } from '@hereabouts/shared';
import { issueSessionToken } from '../../services/auth/sessions';
import { dependencies, requestAs, waitForJobs } from './testServer';

export const CITY_CENTER = { lat: 41.908, lng: -87.677 };

let userCount = 0;

export function offsetNorth(position, distanceM) {
  return offsetPosition(position, distanceM, 0);
}

export async function createUser(columns = {}) {
  userCount += 1;
  const user = await dependencies.database
    .insertInto('users')
    .values({
      email: `user${userCount}@example.org`,
      handle: `user_${userCount}`,
      created_at: dependencies.clock.getNow(),
      ...columns,
    })
    .returning(['id', 'email', 'handle'])
    .executeTakeFirstOrThrow();
  return { ...user, token: await issueSessionToken(dependencies, user.id) };
}

export function sendPost(author, { position = CITY_CENTER, ...fields } = {}) {
  return requestAs(author)
    .post('/posts')
    .send({
      id: randomUUID(),
      category: 'food_truck',
      title: 'Tacos on Damen',
      ...position,
      ...fields,
    });
}

export async function createPost({ author = null, ...fields } = {}) {
  const response = await sendPost(
    author ?? (await createUser()),
    fields
  ).expect(201);
  return response.body;
}

export function fetchPost(viewer, post, position = {}) {
  return requestAs(viewer).get(`/posts/${post.id}`).query(position);
}

export function sendVote(
  voter,
  post,
  { kind = 'confirm', position = CITY_CENTER } = {}
) {
  return requestAs(voter)
    .put(`/posts/${post.id}/vote`)
    .send({ kind, ...position });
}

/** Casts `count` votes from new users at the display position of `post`. */
export async function createVotes(post, kind, count) {
  const position = { lat: post.display_lat, lng: post.display_lng };
  for (let index = 0; index < count; index++) {
    await sendVote(await createUser(), post, { kind, position }).expect(200);
  }
}

function searchArea(path, { viewer = null, position = CITY_CENTER, ...query }) {
  return requestAs(viewer)
    .get(path)
    .query({
      ...position,
      radius_km: 3,
      tab: 'now',
      time_zone: 'America/Chicago',
      ...query,
    });
}

export function fetchFeed(options = {}) {
  return searchArea('/feed', options);
}

export function fetchMap(options = {}) {
  return searchArea('/map', options);
}

export async function listFeedTitles(options = {}) {
  const response = await fetchFeed(options).expect(200);
  return response.body.posts.map(post => post.title);
}

export function sendPhoto(
  owner,
  { bytes = Buffer.from('photo bytes'), fileName = 'photo.jpg', ...fields } = {}
) {
  return requestAs(owner)
    .post('/photos')
    .field({ category: 'food_truck', ...fields })
    .attach('photo', bytes, fileName);
}

export async function createPhoto(owner, options = {}) {
  const response = await sendPhoto(owner, options).expect(201);
  return response.body;
}

export function sendQuestion(
  author,
  { position = CITY_CENTER, ...fields } = {}
) {
  return requestAs(author)
    .post('/questions')
    .send({
      id: randomUUID(),
      text: 'Is the market open?',
      lifetime_hours: 1,
      ...position,
      ...fields,
    });
}

export async function createQuestion({ author = null, ...fields } = {}) {
  const response = await sendQuestion(
    author ?? (await createUser()),
    fields
  ).expect(201);
  return response.body;
}

export function sendAnswer(
  author,
  question,
  { position = CITY_CENTER, ...fields } = {}
) {
  return requestAs(author)
    .post(`/questions/${question.id}/answers`)
    .send({
      id: randomUUID(),
      text: 'Yes, until two.',
      ...position,
      ...fields,
    });
}

export async function createAnswer(
  question,
  { author = null, ...fields } = {}
) {
  const response = await sendAnswer(
    author ?? (await createUser()),
    question,
    fields
  ).expect(201);
  return response.body;
}

/** Applies `action` to content or an account as a new moderator. */
export async function moderateContent(action, targetType, target) {
  const moderator = await createUser({ role: 'moderator' });
  await sendModerationAction(moderator, action, targetType, target).expect(204);
}

export function createUsers(count, columns = {}) {
  return Promise.all(Array.from({ length: count }, () => createUser(columns)));
}

export function sendPostEdit(author, post, changes) {
  return requestAs(author).patch(`/posts/${post.id}`).send(changes);
}

export function sendPostClose(author, post, closeReason = 'departed') {
  return requestAs(author)
    .post(`/posts/${post.id}/close`)
    .send({ close_reason: closeReason });
}

export function sendPostDeletion(author, post) {
  return requestAs(author).delete(`/posts/${post.id}`);
}

export function fetchPostPreview({
  viewer = null,
  position = CITY_CENTER,
  ...query
} = {}) {
  return requestAs(viewer)
    .get('/post-preview')
    .query({ category: 'food_truck', ...position, ...query });
}

export function fetchQuestions({ viewer = null, position = CITY_CENTER } = {}) {
  return requestAs(viewer)
    .get('/questions')
    .query({ ...position, radius_km: 3 });
}

export function fetchThread(viewer, question) {
  return requestAs(viewer).get(`/questions/${question.id}`);
}

export function sendQuestionClose(author, question) {
  return requestAs(author).post(`/questions/${question.id}/close`);
}

export function sendTopicFollow(user, topic = 'food_truck') {
  return requestAs(user).post('/follows').send({ target_type: 'topic', topic });
}

export function sendPersonFollow(user, person) {
  return requestAs(user)
    .post('/follows')
    .send({ target_type: 'person', person_id: person.id });
}

export function sendPlaceFollow(
  user,
  { position = CITY_CENTER, ...fields } = {}
) {
  return requestAs(user)
    .post('/follows')
    .send({
      target_type: 'place',
      place_name: 'Home',
      place_lat: position.lat,
      place_lng: position.lng,
      place_radius_m: 1_000,
      ...fields,
    });
}

/** Lists the notifications of `user` after all pending jobs have run. */
export async function listNotifications(user) {
  await waitForJobs();
  const response = await requestAs(user).get('/me/notifications').expect(200);
  return response.body.notifications;
}

export function sendBlock(blocker, blockedUser) {
  return requestAs(blocker).put(`/me/blocks/${blockedUser.id}`);
}

export function sendAccountDeletion(user, confirmation = 'DELETE') {
  return requestAs(user).post('/me/deletion').send({ confirmation });
}

export function sendReport(reporter, targetType, target, reason = 'spam') {
  return requestAs(reporter)
    .post('/reports')
    .send({ target_type: targetType, target_id: target.id, reason });
}

/** Reports `target` as spam from `count` new users, and returns those users. */
export async function createReports(targetType, target, count) {
  const reporters = await createUsers(count);
  for (const reporter of reporters)
    await sendReport(reporter, targetType, target).expect(204);
  return reporters;
}

export function sendModerationAction(
  moderator,
  action,
  targetType,
  target,
  fields = {}
) {
  return requestAs(moderator)
    .post('/moderation/actions')
    .send({ target_type: targetType, target_id: target.id, action, ...fields });
}

export async function listQueueItems(status = 'open') {
  const response = await requestAs(await createUser({ role: 'moderator' }))
    .get('/moderation/queue')
    .query({ status })
    .expect(200);
  return response.body.items;
}

/** Sends a request 3 times concurrently, then once more. */
export async function sendRepeatedly(sendRequest) {
  const responses = await Promise.all([
    sendRequest(),
    sendRequest(),
    sendRequest(),
  ]);
  return [...responses, await sendRequest()];
}
