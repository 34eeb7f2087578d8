import { updateDevice } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getEmptyFeedTitle,
  getText,
  openTab,
} from './support/locators';

const SAFETY_POST = {
  category: 'safety',
  title: 'Wire down across an alley',
  body: 'Keep clear of the garage.',
};

async function openEmptyFeed(openApp, options) {
  const page = await openApp(options);
  await getEmptyFeedTitle(page).waitFor();
  return page;
}

test('a safety post alerts a signed-out user on another tab, and the alert opens it', async ({
  api,
  openApp,
}) => {
  const page = await openEmptyFeed(openApp);
  await openTab(page, 'Profile');

  await api.createPost(await api.createUser(), SAFETY_POST);
  await page.getByTestId('system-banner').click();

  await expect(getText(page, 'Keep clear of the garage.')).toBeVisible();
});

test('a followed topic’s post created while offline is listed after reconnecting', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  await api.sendRequest('POST', '/follows', {
    user,
    data: { target_type: 'topic', topic: 'deal' },
  });
  const page = await openEmptyFeed(openApp, { user });
  await updateDevice(page, { isOffline: true });
  await getText(page, 'Offline, showing last update').waitFor();
  await api.createPost(await api.createUser(), {
    category: 'deal',
    title: 'Free coffee',
  });

  await updateDevice(page, { isOffline: false });
  await openTab(page, 'Profile, 1 unread');
  await getButton(page, /^Notifications/).click();

  await expect(
    getButton(page, /^Unread, New nearby in Deal, Free coffee/)
  ).toBeVisible();
});

test('the notification of the 20th answer scrolls its thread to that answer', async ({
  api,
  area,
  openApp,
}) => {
  const asker = await api.createUser();
  const neighbor = await api.createUser();
  const question = await api.createQuestion(asker);
  for (let number = 1; number <= 20; number++) {
    await api.sendRequest('POST', `/questions/${question.id}/answers`, {
      user: neighbor,
      data: { id: crypto.randomUUID(), text: `Answer ${number}`, ...area },
    });
  }
  const page = await openApp({ user: asker });
  await openTab(page, 'Profile, 20 unread');
  await getButton(page, /^Notifications/).click();

  await getButton(page, /, Answer 20,/).click();

  await getText(page, 'Live').waitFor();
  await expect(getText(page, 'Answer 20')).toBeInViewport();
});
