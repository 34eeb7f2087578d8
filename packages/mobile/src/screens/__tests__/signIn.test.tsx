import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createErrorBody,
  createFeed,
  createPost,
  createUser,
} from '../../__tests__/support/factories';
import {
  api,
  deferResponses,
  device,
  expireSession,
  listRequests,
  pressControl,
  renderApp,
  setAppState,
  socketServer,
  typeText,
} from '../../__tests__/support/testApp';

const post = createPost();
const voteUrl = `/posts/${post.id}/vote`;

beforeEach(() => {
  api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
  api.onPost('/auth/codes').reply(204);
  api.onPut(voteUrl).reply(200, {
    ...post,
    confirm_count: 1,
    viewer_vote: 'confirm',
    revision: 1,
  });
});

function acceptCodeAs(user) {
  api.onPost('/auth/sessions').reply(200, { token: 'new-token', user });
  api.onGet('/me').reply(200, user);
}

async function submitEmail(email = 'resident@example.org') {
  await renderApp({ user: null });
  await pressControl(/^Confirm, 0,/);
  await typeText('E-mail address', email);
  await pressControl('Send code');
}

async function submitCode(code = '123456') {
  await submitEmail();
  await typeText('Code', code);
  await pressControl('Sign in');
}

describe('the e-mail step', () => {
  it('shows a field error for a malformed address', async () => {
    await submitEmail('resident');

    expect(
      screen.getByText('Enter an e-mail address like name@example.org')
    ).toBeOnTheScreen();
  });

  it('shows "Try again in 20 min" for a 429 with Retry-After: 1200', async () => {
    api
      .onPost('/auth/codes')
      .reply(429, createErrorBody('rate_limited'), { 'retry-after': '1200' });

    await submitEmail();

    expect(screen.getByText(/Try again in 20 min/)).toBeOnTheScreen();
  });

  it('shows a generic error for a 502 without an API error body', async () => {
    api.onPost('/auth/codes').reply(502, { error: 'Bad Gateway' });

    await submitEmail();

    expect(screen.getByText(/can’t do that right now/)).toBeOnTheScreen();
  });

  it('retries once after a timeout', async () => {
    api.onPost('/auth/codes').timeout();

    await submitEmail();

    expect(listRequests('post', '/auth/codes')).toHaveLength(2);
  });

  it('opens the code step through “I already have a code” after a 503', async () => {
    api
      .onPost('/auth/codes')
      .reply(503, createErrorBody('service_unavailable'));
    await submitEmail();

    await pressControl('I already have a code');

    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });

  it('keeps the address after a failure', async () => {
    api.onPost('/auth/codes').networkError();

    await submitEmail();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'resident@example.org'
    );
  });
});

describe('the code step', () => {
  it('accepts a code pasted with a space', async () => {
    await submitCode('123 456');

    expect(listRequests('post', '/auth/sessions')[0].body.code).toBe('123456');
  });

  it('shows the recipient without its +tag', async () => {
    await submitEmail('resident+app@example.org');

    expect(screen.getByText(/code to resident@example.org/)).toBeOnTheScreen();
  });

  it('shows the error for invalid_code', async () => {
    api.onPost('/auth/sessions').reply(400, createErrorBody('invalid_code'));

    await submitCode();

    expect(
      screen.getByText('That code is wrong or has expired.')
    ).toBeOnTheScreen();
  });

  it('announces a wrong code to a screen reader', async () => {
    api.onPost('/auth/sessions').reply(400, createErrorBody('invalid_code'));
    AccessibilityInfo.announceForAccessibility.mockClear();

    await submitCode();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'That code is wrong or has expired.'
    );
  });

  it('does not retry a single-use code after a timeout', async () => {
    api.onPost('/auth/sessions').timeout();

    await submitCode();

    expect(listRequests('post', '/auth/sessions')).toHaveLength(1);
  });

  it('resumes the vote with the new token', async () => {
    acceptCodeAs(createUser());

    await submitCode();

    expect(listRequests('put', voteUrl)).toMatchObject([
      { headers: { Authorization: 'Bearer new-token' } },
    ]);
  });

  it('reconnects the socket with the new token', async () => {
    acceptCodeAs(createUser());

    await submitCode();

    expect(
      socketServer.listConnectedSockets().map(socket => socket.token)
    ).toEqual(['new-token']);
  });
});

describe('the handle step', () => {
  const user = createUser({ handle: null });

  async function submitHandle() {
    acceptCodeAs(user);
    await submitCode();
    await typeText('Handle', 'maple');
    await pressControl('Continue');
  }

  it('shows the error for handle_taken', async () => {
    api.onPatch('/me').reply(409, createErrorBody('handle_taken'));

    await submitHandle();

    expect(
      screen.getByText('That handle is taken. Try another.')
    ).toBeOnTheScreen();
  });

  it('shows the server’s message for the handle field', async () => {
    const fields = { handle: 'That handle is reserved.' };
    api
      .onPatch('/me')
      .reply(400, { error: { code: 'validation_failed', fields } });

    await submitHandle();

    expect(screen.getByText('That handle is reserved.')).toBeOnTheScreen();
  });

  it('resumes the vote once the handle is saved', async () => {
    api.onPatch('/me').reply(200, { ...user, handle: 'maple' });

    await submitHandle();

    expect(
      screen.getByRole('button', { name: /^Confirmed, 1,/ })
    ).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    api.onPut(voteUrl).reply(401, createErrorBody('unauthenticated'));
    await renderApp();
    await pressControl(/^Confirm, 0,/);
  });

  it('removes the token from the keychain', async () => {
    expect(await device.tokenStorage.loadToken()).toBeNull();
  });

  it('opens sign-in on the next vote', async () => {
    await pressControl(/^Confirm, 0,/);

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  const votedPost = { ...post, viewer_vote: 'confirm', revision: 1 };

  it('discards a vote response that arrives after a 401', async () => {
    const respond = deferResponses(api.onPut(voteUrl));
    await renderApp();
    await pressControl(/^Confirm, 0,/);
    await expireSession();

    await respond(200, votedPost);

    expect(screen.queryByText('Confirmed')).toBeNull();
  });

  it('stores no post with the account’s vote under account/signed-out', async () => {
    acceptCodeAs(createUser());
    await submitEmail();
    api
      .onGet('/feed')
      .reply(({ headers }) =>
        headers.Authorization
          ? [200, createFeed({ posts: [votedPost] })]
          : [503]
      );
    await typeText('Code', '123456');
    await pressControl('Sign in');

    await expireSession();
    await setAppState('background');

    expect(await AsyncStorage.getItem('account/signed-out/posts')).toBe('[]');
  });
});
