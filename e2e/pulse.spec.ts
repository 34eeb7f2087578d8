import { expect, offsetNorth, test } from './support/fixtures';
import {
  getButton,
  getCard,
  getEmptyFeedTitle,
  getText,
  openTab,
} from './support/locators';

async function openThread(page) {
  await openTab(page, 'Pulse');
  await getButton(page, /How long is the line/).click();
  await getText(page, 'Live').waitFor();
  return page;
}

test('an answer from 0.5 km away appears live for the asker', async ({
  api,
  area,
  openApp,
}) => {
  const asker = await api.createUser();
  await api.createQuestion(asker);
  const askerPage = await openThread(await openApp({ user: asker }));
  const neighborPage = await openThread(
    await openApp({
      user: await api.createUser(),
      position: offsetNorth(area, 500),
    })
  );

  await neighborPage
    .getByRole('textbox', { name: 'Your answer' })
    .fill('About ten people.');
  await getButton(neighborPage, 'Send answer').click();

  // Under the 10 s polling interval, so only the socket can have delivered it.
  await expect(getText(askerPage, 'About ten people.')).toBeVisible({
    timeout: 3_000,
  });
});

test('a question at the user’s position is counted live on the Pulse tab', async ({
  api,
  openApp,
}) => {
  const asker = await api.createUser();
  const page = await openApp({ user: await api.createUser() });
  await getEmptyFeedTitle(page).waitFor();

  await api.createQuestion(asker);

  // Under the 10 s polling interval, so only the socket can have delivered it.
  await expect(
    page.getByRole('tab', { name: 'Pulse, 1 to answer' })
  ).toBeVisible({ timeout: 5_000 });
});

test('a thread 3 km away shows "Get closer to answer" and no input', async ({
  api,
  openApp,
}) => {
  const question = await api.createQuestion(await api.createUser());

  const page = await openThread(
    await openApp({
      user: await api.createUser(),
      position: offsetNorth(question, 2_990),
    })
  );

  await expect(getText(page, 'Get closer to answer')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeHidden();
});

test('a City pulse cell outside the radius opens its feed', async ({
  api,
  area,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser(), {
    position: offsetNorth(area, 4_000),
  });
  const page = await openApp();

  await openTab(page, 'City');
  await page.getByTestId('city-cell').click();

  await getText(page, 'Area from City pulse').waitFor();
  await expect(getCard(page, post)).toBeVisible();
});
