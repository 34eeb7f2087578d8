import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getCard,
  getEmptyFeedTitle,
  getText,
} from './support/locators';

function createGeotaggedJpeg() {
  return sharp({
    create: { width: 800, height: 600, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 29/1' } })
    .jpeg()
    .toBuffer();
}

async function fillPost(page, category, title) {
  await getEmptyFeedTitle(page).waitFor();
  await getButton(page, 'Post').click();
  await page.getByRole('radio', { name: category }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

async function addPhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'sale.jpg', mimeType: 'image/jpeg', buffer });
}

/** Resolves with the stored post, once its detail is open. */
async function submitPost(page) {
  const response = page.waitForResponse('**/api/posts');
  await getButton(page, 'Post').click();
  await getButton(page, 'Close post').waitFor();
  return (await response).json();
}

test.describe('a garage sale with a photo', () => {
  async function postGarageSale(page) {
    await fillPost(page, 'Garage sale', 'Moving sale');
    await addPhoto(page, await createGeotaggedJpeg());
    return submitPost(page);
  }

  test('appears in the feed at 0.0 km as Unverified', async ({
    api,
    openApp,
  }) => {
    const page = await openApp({ user: await api.createUser() });

    const post = await postGarageSale(page);
    await getButton(page, 'Back').click();

    await expect(getCard(page, post)).toContainText(/Unverified.*0\.0\skm/);
  });

  test('serves its photo without EXIF', async ({ api, openApp, request }) => {
    const post = await postGarageSale(
      await openApp({ user: await api.createUser() })
    );

    const download = await request.get(`/api${post.photos[0].url}`);

    const { format, exif } = await sharp(await download.body()).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  });
});

for (const category of [
  'Food truck',
  'Traffic',
  'Safety',
  'Lost pet',
  'Garage sale',
  'Pop-up',
  'Deal',
  'Event',
  'Other',
]) {
  test(`publishing in the category ${category} opens the detail`, async ({
    api,
    openApp,
  }) => {
    const page = await openApp({ user: await api.createUser() });
    await fillPost(page, category, 'First title');

    await submitPost(page);

    await expect(
      page.getByRole('heading', { name: 'First title' })
    ).toBeVisible();
  });
}

test.describe('a published food truck post', () => {
  let page;

  test.beforeEach(async ({ api, openApp }) => {
    page = await openApp({ user: await api.createUser() });
    await fillPost(page, 'Food truck', 'First title');
    await submitPost(page);
  });

  test('shows an edited title', async () => {
    await getButton(page, 'Edit').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Second title');
    await getButton(page, 'Save changes').click();

    await expect(
      page.getByRole('heading', { name: 'Second title' })
    ).toBeVisible();
  });

  test('shows the reason for closing it', async () => {
    await getButton(page, 'Close post').click();
    await getButton(page, 'Sold out').click();

    await expect(getText(page, 'Closed by the author: Sold out')).toBeVisible();
  });
});

test('the "7 days" preset stores a duration of exactly 7 days', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.createUser() });
  await fillPost(page, 'Lost pet', 'Gray cat');
  await page.getByRole('radio', { name: '7 days' }).click();

  const post = await submitPost(page);

  expect(Date.parse(post.ends_at) - Date.parse(post.starts_at)).toBe(
    604_800_000
  );
});

test('a post whose response was lost opens without a second tap', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.createUser() });
  await fillPost(page, 'Garage sale', 'Moving sale');
  await addPhoto(page, await createGeotaggedJpeg());
  await page.route('**/api/posts', async route => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Post').click();

  await expect(
    getText(page, '“Moving sale” was posted after all.')
  ).toBeVisible();
});

test('the photo of a Post again copy loads after the original is deleted', async ({
  api,
  openApp,
  request,
}) => {
  const user = await api.createUser();
  const page = await openApp({ user });
  await fillPost(page, 'Food truck', 'Tacos');
  await addPhoto(page, await createGeotaggedJpeg());
  const original = await submitPost(page);

  await getButton(page, 'Post again').click();
  await getButton(page, 'Photo 1').waitFor();
  const copy = await submitPost(page);
  await api.sendRequest('DELETE', `/posts/${original.id}`, { user });

  await expect(await request.get(`/api${copy.photos[0].url}`)).toBeOK();
});
