// Three posts, and the steps that serve them and read them off the feed.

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

export function listTitles() {
  return screen.queryAllByText(/^\w+ post$/).map(title => title.props.children);
}

export function countFeedRequests() {
  return listRequests('get', '/feed').length;
}
