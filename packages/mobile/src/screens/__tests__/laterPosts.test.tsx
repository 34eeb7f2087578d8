import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFeed,
  createPost,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import { listTitles, respondWithPosts } from '../../__tests__/support/liveFeed';
import { api, pressControl, renderApp } from '../../__tests__/support/testApp';

function createLaterPost(title, startsInDays, distanceM) {
  return createPost({
    title,
    position: offsetNorth(CITY_CENTER, distanceM),
    starts_at: getTimestamp(startsInDays * DAY_MS),
    ends_at: getTimestamp(startsInDays * DAY_MS + HOUR_MS),
  });
}

const lastPost = createLaterPost('Last post', 4, 100);
const nearPost = createLaterPost('Near post', 2, 200);
const farPost = createLaterPost('Far post', 2, 300);

async function openLaterPosts() {
  await renderApp();
  await pressControl('Tomorrow', 'tab');
  await pressControl(/^Later this week/);
}

it('has no link in the Now tab', async () => {
  await renderApp();

  expect(screen.queryByText('Later this week')).toBeNull();
});

it('shows one heading for each day with posts', async () => {
  respondWithPosts([lastPost, nearPost, farPost]);

  await openLaterPosts();

  expect(screen.getAllByText(/^\w+day, \w+ \d+$/)).toHaveLength(2);
});

it('orders the posts of two pages by day, then by distance', async () => {
  api
    .onGet('/feed')
    .reply(({ params }) => [
      200,
      params.cursor
        ? createFeed({ posts: [farPost] })
        : createFeed({ posts: [lastPost, nearPost], next_cursor: 'page-2' }),
    ]);

  await openLaterPosts();

  expect(listTitles()).toEqual(['Near post', 'Far post', 'Last post']);
});

it('shows the radius when no post starts after tomorrow', async () => {
  await openLaterPosts();

  expect(screen.getByText('Nothing planned within 3 km yet')).toBeOnTheScreen();
});
