import { beforeEach, describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createAnswer,
  createPost,
  createQuestion,
  createUsers,
  fetchFeed,
  fetchMap,
  fetchPost,
  fetchPostPreview,
  fetchQuestions,
  fetchThread,
  offsetNorth,
  sendAnswer,
  sendPlaceFollow,
  sendVote,
} from '../../__tests__/support/factories';
import { requestAs, waitForJobs } from '../../__tests__/support/testServer';
import {
  BLOCK_CASE,
  DELETION_CASE,
  REMOVAL_CASES,
} from '../../__tests__/support/visibilityCases';
import { findCell } from '../../services/places/cells';

const MARKER = 'Marker text';

let viewer;
let author;

beforeEach(async () => {
  [viewer, author] = await createUsers(2);
});

async function fetchNotifications() {
  await waitForJobs();
  return requestAs(viewer).get('/me/notifications');
}

describe.each([...REMOVAL_CASES, DELETION_CASE, BLOCK_CASE])(
  'a post that is %s',
  (_name, removeContent) => {
    it.each([
      ['the feed', () => fetchFeed({ viewer })],
      ['the Followed feed', () => fetchFeed({ viewer, followed: true })],
      [
        'the feed of its cell',
        () => fetchFeed({ viewer, h3_cell: findCell(CITY_CENTER, 8) }),
      ],
      [
        'the nearest posts',
        () => fetchFeed({ viewer, position: offsetNorth(CITY_CENTER, 50_000) }),
      ],
      ['the map', () => fetchMap({ viewer })],
      ['post detail', post => fetchPost(viewer, post)],
      ['the post preview', () => fetchPostPreview({ viewer })],
      ['the response to a vote', post => sendVote(viewer, post)],
      ['notifications', fetchNotifications],
    ])('is omitted from %s', async (_path, fetchPath) => {
      await sendPlaceFollow(viewer);
      const post = await createPost({ author });
      expect((await fetchPath(post)).text).toContain(`"${post.id}"`);

      await removeContent({ viewer, author, type: 'post', content: post });

      const response = await fetchPath(post);
      expect(response.status).toBeOneOf([200, 404]);
      expect(response.text).not.toContain(`"${post.id}"`);
    });
  }
);

describe.each([...REMOVAL_CASES, BLOCK_CASE])(
  'a question that is %s',
  (_name, removeContent) => {
    it.each([
      ['the Pulse list', () => fetchQuestions({ viewer })],
      ['its thread', question => fetchThread(viewer, question)],
      [
        'the own answers of the viewer',
        () => requestAs(viewer).get('/me/answers'),
      ],
    ])('is omitted from %s', async (_path, fetchPath) => {
      const question = await createQuestion({ author, text: MARKER });
      await createAnswer(question, { author: viewer });
      expect((await fetchPath(question)).text).toContain(MARKER);

      await removeContent({
        viewer,
        author,
        type: 'question',
        content: question,
      });

      const response = await fetchPath(question);
      expect(response.status).toBeOneOf([200, 404]);
      expect(response.text).not.toContain(MARKER);
    });

    it('responds to an answer with 404', async () => {
      const question = await createQuestion({ author });

      await removeContent({
        viewer,
        author,
        type: 'question',
        content: question,
      });

      expect((await sendAnswer(viewer, question)).status).toBe(404);
    });
  }
);

describe.each([...REMOVAL_CASES, BLOCK_CASE])(
  'an answer that is %s',
  (_name, removeContent) => {
    let question;
    let otherAnswer;

    beforeEach(async () => {
      question = await createQuestion({ author: viewer });
      otherAnswer = await createAnswer(question, { text: 'Other answer' });
      const answer = await createAnswer(question, { author });
      await waitForJobs();
      await removeContent({ viewer, author, type: 'answer', content: answer });
    });

    it('is omitted from its thread', async () => {
      expect((await fetchThread(viewer, question)).body).toMatchObject({
        answers: [otherAnswer],
        answer_count: 1,
      });
    });

    it('is omitted from answer_count in GET /questions', async () => {
      expect((await fetchQuestions({ viewer })).body.questions).toMatchObject([
        { answer_count: 1 },
      ]);
    });

    it('is omitted from notifications', async () => {
      expect((await fetchNotifications()).body).toMatchObject({
        notifications: [{ body: 'Other answer' }],
        unread_count: 1,
      });
    });
  }
);
