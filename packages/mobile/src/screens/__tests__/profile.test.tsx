import { DAY_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createErrorBody,
  createPost,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import { createOwnAnswer, openProfile } from '../../__tests__/support/profile';
import {
  api,
  listRequests,
  pressControl,
  typeText,
} from '../../__tests__/support/testApp';

function mockOwnPosts(posts) {
  api.onGet('/me/posts').reply(200, { posts, next_cursor: null });
}

async function openAnswers(answer) {
  api.onGet('/me/answers').reply(200, { answers: [answer], next_cursor: null });
  await openProfile();
  await pressControl('Answers', 'tab');
}

describe('own posts', () => {
  it.each([
    ['Ended', { state: 'expired' }],
    ['Sold out', { state: 'expired', close_reason: 'sold_out' }],
    ['Hidden', { state: 'hidden' }],
  ])('include one labeled %s', async (label, fields) => {
    const user = createUser();
    mockOwnPosts([createPost({ ...fields, author: user })]);

    await openProfile({ user });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('refresh when the tab regains focus', async () => {
    await openProfile();
    await pressControl(/^Feed/);
    mockOwnPosts([createPost({ title: 'Posted meanwhile' })]);

    await pressControl(/^Profile/);

    expect(screen.getByText('Posted meanwhile')).toBeOnTheScreen();
  });

  it('load on Retry after a failure', async () => {
    api.onGet('/me/posts').reply(500, createErrorBody('internal_error'));
    await openProfile();
    mockOwnPosts([createPost()]);

    await pressControl('Retry');

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });
});

describe('an own answer', () => {
  it('opens the question’s thread', async () => {
    const answer = createOwnAnswer();
    await openAnswers(answer);

    await pressControl(/About ten people/);

    expect(
      listRequests('get', `/questions/${answer.question_id}`)
    ).toHaveLength(1);
  });

  it('is not a button when question_text is null', async () => {
    await openAnswers(createOwnAnswer({ question_text: null }));

    expect(screen.getByText('About ten people')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /About ten people/ })
    ).toBeNull();
  });

  it('has the label "Hidden" when is_hidden is true', async () => {
    await openAnswers(createOwnAnswer({ is_hidden: true }));

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
  });
});

describe('changing the handle', () => {
  const user = createUser();

  beforeEach(async () => {
    await openProfile({ user });
    await pressControl('Change handle');
    await typeText('Handle', 'oak_runs');
  });

  it('shows the new handle in Profile', async () => {
    api.onPatch('/me').reply(200, { ...user, handle: 'oak_runs' });
    api.onGet('/me').reply(200, { ...user, handle: 'oak_runs' });

    await pressControl('Save');

    expect(screen.getByText('@oak_runs')).toBeOnTheScreen();
  });

  it('preserves the input and shows the error after handle_taken', async () => {
    api.onPatch('/me').reply(409, createErrorBody('handle_taken'));

    await pressControl('Save');

    expect(screen.getByDisplayValue('oak_runs')).toBeOnTheScreen();
    expect(
      screen.getByText('That handle is taken. Try another.')
    ).toBeOnTheScreen();
  });

  it('shows the discard dialog on Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('account states', () => {
  it('shows the suspension notice before suspended_until', async () => {
    await openProfile({
      user: createUser({ suspended_until: getTimestamp(30 * DAY_MS) }),
    });

    expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
  });

  it('shows no suspension notice after suspended_until', async () => {
    await openProfile({
      user: createUser({ suspended_until: getTimestamp(-1) }),
    });

    expect(screen.queryByText(/suspended your account/)).toBeNull();
  });

  it('hides the Moderation queue row from a member', async () => {
    await openProfile();

    expect(screen.queryByText('Moderation queue')).toBeNull();
  });

  it('opens the handle form for an account without a handle', async () => {
    await openProfile({ user: createUser({ handle: null }) });

    await pressControl('Pick a handle');

    expect(screen.getByLabelText('Handle')).toBeOnTheScreen();
  });

  it('shows the deletion link for an account without a handle', async () => {
    await openProfile({ user: createUser({ handle: null }) });

    await pressControl('Delete my data');

    expect(screen.getByText('Request deletion')).toBeOnTheScreen();
  });

  it('shows "Sign in" to a signed-out user', async () => {
    await openProfile({ user: null });

    await pressControl('Sign in');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('shows the contact address to a signed-out user', async () => {
    api.onGet('/about').reply(200, { contact_email: 'help@example.org' });
    await openProfile({ user: null });

    await pressControl('Contact and credits');

    expect(screen.getByText('help@example.org')).toBeOnTheScreen();
  });
});
