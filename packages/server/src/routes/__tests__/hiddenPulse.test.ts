import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createQuestion,
  createReports,
  createUser,
  fetchThread,
  moderateContent,
  sendQuestion,
} from '../../__tests__/support/factories';
import { requestAs } from '../../__tests__/support/testServer';

describe('a hidden question', () => {
  it('is returned to its author with hidden_status', async () => {
    const author = await createUser();
    const question = await createQuestion({ author });
    await createReports('question', question, 3);

    const response = await fetchThread(author, question);

    expect(response.body.hidden_status).toEqual({
      hidden_by: 'reports',
      reasons: ['spam'],
    });
  });

  it('does not count against the limit of 3 open questions', async () => {
    const author = await createUser();
    await createQuestion({ author });
    await createQuestion({ author });
    await moderateContent('hide', 'question', await createQuestion({ author }));

    expect((await sendQuestion(author)).status).toBe(201);
  });
});

describe('a hidden answer', () => {
  it('is listed for its author with hidden_status', async () => {
    const author = await createUser();
    const answer = await createAnswer(await createQuestion(), { author });
    await createReports('answer', answer, 1);
    await moderateContent('hide', 'answer', answer);

    const response = await requestAs(author).get('/me/answers');

    expect(response.body.answers[0].hidden_status).toEqual({
      hidden_by: 'moderator',
      reasons: ['spam'],
    });
  });
});
