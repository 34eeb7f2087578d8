import { screen } from '@testing-library/react-native';
import { openCompose } from '../../__tests__/support/compose';
import { createUser } from '../../__tests__/support/factories';
import { createOwnAnswer, openProfile } from '../../__tests__/support/profile';
import {
  openThread,
  question,
  respondWithThread,
} from '../../__tests__/support/pulse';
import {
  api,
  pressControl,
  renderApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';
import { openPost } from '../../__tests__/support/updates';
import { getDraft } from '../../services/drafts/draftStore';

const HIDDEN_STATUS = { hidden_by: 'moderator', reasons: ['spam'] };

beforeEach(() =>
  api.onGet('/about').reply(200, { contact_email: 'help@example.org' })
);

describe.each([
  ['suspended', { suspended_until: '2026-07-01T00:00:00Z' }],
  ['banned', { is_banned: true }],
])('a %s user', (status, fields) => {
  it('sees the restriction and the contact address in place of Compose', async () => {
    await renderApp({ user: createUser(fields) });

    await openCompose();

    expect(screen.getByText(`Your account is ${status}`)).toBeOnTheScreen();
    expect(screen.getByText('help@example.org')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('sees the restriction in place of the update input', async () => {
    await openPost({ user: createUser(fields) });

    expect(screen.getByText(`Your account is ${status}`)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your update')).toBeNull();
  });

  it('sees the contact address and gets no draft after Post again', async () => {
    const user = createUser(fields);
    await openPost({ user, author: user });

    await pressControl('Post again');

    expect(screen.getByText('help@example.org')).toBeOnTheScreen();
    expect(getDraft().values.title).toBe('');
  });

  it('sees the restriction in place of "Follow a person"', async () => {
    await openProfile({ user: createUser(fields) });
    await pressControl(/^Following/);
    await pressControl('People', 'tab');

    await pressControl('Add a person');

    expect(screen.getByText(`Your account is ${status}`)).toBeOnTheScreen();
  });

  it('sees the contact address in Profile', async () => {
    await openProfile({ user: createUser(fields) });

    expect(screen.getByText(/write to help@example.org/)).toBeOnTheScreen();
  });

  it('sees a warning when user:updated arrives', async () => {
    const user = createUser();
    await renderApp({ user });

    await triggerEvent(() =>
      socketServer.publish(null, 'user:updated', { ...user, ...fields })
    );

    expect(
      screen.getByText(`A moderator ${status} your account.`)
    ).toBeOnTheScreen();
  });
});

describe('hidden_status', () => {
  it('shows the reason in the thread of a hidden question', async () => {
    api.onGet('/questions').reply(200, { questions: [question] });
    respondWithThread({ hidden_status: HIDDEN_STATUS });

    await openThread();

    expect(
      screen.getByText(
        'A moderator hid this question (spam). Only you can see it.'
      )
    ).toBeOnTheScreen();
  });

  it('shows the reason on a hidden answer in Profile', async () => {
    const answer = createOwnAnswer({
      is_hidden: true,
      hidden_status: HIDDEN_STATUS,
    });
    api
      .onGet('/me/answers')
      .reply(200, { answers: [answer], next_cursor: null });
    await openProfile();

    await pressControl('Answers', 'tab');

    expect(
      screen.getByText(
        'A moderator hid this answer (spam). Only you can see it.'
      )
    ).toBeOnTheScreen();
  });
});
