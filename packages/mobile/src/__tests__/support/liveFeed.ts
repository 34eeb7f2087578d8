// Three posts, and helpers that serve posts, publish events and list the card titles.

import { screen } from '@testing-library/react-native';
import { AREA_ROOM_ID, createFeed, createPost } from './factories';
import { api, listRequests, socketServer, triggerEvent } from './testApp';

export const firstPost = createPost({
  title: 'First post',
  position: { lat: 41.91, lng: -87.68 },
  distance_m: 333,
});
export const secondPost = createPost({
  title: 'Second post',
  position: { lat: 41.92, lng: -87.68 },
});
export const newPost = createPost({ title: 'New post' });

export function respondWithPosts(posts) {
  api.onGet('/feed').reply(200, createFeed({ posts }));
}

export function publishEvent(name, payload) {
  return triggerEvent(() => socketServer.publish(AREA_ROOM_ID, name, payload));
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Lists the titles by row index, since FlashList's recycled rows are unordered. */
export function listTitles() {
  return screen
    .queryAllByText(/^(\w+ post|Nearest to .*)$/)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(title => title.children.join(''));
}

export function countFeedRequests() {
  return listRequests('get', '/feed').length;
}
