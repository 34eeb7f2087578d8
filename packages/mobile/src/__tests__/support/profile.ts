// Factories and navigation for tests of Profile and its subscreens.

import { fireEvent, screen, within } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createAuthor, getTimestamp } from './factories';
import { advanceTime, api, pressControl, renderApp, typeText } from './testApp';

beforeEach(() => {
  api.onGet('/me/posts').reply(200, { posts: [], next_cursor: null });
  api.onGet('/me/answers').reply(200, { answers: [], next_cursor: null });
});

export function createOwnAnswer(fields = {}) {
  return {
    id: createUuid(),
    question_id: createUuid(),
    author: createAuthor(),
    text: 'About ten people',
    question_text: 'How long is the line?',
    is_hidden: false,
    created_at: getTimestamp(),
    ...fields,
  };
}

export function createNotification(fields = {}) {
  return {
    id: createUuid(),
    kind: 'follow',
    title: 'New post from @north_ave',
    body: 'Tacos on Damen',
    target_type: 'post',
    target_id: createUuid(),
    is_read: false,
    created_at: getTimestamp(),
    ...fields,
  };
}

export async function openProfile(appOptions) {
  await renderApp(appOptions);
  await pressControl(/^Profile/);
}

/** Presses `buttonName` inside the sheet `title`, since the screen may have one too. */
export async function confirmSheet(title, buttonName) {
  fireEvent.press(
    within(screen.getByLabelText(title)).getByRole('button', {
      name: buttonName,
    })
  );
  await advanceTime();
}

export async function openSettings(appOptions) {
  await openProfile(appOptions);
  await pressControl('Settings');
}

export async function signOut() {
  await pressControl('Sign out');
  await confirmSheet('Sign out?', 'Sign out');
}

/** Completes the open SignInScreen. */
export async function signInAs(account) {
  api.onPost('/auth/codes').reply(204);
  api
    .onPost('/auth/sessions')
    .reply(201, { token: 'new-token', user: account });
  api.onGet('/me').reply(200, account);
  await typeText('E-mail address', 'resident@example.org');
  await pressControl('Send code');
  await typeText('Code', '123456');
  await pressControl('Sign in');
}
