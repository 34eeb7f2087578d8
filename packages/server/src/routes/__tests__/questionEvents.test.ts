import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createQuestion,
  createUser,
  createUsers,
  fetchQuestions,
  moderateContent,
  offsetNorth,
  sendBlock,
  sendQuestionClose,
} from '../../__tests__/support/factories';
import { baseUrl } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

async function joinAreaRooms(user = null) {
  const { body } = await fetchQuestions();
  return connectSocket(baseUrl, { user, roomIds: body.room_ids });
}

describe('a socket in the room_ids of GET /questions', () => {
  it('receives question:created for a question 2.8 km away', async () => {
    const listener = await joinAreaRooms();

    const question = await createQuestion({
      position: offsetNorth(CITY_CENTER, 2_800),
    });

    expect(await listener.waitForEvent('question:created')).toEqual(question);
  });

  it('does not receive the question of a blocked user', async () => {
    const [viewer, author] = await createUsers(2);
    await sendBlock(viewer, author);
    const listener = await joinAreaRooms(viewer);

    await createQuestion({ author });
    const visibleQuestion = await createQuestion();

    expect(await listener.waitForEvent('question:created')).toEqual(
      visibleQuestion
    );
  });

  it('receives question:closed when the asker closes it', async () => {
    const author = await createUser();
    const question = await createQuestion({ author });
    const listener = await joinAreaRooms();

    await sendQuestionClose(author, question);

    expect(await listener.waitForEvent('question:closed')).toMatchObject({
      question_id: question.id,
    });
  });

  it('receives question:removed when a moderator hides it', async () => {
    const question = await createQuestion();
    const listener = await joinAreaRooms();

    await moderateContent('hide', 'question', question);

    expect(await listener.waitForEvent('question:removed')).toEqual({
      question_id: question.id,
    });
  });

  it('receives question:created when a moderator restores it', async () => {
    const question = await createQuestion();
    await moderateContent('hide', 'question', question);
    const listener = await joinAreaRooms();

    await moderateContent('restore', 'question', question);

    expect(await listener.waitForEvent('question:created')).toEqual(question);
  });
});
