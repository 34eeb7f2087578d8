import { expect, offsetNorth, test } from './support/fixtures';
import { getButton, getCard, getText } from './support/locators';

async function openDetail(page, post) {
  await getText(getCard(page, post), post.title).click();
  await getText(page, 'No updates yet.').waitFor();
  return page;
}

function createPetPost(api, author, reportType) {
  return api.createPost(author, {
    category: 'lost_pet',
    title: 'Beagle in a green harness',
    details: { report_type: reportType },
  });
}

test('a one-tap update appears live for the author', async ({
  api,
  area,
  openApp,
}) => {
  const author = await api.createUser();
  const post = await api.createPost(author);
  const authorPage = await openDetail(await openApp({ user: author }), post);
  const neighborPage = await openDetail(
    await openApp({
      user: await api.createUser(),
      position: offsetNorth(area, 500),
    }),
    post
  );

  await getButton(neighborPage, 'Add update: Long line').click();

  await expect(
    getText(authorPage.getByTestId(/^update-/), 'Long line')
  ).toBeVisible();
});

test.describe('a sighting', () => {
  let owner;
  let post;

  test.beforeEach(async ({ api }) => {
    owner = await api.createUser();
    post = await createPetPost(api, owner, 'lost');
  });

  async function sendSighting(page) {
    await openDetail(page, post);
    await getButton(page, 'I saw this pet').click();
    await page
      .getByRole('textbox', { name: 'What you saw' })
      .fill('Under the porch');
    await getButton(page, 'Send to the owner').click();
  }

  test('appears with its text and marker on the owner’s map', async ({
    api,
    openApp,
  }) => {
    const page = await openDetail(await openApp({ user: owner }), post);
    await getButton(page, /^Sightings/).click();

    await sendSighting(await openApp({ user: await api.createUser() }));

    await expect(getText(page, 'Under the porch')).toBeVisible();
    await expect(page.getByLabel('Sighting 1')).toBeVisible();
  });

  test('is redacted for a signed-out viewer', async ({ api, openApp }) => {
    const page = await openDetail(await openApp(), post);

    await sendSighting(await openApp({ user: await api.createUser() }));

    await expect(getText(page, 'Sighting reported')).toBeVisible();
    await expect(getText(page, 'Under the porch')).toBeHidden();
  });
});

test('a claim shows the finder a link to its contact', async ({
  api,
  openApp,
}) => {
  const finder = await api.createUser();
  const post = await createPetPost(api, finder, 'found');
  const finderPage = await openDetail(await openApp({ user: finder }), post);
  const ownerPage = await openDetail(
    await openApp({ user: await api.createUser() }),
    post
  );

  await getButton(ownerPage, 'This is my pet').click();
  await ownerPage
    .getByRole('textbox', { name: 'Your contact' })
    .fill('Jo, 312-555-0177');
  await getButton(ownerPage, 'Send to the finder').click();

  await expect(
    finderPage.getByRole('link', { name: '312-555-0177' })
  ).toBeVisible();
});

test('a confirmation shows its age without changing the card’s height', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  const card = getCard(await openApp(), post);
  const { height } = await card.boundingBox();

  await api.createVotes(post, 'confirm', 1);

  await expect(getText(card, 'Confirmed just now')).toBeVisible();
  expect((await card.boundingBox()).height).toBe(height);
});

test('2 disputes after 6 confirmations show a warning on a verified card', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  await api.createVotes(post, 'confirm', 6);
  const card = getCard(await openApp(), post);

  await api.createVotes(post, 'dispute', 2);

  await expect(
    getText(card, '2 recent disputes. This may be out of date.')
  ).toBeVisible();
  await expect(getText(card, 'Verified')).toBeVisible();
});
