// Helpers that render and scroll the feed, and open a post from it.

import { fireEvent, screen } from '@testing-library/react-native';
import { CITY_CENTER, createFeed, createPost, offsetNorth } from './factories';
import {
  advanceTime,
  api,
  listRequests,
  pressPostCard,
  renderApp,
} from './testApp';

export async function renderFeed(feed) {
  api.onGet('/feed').reply(200, createFeed(feed));
  await renderApp();
}

export async function scrollFeed(offset) {
  fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 3_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

export function createPosts(count) {
  return Array.from({ length: count }, (_, index) =>
    createPost({
      title: `Post ${index}`,
      position: offsetNorth(CITY_CENTER, 10 * (index + 1)),
    })
  );
}

export function getLastFeedQuery() {
  return listRequests('get', '/feed').at(-1).params;
}

export async function openPostDetail(post, appOptions) {
  api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
  api.onGet(`/posts/${post.id}`).reply(200, post);
  await renderApp(appOptions);
  await pressPostCard(post.title);
}
