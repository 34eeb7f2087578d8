import { DAY_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  createPost,
  getTimestamp,
} from '../../__tests__/support/factories';
import { getLastFeedQuery } from '../../__tests__/support/feed';
import {
  firstPost,
  listTitles,
  newPost,
  publishEvent,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  pressControl,
  renderApp,
  setOnline,
  typeText,
} from '../../__tests__/support/testApp';

async function searchFor(text, { posts = [], places = [] } = {}) {
  respondWithPosts(posts);
  api.onGet('/places').reply(200, { places });
  await pressControl('Search posts and places');
  await typeText('Posts and places', text);
  await advanceTime(200);
}

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
});

it('requests tab=all without the category of the feed', async () => {
  await pressControl('Deal', 'checkbox');

  await searchFor(' tacos ');

  expect(getLastFeedQuery()).toMatchObject({
    q: 'tacos',
    tab: 'all',
    radius_km: 3,
    category: undefined,
  });
});

it('lists a matching post that starts in 3 days', async () => {
  const post = createPost({
    title: 'Upcoming post',
    starts_at: getTimestamp(3 * DAY_MS),
    ends_at: getTimestamp(4 * DAY_MS),
  });

  await searchFor('upc', { posts: [post] });

  expect(listTitles()).toEqual(['Upcoming post']);
});

it.each([
  ['new', ['New post']],
  ['zebra', []],
])('lists for "%s" %j after a post:created event', async (text, expected) => {
  await searchFor(text);

  await publishEvent('post:created', newPost);

  expect(listTitles()).toEqual(expected);
});

it('keeps the posts that did not match in the feed', async () => {
  await searchFor('second', { posts: [secondPost] });

  await pressControl('Back');

  expect(listTitles()).toEqual(['First post', 'Second post']);
});

it('lists the matching stored posts while offline', async () => {
  await setOnline(false);

  await searchFor('second');

  expect(listTitles()).toEqual(['Second post']);
});

it('omits the towns of the previous text while offline', async () => {
  await searchFor('chic', { places: [CHICAGO] });
  await setOnline(false);

  await typeText('Posts and places', 'zebra');
  await advanceTime(200);

  expect(screen.queryByText('Chicago')).toBeNull();
});

it('shows the radius when no post matches', async () => {
  await searchFor('zebra');

  expect(screen.getByText('No matching posts within 3 km')).toBeOnTheScreen();
});

it('omits a similarly spelled town when a post matches', async () => {
  await searchFor('first', {
    posts: [firstPost],
    places: [{ ...CHICAGO, name: 'Forst' }],
  });

  expect(screen.queryByText('Forst')).toBeNull();
});

it('sets a manual area when a town is pressed', async () => {
  await searchFor('chic', { places: [CHICAGO] });

  await pressControl(/^Chicago/);

  expect(screen.getByText('Manual area')).toBeOnTheScreen();
});
