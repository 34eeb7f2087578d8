import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPost,
  createQuestion,
  createUsers,
  sendBlock,
  sendPlaceFollow,
} from '../../__tests__/support/factories';
import {
  baseUrl,
  dependencies,
  selectRows,
  waitForJobs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import {
  BLOCK_CASE,
  DELETION_CASE,
  REMOVAL_CASES,
} from '../../__tests__/support/visibilityCases';
import { notifyFollowers } from '../../services/notifications/notifyFollowers';
import {
  publishPostCreated,
  publishPostStarted,
  publishPostState,
  publishPostUpdated,
} from '../../services/posts/postEvents';
import { publishAnswerCreated } from '../../services/pulse/pulseEvents';

let viewer;
let author;

beforeEach(async () => {
  [viewer, author] = await createUsers(2);
});

function connectViewer({ room_id }) {
  return connectSocket(baseUrl, { user: viewer, roomIds: [room_id] });
}

describe.each([...REMOVAL_CASES, DELETION_CASE])(
  'a post that is %s',
  (_name, removeContent) => {
    it('is published as post:removed with an incremented revision', async () => {
      const post = await createPost({ author });
      const listener = await connectViewer(post);

      await removeContent({ author, type: 'post', content: post });

      expect(await listener.waitForEvent('post:removed')).toEqual({
        post_id: post.id,
        revision: 1,
      });
    });
  }
);

describe.each(REMOVAL_CASES)(
  'Pulse content that is %s',
  (_name, removeContent) => {
    it('is published as question:removed', async () => {
      const question = await createQuestion({ author });
      const listener = await connectViewer(question);

      await removeContent({ author, type: 'question', content: question });

      expect(await listener.waitForEvent('question:removed')).toEqual({
        question_id: question.id,
      });
    });

    it('is published as answer:removed', async () => {
      const question = await createQuestion();
      const answer = await createAnswer(question, { author });
      const listener = await connectViewer(question);

      await removeContent({ author, type: 'answer', content: answer });

      expect(await listener.waitForEvent('answer:removed')).toEqual({
        answer_id: answer.id,
        question_id: question.id,
      });
    });
  }
);

// Publishing follows the commit, so content can become invisible in between.
// The first event received must then be the one about the later, visible content.
describe.each([...REMOVAL_CASES, DELETION_CASE, BLOCK_CASE])(
  'a pending event about a post that is %s',
  (_name, removeContent) => {
    it.each([
      ['post:created', row => publishPostCreated(dependencies, row)],
      ['post:updated', row => publishPostUpdated(dependencies, row.id)],
      ['post:started', row => publishPostStarted(dependencies, row.id)],
      ['post:state', row => publishPostState(dependencies, row.id)],
      ['notification:created', row => notifyFollowers(dependencies, row.id)],
    ])('is not sent as %s', async (eventName, publishEvent) => {
      const post = await createPost({ author });
      const visiblePost = await createPost();
      const rows = await selectRows('posts');
      await waitForJobs();
      await sendPlaceFollow(viewer);
      await removeContent({ viewer, author, type: 'post', content: post });
      const listener = await connectViewer(post);

      for (const { id } of [post, visiblePost])
        await publishEvent(rows.find(row => row.id === id));

      expect(Object.values(await listener.waitForEvent(eventName))).toContain(
        visiblePost.id
      );
    });
  }
);

describe.each([...REMOVAL_CASES, BLOCK_CASE])(
  'a pending answer:created',
  (name, removeContent) => {
    it.each(['answer', 'question'])(
      `is not sent when its %s is ${name}`,
      async type => {
        const authors = { [type]: author };
        const question = await createQuestion({ author: authors.question });
        const answer = await createAnswer(question, { author: authors.answer });
        const visibleQuestion = await createQuestion();
        await removeContent({
          viewer,
          author,
          type,
          content: { question, answer }[type],
        });
        const listener = await connectSocket(baseUrl, {
          user: viewer,
          roomIds: [question.room_id, visibleQuestion.room_id],
        });

        await publishAnswerCreated(dependencies, answer.id);
        const visibleAnswer = await createAnswer(visibleQuestion);

        expect(await listener.waitForEvent('answer:created')).toEqual(
          visibleAnswer
        );
      }
    );
  }
);

describe('a block made while the socket is open', () => {
  it('suppresses post:created for the next post of the blocked author', async () => {
    const listener = await connectViewer(await createPost());
    await sendBlock(viewer, author);

    await createPost({ author });
    const visiblePost = await createPost();

    expect((await listener.waitForEvent('post:created')).id).toBe(
      visiblePost.id
    );
  });
});
