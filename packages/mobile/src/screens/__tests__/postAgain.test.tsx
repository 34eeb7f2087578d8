import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  getLastPostRequest,
  listUploadIds,
  mockComposeApi,
  readStoredDraftJson,
  startPost,
} from '../../__tests__/support/compose';
import {
  createFeed,
  createPhoto,
  createPost,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import { storedPosts } from '../../__tests__/support/postApi';
import {
  api,
  device,
  listRequests,
  pressControl,
  pressPostCard,
  renderApp,
} from '../../__tests__/support/testApp';

const user = createUser();
const photo = createPhoto();
const listedPost = createPost({ author: user, lat: 41.91, lng: -87.68 });
const closeUrl = `/posts/${listedPost.id}/close`;

/** Opens the detail of the user's post, for which GET /posts/:id adds `fields`. */
async function openOwnPost(fields = {}) {
  const post = { ...listedPost, ...fields, revision: 1 };
  storedPosts.set(post.id, post);
  api
    .onPost(closeUrl)
    .reply(({ data }) => [
      200,
      { ...post, ...JSON.parse(data), state: 'expired', revision: 2 },
    ]);
  await renderApp({ user });
  await pressPostCard('Tacos on Damen');
}

beforeEach(() => {
  mockComposeApi();
  api.onGet('/feed').reply(200, createFeed({ posts: [listedPost] }));
});

describe('Post again', () => {
  it('labels the copy of a found pet "Found pet"', async () => {
    await openOwnPost({
      category: 'lost_pet',
      details: { report_type: 'found' },
    });

    await pressControl('Post again');

    expect(screen.getByRole('button', { name: /Change/ })).toHaveTextContent(
      /Found pet/
    );
  });

  it('sends the content, pin and sensitive toggle without the old timestamps', async () => {
    await openOwnPost({
      body: 'Cash only',
      details: { vendor_name: 'El Rey' },
      is_sensitive: true,
      starts_at: getTimestamp(-HOUR_MS),
      ends_at: getTimestamp(HOUR_MS),
    });

    await pressControl('Post again');
    await pressControl('Post');

    expect(getLastPostRequest()).toEqual({
      id: expect.not.stringContaining(listedPost.id),
      category: 'food_truck',
      title: 'Tacos on Damen',
      body: 'Cash only',
      details: { vendor_name: 'El Rey' },
      duration_minutes: 120,
      lat: 41.91,
      lng: -87.68,
      is_sensitive: true,
      photo_ids: [],
    });
  });

  it('uploads a copy of each photo under a new id', async () => {
    await openOwnPost({ photos: [photo] });

    await pressControl('Post again');

    expect(device.photos.importPhoto).toHaveBeenCalledWith(
      `https://api.example.org/photos/${photo.id}/image`
    );
    expect(listUploadIds()).toEqual([expect.not.stringContaining(photo.id)]);
  });

  it('shows a warning when a photo cannot be copied', async () => {
    device.photos.importPhoto.mockRejectedValue(new Error('Download failed'));
    await openOwnPost({ photos: [photo] });

    await pressControl('Post again');

    expect(screen.getByText(/A photo couldn’t be copied/)).toBeOnTheScreen();
  });

  it('uses the device position after "Moved on"', async () => {
    await openOwnPost();
    await pressControl('Close post');
    await pressControl('Moved on');

    await pressControl('Post again');
    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.908, lng: -87.677 });
  });

  it('is not offered on a hidden post', async () => {
    await openOwnPost({
      state: 'hidden',
      hidden_status: { hidden_by: 'moderator', reasons: [] },
    });

    expect(screen.getByRole('button', { name: 'Delete' })).toBeVisible();
    expect(screen.queryByText('Post again')).toBeNull();
  });

  it.each([
    ['Keep draft', 'Half-price espresso'],
    ['Replace draft', 'Tacos on Damen'],
  ])(
    'with an unsent draft and "%s" stores the title "%s"',
    async (buttonName, expected) => {
      storedPosts.set(listedPost.id, listedPost);
      await startPost('Deal', { user });
      await pressControl('Cancel');
      await pressPostCard('Tacos on Damen');

      await pressControl('Post again');
      await pressControl(buttonName);

      expect(JSON.parse(await readStoredDraftJson()).values.title).toBe(
        expected
      );
    }
  );
});

describe('"Still missing?"', () => {
  const expiredPet = { category: 'lost_pet', state: 'expired' };

  it.each([
    ['an expired lost pet', {}, 1],
    ['a live lost pet', { state: 'unverified' }, 0],
    ['a reunited pet', { close_reason: 'reunited' }, 0],
    ['a found pet', { details: { report_type: 'found' } }, 0],
  ])('on %s (%j) is shown %i times', async (_name, fields, expected) => {
    await openOwnPost({ ...expiredPet, ...fields });

    expect(screen.queryAllByText('Still missing?')).toHaveLength(expected);
  });

  it('closes the post with Reunited', async () => {
    await openOwnPost(expiredPet);

    await pressControl('Reunited');

    expect(listRequests('post', closeUrl)[0].body).toEqual({
      close_reason: 'reunited',
    });
  });
});

it('shows "Later this week" to the author of a post that starts in 3 days', async () => {
  await openOwnPost({
    starts_at: getTimestamp(3 * DAY_MS),
    ends_at: getTimestamp(4 * DAY_MS),
  });

  expect(screen.getByText(/^Shows under “Later this week”/)).toBeVisible();
});
